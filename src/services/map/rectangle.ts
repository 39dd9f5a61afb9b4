import type { PlanarPoint } from '@bora/core';

/** In screen orientation: `y` grows downwards. */
export interface Rectangle extends PlanarPoint {
  width: number;
  height: number;
}

/** 0 for a point inside `rectangle`. */
export function calculateDistanceToRectangle(point: PlanarPoint, rectangle: Rectangle): number {
  const deltaX = Math.max(rectangle.x - point.x, 0, point.x - rectangle.x - rectangle.width);
  const deltaY = Math.max(rectangle.y - point.y, 0, point.y - rectangle.y - rectangle.height);
  return Math.hypot(deltaX, deltaY);
}

export function areRectanglesOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
