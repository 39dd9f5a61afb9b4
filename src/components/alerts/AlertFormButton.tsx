import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/common/PillButton';
import type { AlertForm } from '@/hooks/alerts/useAlertForm';
import { createTimeChoice } from '@/services/alerts/trainChoice';
import { getNowMs } from '@/services/relay/serverClock';

/** "Set alert", or the step that resolves the plan's problem. */
export function AlertFormButton({ form }: { form: AlertForm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params, plan, submission, changeChoice } = form;
  if (submission.isSending) return <PillButton isBusy label={t('alerts.setup.sending')} />;

  const setAlertProps = { icon: 'notifications', label: t('alerts.setup.setAlert') } as const;
  if (!form.isOnline || form.isLimitReached) return <PillButton {...setAlertProps} disabled />;

  switch (plan.kind) {
    case 'ready':
      return <PillButton {...setAlertProps} onPress={() => submission.submitSchedule(plan)} />;
    case 'unreachable':
    case 'leaveNow':
      return (
        <PillButton
          label={t('alerts.setup.laterTrain')}
          onPress={() => changeChoice({ kind: 'nextReachable' })}
        />
      );
    case 'outsideServiceHours':
      return (
        <PillButton
          label={t('alerts.setup.firstTrain')}
          onPress={() => changeChoice({ kind: 'time', timeMs: plan.firstTrainMs })}
        />
      );
    case 'noTrains':
      return (
        <PillButton
          label={t('alerts.setup.chooseTime')}
          onPress={() => changeChoice(createTimeChoice(getNowMs()))}
        />
      );
    case 'noOrigin':
    case 'tooFarToWalk':
      return (
        <PillButton
          label={t('alerts.setup.chooseOrigin')}
          onPress={() => navigation.navigate('AlertOrigin', params)}
        />
      );
    default:
      return <PillButton {...setAlertProps} disabled />;
  }
}
