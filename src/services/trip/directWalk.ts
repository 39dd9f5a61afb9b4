import {
  calculateDistanceMeters,
  estimateStraightLineRoute,
  type Coordinates,
  type Router,
  type WalkEstimate,
} from '@bora/core';

const MAX_DIRECT_WALK_METERS = 3000;

export type DirectWalk = Pick<WalkEstimate, 'seconds' | 'polyline' | 'isApproximate'>;

/** The whole trip on foot; null when it is too far to offer. */
export async function loadDirectWalk(
  from: Coordinates,
  to: Coordinates,
  router: Router | undefined,
): Promise<DirectWalk | null> {
  if (calculateDistanceMeters(from, to) > MAX_DIRECT_WALK_METERS) return null;
  const streetRoute = await router?.calculateWalkingRoute(from, to).catch(() => null);
  const { durationSeconds, polyline } = streetRoute ?? estimateStraightLineRoute(from, to);
  return { seconds: durationSeconds, polyline, isApproximate: !streetRoute };
}
