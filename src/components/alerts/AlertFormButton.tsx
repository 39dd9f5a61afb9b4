import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/common/PillButton';
import type { AlertSubmission } from '@/hooks/alerts/useAlertSubmission';
import type { AlertSetupParams } from '@/navigation/routes';
import type { AlertPlan } from '@/services/alerts/alertPlan';
import type { TrainChoice } from '@/services/alerts/trainChoice';
import { useDeviceStore } from '@/stores/deviceStore';

interface AlertFormButtonProps {
  params: AlertSetupParams;
  plan: AlertPlan;
  submission: AlertSubmission;
  onChoiceChange: (choice: TrainChoice) => void;
}

/** "Set alert", or the step that resolves the plan's problem. */
export function AlertFormButton({
  params,
  plan,
  submission,
  onChoiceChange,
}: AlertFormButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useDeviceStore((device) => device.isOnline);
  if (submission.isSending) return <PillButton isBusy label={t('alerts.setup.sending')} />;

  const setAlertProps = { icon: 'notifications', label: t('alerts.setup.setAlert') } as const;
  if (!isOnline) return <PillButton {...setAlertProps} disabled />;

  switch (plan.kind) {
    case 'ready':
      return <PillButton {...setAlertProps} onPress={() => submission.submitSchedule(plan)} />;
    case 'unreachable':
    case 'leaveNow':
      return (
        <PillButton
          label={t('alerts.setup.laterTrain')}
          onPress={() => onChoiceChange({ kind: 'nextReachable' })}
        />
      );
    case 'outsideServiceHours':
      return (
        <PillButton
          label={t('alerts.setup.firstTrain')}
          onPress={() => onChoiceChange({ kind: 'time', timeMs: plan.firstTrainMs })}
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
