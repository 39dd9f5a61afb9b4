import { retimeRoute, type AlertFeed } from '@bora/core';
import { network } from '@/constants/network';
import { getTrainStop, type StoredAlert } from '@/services/alerts/storedAlert';
import { getFreshArrivals } from '@/services/alerts/trainChoice';
import { getNowMs } from '@/services/relay/serverClock';
import { updateStoredRoute, useRoutesStore } from './routesStore';

/** Moves the alert's stored route to the alert's train, which may be later than the planned one. */
export function retimeAlertRoute(alert: StoredAlert, feed: AlertFeed): void {
  const storedRoute = useRoutesStore.getState().routes.find(({ id }) => id === alert.routeId);
  if (!storedRoute) return;

  const transitData = { network, lines: [], arrivals: getFreshArrivals(feed.arrivals, getNowMs()) };
  const route = retimeRoute(storedRoute.route, transitData, getTrainStop(alert).arrivalMs);
  if (route) updateStoredRoute(storedRoute.id, { route });
}
