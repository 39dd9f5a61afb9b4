import { RADIANS_PER_DEGREE } from '../geo/distance';
import {
  calculatePlanarDistance,
  calculatePlanarLength,
  interpolatePlanarPoint,
  type PlanarPoint,
} from '../streets/projection';
import { calculateTurnDegrees } from './angles';

const SAMPLES_PER_SEGMENT = 16;

export interface TrackPose extends PlanarPoint {
  /** Direction of travel, in degrees from the positive y axis towards the positive x axis. */
  bearing: number;
}

/** A direction's track, with the same number of evenly spaced samples in every segment. */
export type TrackPath = TrackPose[];

function findPointAtDistance(polyline: PlanarPoint[], distance: number): PlanarPoint {
  let remainingDistance = distance;
  for (let index = 1; index < polyline.length; index++) {
    const from = polyline[index - 1]!;
    const to = polyline[index]!;
    const length = calculatePlanarDistance(from, to);
    if (remainingDistance < length) {
      return interpolatePlanarPoint(from, to, remainingDistance / length);
    }
    remainingDistance -= length;
  }
  return polyline.at(-1)!;
}

function resampleSegment(polyline: PlanarPoint[]): PlanarPoint[] {
  const spacing = calculatePlanarLength(polyline) / SAMPLES_PER_SEGMENT;
  return Array.from({ length: SAMPLES_PER_SEGMENT }, (_, sampleIndex) =>
    findPointAtDistance(polyline, sampleIndex * spacing),
  );
}

/** `segments[i]` is the polyline from station `i` to station `i + 1`. */
export function buildTrackPath(segments: PlanarPoint[][]): TrackPath {
  const points = [...segments.flatMap(resampleSegment), segments.at(-1)!.at(-1)!];
  return points.map((point, index) => {
    const previous = points[index - 1] ?? point;
    const next = points[index + 1] ?? point;
    const bearing = Math.atan2(next.x - previous.x, next.y - previous.y) / RADIANS_PER_DEGREE;
    return { x: point.x, y: point.y, bearing };
  });
}

export function sliceTrackPath(path: TrackPath, fromStationIndex: number, toStationIndex: number) {
  const endIndex = toStationIndex * SAMPLES_PER_SEGMENT + 1;
  return path.slice(fromStationIndex * SAMPLES_PER_SEGMENT, endIndex);
}

/** Takes constant time. */
export function sampleTrackPose(path: TrackPath, trackOffset: number): TrackPose {
  'worklet';
  const sampleOffset = trackOffset * SAMPLES_PER_SEGMENT;
  const index = Math.min(Math.floor(sampleOffset), path.length - 2);
  const fraction = sampleOffset - index;
  const from = path[index]!;
  const to = path[index + 1]!;
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    bearing: from.bearing + calculateTurnDegrees(from.bearing, to.bearing) * fraction,
  };
}
