export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_METERS = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Great-circle distance by the haversine formula. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const halfLatDelta = ((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2;
  const halfLonDelta = ((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2;
  const latScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.sin(halfLatDelta) ** 2 + latScale * Math.sin(halfLonDelta) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}
