import { useTranslation } from 'react-i18next';
import { AlertConfirmation } from '@/components/alerts/AlertConfirmation';
import { AlertConfirmationButtons } from '@/components/alerts/AlertConfirmationButtons';
import { AlertFormBanner } from '@/components/alerts/AlertFormBanner';
import { AlertFormButton } from '@/components/alerts/AlertFormButton';
import { AlertFormFields } from '@/components/alerts/AlertFormFields';
import { AlertJourney } from '@/components/alerts/AlertJourney';
import { ModalSheet } from '@/components/common/ModalSheet';
import { useAlertForm } from '@/hooks/alerts/useAlertForm';
import { useShownAlert } from '@/hooks/alerts/useShownAlert';
import { useSnapshotPolling } from '@/hooks/feed/useSnapshot';
import type { ScreenProps } from '@/navigation/routes';

export function AlertSetupScreen({ route: { params } }: ScreenProps<'AlertSetup'>) {
  const { t } = useTranslation();
  const { alert, showAlert } = useShownAlert(params);
  const form = useAlertForm(params, showAlert);
  const destinationId = 'destinationId' in form.plan ? form.plan.destinationId : undefined;
  useSnapshotPolling('arrivals');
  useSnapshotPolling('status');

  const footer = alert ? (
    <AlertConfirmationButtons alert={alert} />
  ) : (
    <>
      <AlertFormBanner form={form} />
      <AlertFormButton form={form} />
    </>
  );
  return (
    <ModalSheet title={t('alerts.title')} footer={footer} isBusy={form.submission.isSending}>
      <AlertJourney {...params} destinationId={destinationId} />
      {alert ? <AlertConfirmation alert={alert} /> : <AlertFormFields form={form} />}
    </ModalSheet>
  );
}
