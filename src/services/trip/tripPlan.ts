import { getTripOutcome, type TripOutcome, type TripQuery } from '@bora/core';
import type { DirectWalk } from './directWalk';

export type TimedWalk = DirectWalk & { startMs: number };

export interface TripPlan extends Pick<TripOutcome, 'routes' | 'obstacle'> {
  /** The whole trip on foot, when that beats every route. */
  fasterWalk: TimedWalk | null;
  /** The end of the trip that has no station in walking range. */
  outOfRangeField: 'from' | 'to' | null;
  /** Whether the feed and the rider's position are current enough for a countdown. */
  isLive: boolean;
}

function scheduleWalk(walk: DirectWalk, { departAtMs, arriveByMs }: TripQuery): TimedWalk {
  if (arriveByMs === undefined) return { ...walk, startMs: departAtMs };
  return { ...walk, startMs: Math.max(departAtMs, arriveByMs - walk.seconds * 1000) };
}

function findOutOfRangeField(query: TripQuery): TripPlan['outOfRangeField'] {
  if (query.accessWalks.length === 0) return 'from';
  return query.egressWalks.length === 0 ? 'to' : null;
}

export function buildTripPlan(
  query: TripQuery,
  walk: DirectWalk | null,
  isLive: boolean,
): TripPlan {
  const { routes, obstacle, isWalkingFaster } = getTripOutcome(query, walk?.seconds ?? null);
  return {
    routes,
    obstacle,
    fasterWalk: walk && isWalkingFaster ? scheduleWalk(walk, query) : null,
    outOfRangeField: findOutOfRangeField(query),
    isLive,
  };
}
