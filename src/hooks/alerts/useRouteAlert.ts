import { isAlertEnabled, type StoredAlert } from '@/services/alerts/storedAlert';
import { useAlertsStore } from '@/stores/alertsStore';

/** The active alert that was set for a stored route. */
export function useRouteAlert(routeId: string | undefined): StoredAlert | undefined {
  return useAlertsStore(({ alerts }) =>
    alerts.find((alert) => isAlertEnabled(alert) && alert.routeId === routeId),
  );
}

export function useFiredRouteAlert(routeId: string): StoredAlert | undefined {
  return useAlertsStore(({ alerts }) =>
    alerts.findLast((alert) => alert.state === 'fired' && alert.routeId === routeId),
  );
}
