import type { PlanarPoint } from '@bora/core';
import type { Rectangle } from '../rectangle';
import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH } from './diagramLayout';

export const MAX_DIAGRAM_ZOOM = 3;
export const DOUBLE_TAP_ZOOM = 2;

/**
 * How the diagram sits in its frame, the part of the screen that no control covers. At `zoom` 1 it
 * is as wide as the frame. `x` and `y` are the screen position of its top left corner.
 */
export interface Viewport extends PlanarPoint {
  zoom: number;
}

/** Screen points per diagram unit. */
export function calculateScale(zoom: number, frame: Rectangle): number {
  'worklet';
  return (zoom * frame.width) / DIAGRAM_WIDTH;
}

/** Centres content that fits; larger content always covers the frame. */
function clampStart(start: number, frameStart: number, freeLength: number): number {
  'worklet';
  if (freeLength >= 0) return frameStart + freeLength / 2;
  return Math.max(frameStart + freeLength, Math.min(frameStart, start));
}

export function clampViewport({ x, y, zoom }: Viewport, frame: Rectangle): Viewport {
  'worklet';
  const scale = calculateScale(zoom, frame);
  return {
    zoom,
    x: clampStart(x, frame.x, frame.width - DIAGRAM_WIDTH * scale),
    y: clampStart(y, frame.y, frame.height - DIAGRAM_HEIGHT * scale),
  };
}

/** Keeps the diagram point under `focus` where it is. */
export function zoomViewport(
  viewport: Viewport,
  requestedZoom: number,
  focus: PlanarPoint,
): Viewport {
  'worklet';
  const zoom = Math.max(1, Math.min(MAX_DIAGRAM_ZOOM, requestedZoom));
  const ratio = zoom / viewport.zoom;
  return {
    zoom,
    x: focus.x + (viewport.x - focus.x) * ratio,
    y: focus.y + (viewport.y - focus.y) * ratio,
  };
}
