import { SAME_RUN_TOLERANCE_MS } from '../arrivals';
import type { RideLeg, Route } from '../models';
import { getDirection } from '../network';
import { buildRoute } from './buildRoute';
import type { RideSection } from './departures';
import { buildDirectionService, type TransitData } from './directionService';
import { findRide, getLatestStartMs, TRANSFER_SECONDS, type Ride } from './journey';
import { summarizeRoute } from './routeSummary';

/** A train this much earlier than an estimate is taken to be the estimated train. */
const EARLY_TRAIN_TOLERANCE_MS = 90_000;

function buildSection(data: TransitData, leg: RideLeg): RideSection {
  const direction = getDirection(data.network, leg.directionId);
  return {
    service: buildDirectionService(data, direction),
    fromIndex: direction.stationIds.indexOf(leg.fromId),
    toIndex: direction.stationIds.indexOf(leg.toId),
  };
}

/**
 * The path of `route` on the first train at or after `earliestTrainMs`, starting with no wait.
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
  return buildRoute(journey, getLatestStartMs(journey));
}

/** `route` with current times, following its first train by id, else by time. */
export function refreshRoute(route: Route, data: TransitData): Route | null {
  const { firstRide } = summarizeRoute(route);
  const { service, fromIndex } = buildSection(data, firstRide);
  const sameTrain = service.liveDepartures[fromIndex]?.find(
    ({ trainId, arrivalMs }) =>
      trainId === firstRide.trainId &&
      Math.abs(arrivalMs - firstRide.startMs) <= SAME_RUN_TOLERANCE_MS,
  );
  const earliestTrainMs = sameTrain?.arrivalMs ?? firstRide.startMs - EARLY_TRAIN_TOLERANCE_MS;
  return retimeRoute(route, data, earliestTrainMs);
}
