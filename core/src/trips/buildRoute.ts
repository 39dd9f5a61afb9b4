import type { Leg, RideLeg, Route, WalkEstimate, WalkLeg } from '../models';
import { HOUR_MS } from '../time';
import { findSectionDeparture } from './departures';
import { getEndMs, listRideStationIds, TRANSFER_SECONDS, type Journey, type Ride } from './journey';

/** A longer gap between two trains is the night closure. */
const MAX_HEADWAY_MS = 2 * HOUR_MS;

function isLastTrain({ section, departure }: Ride): boolean {
  const nextDeparture = findSectionDeparture(section, departure.arrivalMs + 1);
  return !nextDeparture || nextDeparture.arrivalMs - departure.arrivalMs > MAX_HEADWAY_MS;
}

function buildInterval(startMs: number, endMs: number): Pick<Leg, 'startMs' | 'seconds'> {
  // Rounding both ends, not the difference, keeps rounding errors from adding up over the legs.
  return { startMs, seconds: Math.round(endMs / 1000) - Math.round(startMs / 1000) };
}

function buildWalkLeg(walk: WalkEstimate, fromId: string, toId: string, startMs: number): WalkLeg {
  const interval = buildInterval(startMs, startMs + walk.seconds * 1000);
  return { type: 'walk', ...interval, fromId, toId, lineId: null, walk };
}

function buildRideLeg(ride: Ride): RideLeg {
  const { direction, lineState, rideTimes } = ride.section.service;
  const { arrivalMs, trainId, destinationId, source, isHeld } = ride.departure;
  const stationIds = listRideStationIds(ride);
  const measuredStationIds = stationIds
    .slice(1)
    .filter((stationId) => rideTimes.some(({ toStationId }) => toStationId === stationId));
  return {
    type: 'ride',
    ...buildInterval(arrivalMs, ride.endMs),
    fromId: stationIds[0]!,
    toId: stationIds.at(-1)!,
    lineId: direction.lineId,
    directionId: direction.id,
    stationIds,
    trainId,
    destinationId,
    source,
    isHeld,
    measuredSegmentCount: measuredStationIds.length,
    isLastTrain: isLastTrain(ride),
    isDisrupted: lineState === 'disrupted',
  };
}

/** The legs of `journey` for a rider who starts walking at `startMs`. */
export function buildRoute(journey: Journey, startMs: number): Route {
  const { accessWalk, rides, egressWalk } = journey;
  const legs: Leg[] = [
    buildWalkLeg(accessWalk, accessWalk.originKey, accessWalk.stationId, startMs),
  ];
  const idParts: string[] = [];
  let readyMs = startMs + accessWalk.seconds * 1000;

  for (const ride of rides) {
    const rideLeg = buildRideLeg(ride);
    const { fromId, toId, lineId } = rideLeg;
    const waitInterval = buildInterval(readyMs, rideLeg.startMs);
    legs.push({ type: 'wait', ...waitInterval, fromId, toId: fromId, lineId }, rideLeg);
    idParts.push(`${fromId}-${lineId}-${toId}`);

    if (ride === rides.at(-1)) {
      legs.push(buildWalkLeg(egressWalk, toId, egressWalk.originKey, ride.endMs));
    } else {
      readyMs = ride.endMs + TRANSFER_SECONDS * 1000;
      const transferInterval = buildInterval(ride.endMs, readyMs);
      legs.push({ type: 'transfer', ...transferInterval, fromId: toId, toId, lineId: null });
    }
  }

  const totalSeconds = legs.reduce((sum, leg) => sum + leg.seconds, 0);
  return { id: idParts.join('_'), legs, totalSeconds, startMs, endMs: getEndMs(journey) };
}
