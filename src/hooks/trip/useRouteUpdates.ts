import { useEffect } from 'react';
import { getTrainStop } from '@/services/alerts/storedAlert';
import { updateRouteTimes } from '@/services/trip/routeUpdates';
import type { TripFeed } from '@/services/trip/tripQuery';
import { useAlertsStore } from '@/stores/alertsStore';
import { updateStoredRoute, useRoutesStore } from '@/stores/routesStore';

/** Writes current times into the stored route, so that the latest ones remain underground. */
export function useRouteUpdates(routeId: string, feed: TripFeed): void {
  const alertTrainMs = useAlertsStore(({ alerts }) => {
    const alert = alerts.findLast((candidate) => candidate.routeId === routeId);
    return alert && getTrainStop(alert).arrivalMs;
  });

  useEffect(() => {
    const stored = useRoutesStore.getState().routes.find(({ id }) => id === routeId);
    if (!stored) return;

    const route = updateRouteTimes(stored.route, feed, alertTrainMs);
    if (route === stored.route) return;
    updateStoredRoute(routeId, { route: route ?? stored.route, isInterrupted: route === null });
  }, [routeId, feed, alertTrainMs]);
}
