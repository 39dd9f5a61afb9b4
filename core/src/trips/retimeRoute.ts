import { ARRIVING_THRESHOLD_SECONDS, SAME_RUN_TOLERANCE_MS } from '../arrivals';
import type { RideLeg, Route } from '../models';
import { getDirection } from '../network';
import { buildRoute } from './buildRoute';
import type { RideSection } from './departures';
import { buildDirectionService, type TransitData } from './directionService';
import { findRide, getLatestStartMs, TRANSFER_SECONDS, type Ride } from './journey';
import { summarizeRoute } from './routeSummary';

/** Under half of the shortest headway: two times this close at one platform are one train. */
export const TRAIN_MATCH_TOLERANCE_MS = 90_000;

function buildSection(data: TransitData, leg: RideLeg): RideSection {
  const direction = getDirection(data.network, leg.directionId);
  return {
    service: buildDirectionService(data, direction),
    fromIndex: direction.stationIds.indexOf(leg.fromId),
    toIndex: direction.stationIds.indexOf(leg.toId),
  };
}

/**
 * The path of `route` on the first train at or after `earliestTrainMs`.
 * Null when one of its sections is not running.
 */
export function retimeRoute(
  route: Route,
  data: TransitData,
  earliestTrainMs: number,
): Route | null {
  const summary = summarizeRoute(route);
  const rides: Ride[] = [];
  let readyMs = earliestTrainMs;
  for (const leg of summary.rides) {
    const ride = findRide(buildSection(data, leg), readyMs);
    if (!ride) return null;
    rides.push(ride);
    readyMs = ride.endMs + TRANSFER_SECONDS * 1000;
  }
  const journey = { accessWalk: summary.accessLeg.walk, rides, egressWalk: summary.egressLeg.walk };
  return buildRoute(journey, Math.min(route.startMs, getLatestStartMs(journey)));
}

/**
 * `route` with current times, following its first train by id, else by time. Once that train has
 * left, the route is returned unchanged, because the rider may be on it.
 */
export function refreshRoute(route: Route, data: TransitData, nowMs: number): Route | null {
  const { firstRide } = summarizeRoute(route);
  const { service, fromIndex } = buildSection(data, firstRide);
  const sameTrain = service.liveDepartures[fromIndex]?.find(
    ({ trainId, arrivalMs }) =>
      trainId === firstRide.trainId &&
      Math.abs(arrivalMs - firstRide.startMs) <= SAME_RUN_TOLERANCE_MS,
  );
  if (!sameTrain && firstRide.startMs - nowMs <= ARRIVING_THRESHOLD_SECONDS * 1000) return route;

  const earliestTrainMs = sameTrain?.arrivalMs ?? firstRide.startMs - TRAIN_MATCH_TOLERANCE_MS;
  return retimeRoute(route, data, earliestTrainMs);
}
