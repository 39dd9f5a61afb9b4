import {
  calculateMedian,
  calculatePlanarDistance,
  findNearestSegmentPoint,
  type PlanarPoint,
} from '@bora/core';
import Flatbush from 'flatbush';
import { findComponents } from './components';

/** A polyline, or a single point. */
interface Shape {
  points: PlanarPoint[];
}

/** Returns the shapes within `radiusMeters` of `point`, nearest first. */
export type ProximitySearch<T> = (point: PlanarPoint, radiusMeters: number) => T[];

export function createProximitySearch<T extends Shape>(shapes: T[]): ProximitySearch<T> {
  if (shapes.length === 0) return () => [];
  const tree = buildShapeTree(shapes);
  return (point, radiusMeters) =>
    tree
      .search(...calculateBounds([point], radiusMeters))
      .map((index) => ({ index, distanceMeters: calculateShapeDistance(shapes[index]!, point) }))
      .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
      .sort((left, right) => left.distanceMeters - right.distanceMeters)
      .map(({ index }) => shapes[index]!);
}

/** Single-linkage clustering: shapes at most `maxGapMeters` apart share a cluster. */
export function clusterShapes<T extends Shape>(shapes: T[], maxGapMeters: number): T[][] {
  if (shapes.length === 1) return [shapes];
  const tree = buildShapeTree(shapes);
  const hasPointNear = ({ points }: T, other: T) =>
    points.some((point) => calculateShapeDistance(other, point) <= maxGapMeters);
  return findComponents(shapes, (shape, visitedShapes) =>
    tree
      .search(...calculateBounds(shape.points, maxGapMeters))
      .map((index) => shapes[index]!)
      .filter((other) => !visitedShapes.has(other))
      .filter((other) => hasPointNear(shape, other) || hasPointNear(other, shape)),
  );
}

/** The one of `points` that is nearest to their median, so an outlier does not move it. */
export function findCentralPoint(points: PlanarPoint[]): PlanarPoint {
  const median = {
    x: calculateMedian(points.map(({ x }) => x)),
    y: calculateMedian(points.map(({ y }) => y)),
  };
  return points.reduce((nearest, point) =>
    calculatePlanarDistance(point, median) < calculatePlanarDistance(nearest, median)
      ? point
      : nearest,
  );
}

function buildShapeTree(shapes: Shape[]): Flatbush {
  const tree = new Flatbush(shapes.length);
  for (const { points } of shapes) tree.add(...calculateBounds(points, 0));
  tree.finish();
  return tree;
}

function calculateBounds(points: PlanarPoint[], marginMeters: number) {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return [
    Math.min(...xs) - marginMeters,
    Math.min(...ys) - marginMeters,
    Math.max(...xs) + marginMeters,
    Math.max(...ys) + marginMeters,
  ] as const;
}

function calculateShapeDistance({ points }: Shape, point: PlanarPoint): number {
  return points.reduce((minMeters, start, index) => {
    const nearestPoint = findNearestSegmentPoint(point, start, points[index + 1] ?? start);
    return Math.min(minMeters, calculatePlanarDistance(point, nearestPoint));
  }, Infinity);
}
