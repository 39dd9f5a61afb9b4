import {
  getArrivalDisplayState,
  getArrivalTimeMs,
  getDirection,
  getLocalEpochDay,
  type Arrival,
  type PlatformIds,
} from '@bora/core';
import { network } from '@/constants/network';

export const MAX_TRAINS_PER_PLATFORM = 3;

/** Soonest first. */
export function selectPlatformArrivals(arrivals: Arrival[], platform: PlatformIds): Arrival[] {
  return arrivals
    .filter(
      ({ stationId, directionId }) =>
        stationId === platform.stationId && directionId === platform.directionId,
    )
    .sort((left, right) => getArrivalTimeMs(left) - getArrivalTimeMs(right))
    .slice(0, MAX_TRAINS_PER_PLATFORM);
}

export function selectLiveArrivals(arrivals: Arrival[], nowMs: number): Arrival[] {
  return arrivals.filter((arrival) => {
    const { kind } = getArrivalDisplayState(arrival, nowMs);
    return kind !== 'stale' && kind !== 'departed';
  });
}

/**
 * One platform's cached trains that are still due, else the last one known.
 * A train of an earlier day is omitted, because its clock time would read as today's.
 */
export function selectCachedArrivals(arrivals: Arrival[], nowMs: number): Arrival[] {
  const dueArrivals = arrivals.filter((arrival) => getArrivalTimeMs(arrival) >= nowMs);
  if (dueArrivals.length > 0) return dueArrivals;
  return arrivals
    .filter((arrival) => getLocalEpochDay(getArrivalTimeMs(arrival)) === getLocalEpochDay(nowMs))
    .slice(-1);
}

export function isShortTurn(train: Pick<Arrival, 'directionId' | 'destinationId'>): boolean {
  return train.destinationId !== getDirection(network, train.directionId).terminusStationId;
}
