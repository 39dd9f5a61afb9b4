import { isAlertActive } from '@bora/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '@/contexts/DependenciesContext';
import { getNowMs } from '@/services/relay/serverClock';
import { removeExpiredAlerts, useAlertsStore } from '@/stores/alertsStore';
import { syncAlerts } from '@/stores/alertSync';
import { useDeviceStore } from '@/stores/deviceStore';

export const ALERT_SYNC_INTERVAL_MS = 10_000;

/** Reconciles with the relay on each return and reconnection, and periodically while open. */
export function useAlertSync(): void {
  const { relayClient } = useDependencies();
  const isForeground = useDeviceStore((device) => device.isForeground);
  const isOnline = useDeviceStore((device) => device.isOnline);
  const { alerts, unconfirmedRequests, deletedInstallIds } = useAlertsStore();
  const queuedIds = [
    ...alerts.filter((alert) => alert.isCancelPending).map(({ id }) => id),
    ...unconfirmedRequests.filter((request) => !request.isInFlight).map(({ alertId }) => alertId),
    ...deletedInstallIds,
  ];

  useEffect(() => {
    if (isForeground) removeExpiredAlerts(getNowMs());
  }, [isForeground]);

  useQuery({
    // A new key sends a queued change at once, without waiting for the interval.
    queryKey: ['alertSync', queuedIds],
    queryFn: () => syncAlerts(relayClient),
    enabled: isForeground && isOnline && (queuedIds.length > 0 || alerts.some(isAlertActive)),
    refetchInterval: ALERT_SYNC_INTERVAL_MS,
    gcTime: 0,
    notifyOnChangeProps: [],
  });
}
