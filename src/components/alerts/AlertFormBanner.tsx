import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import type { AlertForm } from '@/hooks/alerts/useAlertForm';
import { useAnnouncement } from '@/hooks/alerts/useAnnouncement';
import { NotificationsOffBanner } from './NotificationsOffBanner';

/** Renders nothing unless the phone or the relay keeps the alert from being set. */
export function AlertFormBanner({ form }: { form: AlertForm }) {
  const { t } = useTranslation();
  const { plan, submission, isOnline } = form;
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
  if (!failureMessage) return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      title={t('alerts.failures.title')}
      message={failureMessage}
    />
  );
}
