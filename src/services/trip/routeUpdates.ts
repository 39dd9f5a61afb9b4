import {
  calculateTrainArrivalTime,
  refreshRoute,
  retimeRoute,
  summarizeRoute,
  TRAIN_MATCH_TOLERANCE_MS,
  type Route,
} from '@bora/core';
import { buildTransitData, type TripFeed } from './tripQuery';

/**
 * `route` moved to its alert's train if that is another one, else with live times, else unchanged.
 * Null when one of its lines has stopped.
 */
export function updateRouteTimes(
  route: Route,
  feed: TripFeed,
  alertTrainMs: number | undefined,
): Route | null {
  const trainMs = summarizeRoute(route).firstRide.startMs;
  const isAlertPending = alertTrainMs !== undefined && alertTrainMs > feed.nowMs;
  if (isAlertPending && Math.abs(alertTrainMs - trainMs) > TRAIN_MATCH_TOLERANCE_MS) {
    return retimeRoute(
      route,
      buildTransitData(feed, alertTrainMs),
      alertTrainMs - TRAIN_MATCH_TOLERANCE_MS,
    );
  }
  return feed.isLive ? refreshRoute(route, buildTransitData(feed, trainMs), feed.nowMs) : route;
}

/** The path of `route` on the first train that a rider who leaves now reaches with the buffer. */
export function findNextTrainRoute(route: Route, feed: TripFeed): Route | null {
  const earliestTrainMs = calculateTrainArrivalTime(feed.nowMs, summarizeRoute(route).leadTime);
  return retimeRoute(route, buildTransitData(feed, feed.nowMs), earliestTrainMs);
}
