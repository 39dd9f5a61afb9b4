import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import type { AlertForm } from '@/hooks/alerts/useAlertForm';
import { AlertLimitNotice } from './AlertLimitNotice';
import { AlertPlanCard } from './AlertPlanCard';
import { BufferPicker } from './BufferPicker';
import { LaterTrainPicker } from './LaterTrainPicker';
import { WalkOriginRow } from './WalkOriginRow';

export function AlertFormFields({ form }: { form: AlertForm }) {
  const { t } = useTranslation();
  const { params, choice, plan } = form;
  if (form.isLimitReached) return <AlertLimitNotice />;
  if (plan.kind === 'noOrigin') return <AlertPlanCard plan={plan} />;

  return (
    <>
      {choice.kind !== 'departure' && (
        <LaterTrainPicker choice={choice} onChange={form.changeChoice} />
      )}
      <AlertPlanCard plan={plan} />
      <WalkOriginRow params={params} plan={plan} />
      <BufferPicker bufferSeconds={form.bufferSeconds} onChange={form.setBufferSeconds} />
      {plan.kind === 'ready' && (
        <AppText variant="label" color="secondaryText">
          {t(`alerts.notes.${plan.timeSource}`)}
        </AppText>
      )}
    </>
  );
}
