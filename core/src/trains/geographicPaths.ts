import type { Direction } from '../models';
import { getStation, type Network } from '../network';
import {
  calculatePlanarDistance,
  createPlanarProjection,
  interpolatePlanarPoint,
  type PlanarPoint,
} from '../streets/projection';
import { buildTrackPath, type TrackPath } from './trackPath';

const CURVE_STEP_COUNT = 24;

/** Keyed by direction id. */
export type TrackPaths = Record<string, TrackPath>;

function calculateUnitVector(from: PlanarPoint, to: PlanarPoint): PlanarPoint {
  const length = calculatePlanarDistance(from, to) || 1;
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

/** The mean of the directions into and out of `points[index]`. */
function calculateTangent(points: PlanarPoint[], index: number): PlanarPoint {
  const point = points[index]!;
  const incoming = calculateUnitVector(points[index - 1] ?? point, point);
  const outgoing = calculateUnitVector(point, points[index + 1] ?? point);
  return interpolatePlanarPoint(incoming, outgoing, 0.5);
}

/** De Casteljau's algorithm. */
function evaluateBezier(controlPoints: PlanarPoint[], fraction: number): PlanarPoint {
  if (controlPoints.length === 1) return controlPoints[0]!;
  const reducedPoints = controlPoints
    .slice(1)
    .map((point, index) => interpolatePlanarPoint(controlPoints[index]!, point, fraction));
  return evaluateBezier(reducedPoints, fraction);
}

/** A cubic curve from `points[index]` to the next point, tangent to its neighbouring curves. */
function buildCurve(points: PlanarPoint[], index: number): PlanarPoint[] {
  const from = points[index]!;
  const to = points[index + 1]!;
  const handleLength = calculatePlanarDistance(from, to) / 3;
  const fromTangent = calculateTangent(points, index);
  const toTangent = calculateTangent(points, index + 1);
  const controlPoints = [
    from,
    { x: from.x + fromTangent.x * handleLength, y: from.y + fromTangent.y * handleLength },
    { x: to.x - toTangent.x * handleLength, y: to.y - toTangent.y * handleLength },
    to,
  ];
  return Array.from({ length: CURVE_STEP_COUNT + 1 }, (_, stepIndex) =>
    evaluateBezier(controlPoints, stepIndex / CURVE_STEP_COUNT),
  );
}

function buildGeographicPath(network: Network, direction: Direction): TrackPath {
  const { projectPoint, unprojectPoint } = createPlanarProjection(network.stations[0]!);
  const points = direction.stationIds.map((id) => projectPoint(getStation(network, id)));
  const curves = points.slice(1).map((_, index) => buildCurve(points, index));
  return buildTrackPath(curves).map((pose) => {
    const { lat, lon } = unprojectPoint(pose);
    return { x: lon, y: lat, bearing: pose.bearing };
  });
}

/** Smooth curves through the stations, with longitude as `x` and latitude as `y`. */
export function buildGeographicPaths(network: Network): TrackPaths {
  return Object.fromEntries(
    network.directions.map((direction) => [direction.id, buildGeographicPath(network, direction)]),
  );
}
