import { useAlertCancellation } from '@/hooks/alerts/useAlertCancellation';
import { useAlertsStore } from '@/stores/alertsStore';
import { ActiveAlertCard } from './ActiveAlertCard';
import { RevokedPermissionBanner } from './RevokedPermissionBanner';

/** One card per alert whose train is still to come. The parent's `gap` spaces them. */
export function ActiveAlertCards() {
  const cancelAlert = useAlertCancellation();
  const alerts = useAlertsStore((state) => state.alerts);
  return (
    <>
      <RevokedPermissionBanner />
      {alerts.map((alert) => (
        <ActiveAlertCard key={alert.id} alert={alert} onCancel={cancelAlert} />
      ))}
    </>
  );
}
