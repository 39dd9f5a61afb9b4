import { getTripOutcome, type TripOutcome, type TripQuery } from '@bora/core';
import type { DirectWalk } from './directWalk';

export type TimedWalk = DirectWalk & { startMs: number };

export interface TripPlan extends Pick<TripOutcome, 'routes' | 'obstacle'> {
  /** The whole trip on foot, when that beats every route. */
  fasterWalk: TimedWalk | null;
  /** Why there is neither a route nor a walk. */
  problem: 'samePlace' | 'startOutOfRange' | 'destinationOutOfRange' | 'noRoute' | null;
  /** Whether the feed and the rider's position are current enough for a countdown. */
  isLive: boolean;
}

function scheduleWalk(walk: DirectWalk, { departAtMs, arriveByMs }: TripQuery): TimedWalk {
  if (arriveByMs === undefined) return { ...walk, startMs: departAtMs };
  return { ...walk, startMs: Math.max(departAtMs, arriveByMs - walk.seconds * 1000) };
}

function diagnoseProblem(query: TripQuery): TripPlan['problem'] {
  if (query.accessWalks.length === 0) return 'startOutOfRange';
  return query.egressWalks.length === 0 ? 'destinationOutOfRange' : 'noRoute';
}

export function buildTripPlan(
  query: TripQuery,
  walk: DirectWalk | null,
  isLive: boolean,
): TripPlan {
  if (walk?.seconds === 0) {
    return { routes: [], obstacle: null, fasterWalk: null, problem: 'samePlace', isLive };
  }
  const { routes, obstacle, isWalkingFaster } = getTripOutcome(query, walk?.seconds ?? null);
  const fasterWalk = walk && isWalkingFaster ? scheduleWalk(walk, query) : null;
  const problem = routes.length === 0 && !fasterWalk ? diagnoseProblem(query) : null;
  return { routes, obstacle, fasterWalk, problem, isLive };
}
