import type { Route } from '../models';
import { buildRoute } from './buildRoute';
import { getBufferedStartMs, getEndMs, getRideLineId, listRideStationIds } from './journey';
import {
  findOvernightRideIndex,
  getScheduleLimitMs,
  listJourneys,
  planTrip,
  type TripQuery,
} from './planTrip';
import { summarizeRoute } from './routeSummary';
import { MAX_TRIP_DURATION_MS } from './searchLatestJourneys';
import { selectJourneys } from './selectJourneys';

/** Why the routes are missing, or are not what the rider would expect. */
export type TripObstacle =
  /** The usual route needs these closed or disrupted lines. Any routes avoid the gap. */
  | { kind: 'linesUnavailable'; lineIds: string[] }
  /** No train can be reached tonight. The routes are the first of the next service day. */
  | { kind: 'metroClosed'; firstTrainMs: number }
  /** The first train runs, but not this connection. The routes are the next service day's first. */
  | { kind: 'missedConnection'; stationId: string; lineId: string }
  /** Nothing ends by `arriveByMs`. The routes are the soonest. */
  | { kind: 'arrivesLate' };

export interface TripOutcome {
  routes: Route[];
  obstacle: TripObstacle | null;
  isWalkingFaster: boolean;
}

type RouteResult = Omit<TripOutcome, 'isWalkingFaster'>;

function listLineIds(route: Route): string[] {
  return summarizeRoute(route).rides.map(({ lineId }) => lineId);
}

/** Compares `routes` with the best route of the undisturbed schedule. */
function findLineObstacle(query: TripQuery, routes: Route[]): TripObstacle | null {
  const usedLineIds = routes.flatMap(listLineIds);
  const avoidedLineIds = query.lines
    .filter(({ id, state }) => state !== 'normal' && !usedLineIds.includes(id))
    .map(({ id }) => id);
  if (avoidedLineIds.length === 0) return null;

  const [usualRoute] = planTrip({ ...query, lines: [], arrivals: [] });
  const usualLineIds = usualRoute ? listLineIds(usualRoute) : [];
  const lineIds = avoidedLineIds.filter((lineId) => usualLineIds.includes(lineId));
  return lineIds.length > 0 ? { kind: 'linesUnavailable', lineIds } : null;
}

/** For a trip with no route on its own service day; null when the next has none either. */
function planNextServiceDay(query: TripQuery): RouteResult | null {
  const limitMs = getScheduleLimitMs(query);
  const journeys = selectJourneys(listJourneys({ ...query, departAtMs: limitMs + 1 }), getEndMs);
  const firstTrainMs = journeys[0]?.rides[0]?.departure.arrivalMs;
  if (firstTrainMs === undefined) return null;

  const routes = journeys.map((journey) =>
    buildRoute(journey, getBufferedStartMs(journey, limitMs)),
  );
  const [overnightJourney] = selectJourneys(listJourneys(query), ({ rides }) => rides.length);
  const missedIndex = overnightJourney ? findOvernightRideIndex(overnightJourney, limitMs) : 0;
  const missedRide = missedIndex > 0 ? overnightJourney?.rides[missedIndex] : undefined;
  if (!missedRide) return { routes, obstacle: { kind: 'metroClosed', firstTrainMs } };

  const stationId = listRideStationIds(missedRide)[0]!;
  return {
    routes,
    obstacle: { kind: 'missedConnection', stationId, lineId: getRideLineId(missedRide) },
  };
}

/** For an `arriveByMs` that no route meets: it is too soon, or falls in the night closure. */
function planLateArrival(query: TripQuery, arriveByMs: number): RouteResult {
  const departAtMs = Math.max(query.departAtMs, arriveByMs - MAX_TRIP_DURATION_MS);
  const { routes, obstacle } = planRoutes({ ...query, departAtMs, arriveByMs: undefined });
  const isClosed = obstacle !== null && obstacle.kind !== 'linesUnavailable';
  return { routes, obstacle: isClosed || routes.length === 0 ? obstacle : { kind: 'arrivesLate' } };
}

function planRoutes(query: TripQuery): RouteResult {
  const routes = planTrip(query);
  if (routes.length > 0) return { routes, obstacle: findLineObstacle(query, routes) };
  if (query.arriveByMs !== undefined) return planLateArrival(query, query.arriveByMs);
  return planNextServiceDay(query) ?? { routes, obstacle: findLineObstacle(query, routes) };
}

/**
 * `planTrip` with what to tell the rider about its result. `directWalkSeconds` is the walk from
 * door to door, or null when it is too far to offer.
 */
export function getTripOutcome(query: TripQuery, directWalkSeconds: number | null): TripOutcome {
  const result = planRoutes(query);
  if (directWalkSeconds === null) return { ...result, isWalkingFaster: false };

  const routes = result.routes.filter(
    (route) => summarizeRoute(route).walkSeconds < directWalkSeconds,
  );
  const isWalkingFaster = routes.every((route) => {
    const startMs = query.arriveByMs === undefined ? query.departAtMs : route.startMs;
    return startMs + directWalkSeconds * 1000 <= route.endMs;
  });
  const isWalkOnly = routes.length === 0 && result.routes.length > 0;
  return { routes, obstacle: isWalkOnly ? null : result.obstacle, isWalkingFaster };
}
