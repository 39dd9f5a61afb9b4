import type { Route } from '../models';
import { findStation, getNetworkServiceWindow } from '../network';
import { HOUR_MS } from '../time';
import { buildRoute } from './buildRoute';
import type { TransitData } from './directionService';
import { getBufferedStartMs, getEndMs, getLatestStartMs, type Journey } from './journey';
import { buildSearchGraph, type TripWalks } from './searchGraph';
import { searchJourneys } from './searchJourneys';
import { searchLatestJourneys } from './searchLatestJourneys';
import { selectJourneys } from './selectJourneys';

export interface TripQuery extends TransitData, TripWalks {
  departAtMs: number;
  /** Ranks by the latest start that ends by this time; `departAtMs` is then the earliest start. */
  arriveByMs?: number;
  /**
   * Stations' predictions for one train disagree by seconds, so a longer walk to the same train can
   * seem faster. A gain of at most this counts as none. Defaults to 0.
   */
  toleranceSeconds?: number;
}

/** A trip that starts this long before the metro opens can wait for the first trains. */
const OPENING_LEAD_MS = HOUR_MS;

/** Candidates for every first line. They may wait overnight for a scheduled train. */
export function listJourneys(query: TripQuery): Journey[] {
  const { network, accessWalks, departAtMs, arriveByMs, toleranceSeconds = 0 } = query;
  const graph = buildSearchGraph(query);
  const firstLineIds = new Set(
    accessWalks.flatMap(({ stationId }) => findStation(network, stationId)?.lineIds ?? []),
  );
  return [...firstLineIds].flatMap((firstLineId) => {
    const options = { firstLineId, departAtMs, toleranceMs: toleranceSeconds * 1000 };
    return arriveByMs === undefined
      ? searchJourneys(graph, options)
      : searchLatestJourneys(graph, options, arriveByMs);
  });
}

/** A scheduled train after this time would mean waiting through the night closure. */
export function getScheduleLimitMs({ network, departAtMs }: TripQuery): number {
  const { firstTrainMs, lastTrainMs } = getNetworkServiceWindow(network, departAtMs);
  return departAtMs < firstTrainMs - OPENING_LEAD_MS ? departAtMs : lastTrainMs;
}

/** The index of the first ride that only runs after `limitMs`, or -1. Live trains always run. */
export function findOvernightRideIndex({ rides }: Journey, limitMs: number): number {
  return rides.findIndex(
    ({ departure }) => departure.source === 'scheduled' && departure.arrivalMs > limitMs,
  );
}

/** Up to three different routes, best first by walk + wait + ride + 3 min per transfer. */
export function planTrip(query: TripQuery): Route[] {
  const journeys = listJourneys(query);
  if (query.arriveByMs !== undefined) {
    const latestJourneys = selectJourneys(journeys, (journey) => -getLatestStartMs(journey));
    return latestJourneys.map((journey) =>
      buildRoute(journey, getBufferedStartMs(journey, query.departAtMs)),
    );
  }

  const limitMs = getScheduleLimitMs(query);
  const sameDayJourneys = journeys.filter(
    (journey) => findOvernightRideIndex(journey, limitMs) === -1,
  );
  return selectJourneys(sameDayJourneys, getEndMs).map((journey) =>
    buildRoute(journey, query.departAtMs),
  );
}
