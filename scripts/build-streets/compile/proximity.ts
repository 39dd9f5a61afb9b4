import { calculatePlanarDistance, findNearestSegmentPoint, type PlanarPoint } from '@bora/core';
import Flatbush from 'flatbush';
import { findComponents } from './components';

/** A polyline, or a single point. */
interface Shape {
  points: PlanarPoint[];
}

/** Returns the shapes within `radiusMeters` of `point`, nearest first. */
export type ProximitySearch<T> = (point: PlanarPoint, radiusMeters: number) => T[];

export function createProximitySearch<T extends Shape>(shapes: T[]): ProximitySearch<T> {
  const segments = shapes.flatMap((shape) =>
    shape.points.map((start, index) => ({ shape, start, end: shape.points[index + 1] ?? start })),
  );
  if (segments.length === 0) return () => [];

  const tree = new Flatbush(segments.length);
  for (const { start, end } of segments) {
    const xs = [start.x, end.x];
    const ys = [start.y, end.y];
    tree.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
  }
  tree.finish();

  return (point, radiusMeters) => {
    const { x, y } = point;
    const nearbyShapes = tree
      .search(x - radiusMeters, y - radiusMeters, x + radiusMeters, y + radiusMeters)
      .map((index) => {
        const { shape, start, end } = segments[index]!;
        const nearestPoint = findNearestSegmentPoint(point, start, end);
        return { shape, distanceMeters: calculatePlanarDistance(point, nearestPoint) };
      })
      .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
      .sort((left, right) => left.distanceMeters - right.distanceMeters);
    return [...new Set(nearbyShapes.map(({ shape }) => shape))];
  };
}

/** Single-linkage clustering: shapes at most `maxGapMeters` apart share a cluster. */
export function clusterShapes<T extends Shape>(shapes: T[], maxGapMeters: number): T[][] {
  if (shapes.length === 1) return [shapes];
  const findNearbyShapes = createProximitySearch(shapes);
  const neighboursByShape = new Map(shapes.map((shape) => [shape, new Set<T>()]));
  for (const shape of shapes) {
    for (const other of shape.points.flatMap((point) => findNearbyShapes(point, maxGapMeters))) {
      neighboursByShape.get(shape)!.add(other);
      neighboursByShape.get(other)!.add(shape);
    }
  }
  return findComponents(shapes, (shape) => [...neighboursByShape.get(shape)!]);
}

/** The one of `points` that is nearest to their median, so an outlier does not move it. */
export function findCentralPoint(points: PlanarPoint[]): PlanarPoint {
  const median = {
    x: findMedian(points.map(({ x }) => x)),
    y: findMedian(points.map(({ y }) => y)),
  };
  return points.reduce((nearest, point) =>
    calculatePlanarDistance(point, median) < calculatePlanarDistance(nearest, median)
      ? point
      : nearest,
  );
}

function findMedian(values: number[]): number {
  return values.sort((left, right) => left - right)[Math.floor(values.length / 2)]!;
}
