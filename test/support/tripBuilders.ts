import {
  calculateRideSeconds,
  getDirection,
  loadNetwork,
  type Arrival,
  type Line,
  type LineState,
  type TripQuery,
  type WalkEstimate,
} from '@bora/core';
import { buildArrival, formatTestTime, NOW_MS } from './builders';

const network = loadNetwork();

export function buildWalks(secondsByStationId: Record<string, number>): WalkEstimate[] {
  return Object.entries(secondsByStationId).map(([stationId, seconds]) => ({
    originKey: 'door',
    stationId,
    seconds,
    polyline: '',
    computedAt: formatTestTime(),
  }));
}

export function buildLineStates(stateByLineId: Record<string, LineState>): Line[] {
  return network.lines.map((line) => ({ ...line, state: stateByLineId[line.id] ?? 'normal' }));
}

/** One train's arrivals from `overrides.stationId` until its last station, on schedule. */
export function buildTrainArrivals(overrides: Partial<Arrival> = {}): Arrival[] {
  const arrival = buildArrival(overrides);
  const direction = getDirection(network, arrival.directionId);
  const { stationIds } = direction;
  return stationIds
    .slice(stationIds.indexOf(arrival.stationId), stationIds.indexOf(arrival.destinationId))
    .map((stationId) => {
      const rideSeconds = calculateRideSeconds(direction, arrival.stationId, stationId);
      return { ...arrival, stationId, etaSeconds: arrival.etaSeconds + rideSeconds };
    });
}

/** A trip from platform to platform at `NOW_MS`, with no live data. */
export function buildTripQuery(
  fromStationId: string,
  toStationId: string,
  overrides: Partial<TripQuery> = {},
): TripQuery {
  return {
    network,
    lines: network.lines,
    arrivals: [],
    rideTimes: [],
    accessWalks: buildWalks({ [fromStationId]: 0 }),
    egressWalks: buildWalks({ [toStationId]: 0 }),
    departAtMs: NOW_MS,
    ...overrides,
  };
}

export function listStationPairs({ stations } = network): [string, string][] {
  return stations.flatMap((from) =>
    stations.filter((to) => to !== from).map((to): [string, string] => [from.id, to.id]),
  );
}
