import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import type { AlertSubmission } from '@/hooks/alerts/useAlertSubmission';
import { useAnnouncement } from '@/hooks/alerts/useAnnouncement';
import type { AlertPlan } from '@/services/alerts/alertPlan';
import { useDeviceStore } from '@/stores/deviceStore';
import { NotificationsOffBanner } from './NotificationsOffBanner';

interface AlertFormNoticeProps {
  plan: AlertPlan;
  submission: AlertSubmission;
}

/** What keeps the alert from being set, or else how it will behave. */
export function AlertFormNotice({ plan, submission }: AlertFormNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useDeviceStore((device) => device.isOnline);
  const failureMessage = submission.failure && t(`alerts.failures.${submission.failure}`);
  useAnnouncement(failureMessage);

  if (!isOnline) {
    return (
      <Banner
        icon="cloud-offline"
        title={t('alerts.offline.title')}
        message={t('alerts.offline.message')}
      />
    );
  }
  if (plan.kind !== 'ready') return null;
  if (submission.isPermissionDenied) return <NotificationsOffBanner />;
  if (failureMessage) {
    return (
      <Banner
        tone="error"
        icon="alert-circle"
        title={t('alerts.failures.title')}
        message={failureMessage}
      />
    );
  }
  return (
    <AppText variant="label" color="secondaryText">
      {t(`alerts.notes.${plan.timeSource}`)}
    </AppText>
  );
}
