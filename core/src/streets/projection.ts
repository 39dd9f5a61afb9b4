import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, type Coordinates } from '../geo/distance';

/** Metres east (`x`) and north (`y`) of a dataset's origin. */
export interface PlanarPoint {
  x: number;
  y: number;
}

export interface PlanarProjection {
  projectPoint: (coordinates: Coordinates) => PlanarPoint;
  unprojectPoint: (point: PlanarPoint) => Coordinates;
}

/** Equirectangular: east-west lengths drift by about 0.1 % per 10 km north or south of `origin`. */
export function createPlanarProjection(origin: Coordinates): PlanarProjection {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    projectPoint: ({ lat, lon }) => ({
      x: (lon - origin.lon) * metersPerLonDegree,
      y: (lat - origin.lat) * METERS_PER_DEGREE,
    }),
    unprojectPoint: ({ x, y }) => ({
      lat: origin.lat + y / METERS_PER_DEGREE,
      lon: origin.lon + x / metersPerLonDegree,
    }),
  };
}

export function calculatePlanarDistance(from: PlanarPoint, to: PlanarPoint): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function calculatePlanarLength(points: PlanarPoint[]): number {
  let lengthMeters = 0;
  for (let index = 1; index < points.length; index++) {
    lengthMeters += calculatePlanarDistance(points[index - 1]!, points[index]!);
  }
  return lengthMeters;
}

export function interpolatePlanarPoint(
  from: PlanarPoint,
  to: PlanarPoint,
  fraction: number,
): PlanarPoint {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function findNearestSegmentPoint(
  point: PlanarPoint,
  start: PlanarPoint,
  end: PlanarPoint,
): PlanarPoint {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (dotProduct <= 0) return start;
  if (dotProduct >= squaredLength) return end;
  return interpolatePlanarPoint(start, end, dotProduct / squaredLength);
}
