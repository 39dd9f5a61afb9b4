import {
  calculateDistanceMeters,
  estimateStraightLineRoute,
  type Coordinates,
  type Router,
  type WalkEstimate,
} from '@bora/core';

const MAX_DIRECT_WALK_METERS = 3000;
const SAME_PLACE_METERS = 30;

export type DirectWalk = Pick<WalkEstimate, 'seconds' | 'polyline' | 'isApproximate'>;

/** The whole trip on foot; null when it is too far to offer. */
export async function loadDirectWalk(
  from: Coordinates,
  to: Coordinates,
  router: Router | undefined,
): Promise<DirectWalk | null> {
  const distanceMeters = calculateDistanceMeters(from, to);
  if (distanceMeters > MAX_DIRECT_WALK_METERS) return null;
  if (distanceMeters < SAME_PLACE_METERS) return { seconds: 0, polyline: '' };

  const streetRoute = await router?.calculateWalkingRoute(from, to).catch(() => null);
  const { durationSeconds, polyline } = streetRoute ?? estimateStraightLineRoute(from, to);
  return { seconds: durationSeconds, polyline, isApproximate: !streetRoute };
}
