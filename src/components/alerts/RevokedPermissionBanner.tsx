import { useNotificationPermission } from '@/hooks/alerts/useNotificationPermission';
import { isAlertEnabled } from '@/services/alerts/storedAlert';
import { useAlertsStore } from '@/stores/alertsStore';
import { NotificationsOffBanner } from './NotificationsOffBanner';

/** Renders nothing unless notifications were turned off while an alert is still to come. */
export function RevokedPermissionBanner() {
  const { isMissing } = useNotificationPermission();
  const hasEnabledAlert = useAlertsStore(({ alerts }) => alerts.some(isAlertEnabled));
  return isMissing && hasEnabledAlert ? <NotificationsOffBanner /> : null;
}
