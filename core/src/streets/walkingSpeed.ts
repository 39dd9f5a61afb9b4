import { calculateDistanceMeters, type Coordinates } from '../geo/distance';
import type { WalkingPace, WalkingRoute } from '../models';
import { encodePolyline } from './polyline';

/** Every walk is computed and cached at this speed; `scaleWalkSeconds` applies the rider's pace. */
export const WALKING_SPEED_METERS_PER_SECOND = 1.3;
const STRAIGHT_LINE_DETOUR_FACTOR = 1.3;

const METERS_PER_SECOND_BY_PACE: Record<WalkingPace, number> = {
  slow: 1,
  average: WALKING_SPEED_METERS_PER_SECOND,
  fast: 1.6,
};

export function getWalkingSpeed(pace: WalkingPace): number {
  return METERS_PER_SECOND_BY_PACE[pace];
}

export function scaleWalkSeconds(seconds: number, pace: WalkingPace): number {
  return Math.round((seconds * WALKING_SPEED_METERS_PER_SECOND) / getWalkingSpeed(pace));
}

/** The fallback when no street route is available; riders see it marked "approx.". */
export function estimateStraightLineRoute(from: Coordinates, to: Coordinates): WalkingRoute {
  const distanceMeters = calculateDistanceMeters(from, to) * STRAIGHT_LINE_DETOUR_FACTOR;
  return {
    distanceMeters,
    durationSeconds: Math.round(distanceMeters / WALKING_SPEED_METERS_PER_SECOND),
    polyline: encodePolyline([from, to]),
  };
}
