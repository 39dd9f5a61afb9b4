import type { EncodedPoints, PlanarPoint } from '@bora/core';

export function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

export function roundPoint({ x, y }: PlanarPoint): PlanarPoint {
  return { x: Math.round(x), y: Math.round(y) };
}

export function encodePoints(points: PlanarPoint[]): EncodedPoints {
  const roundedPoints = points.map(roundPoint);
  return {
    xs: encodeDeltas(roundedPoints.map(({ x }) => x)),
    ys: encodeDeltas(roundedPoints.map(({ y }) => y)),
  };
}
