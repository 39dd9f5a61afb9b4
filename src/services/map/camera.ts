import { createPlanarProjection, type Coordinates } from '@bora/core';

export const MIN_ZOOM = 9;
export const MAX_ZOOM = 18;
/** The share of the map's height that padding may take; fitting into no space is undefined. */
const MAX_PADDING_RATIO = 0.85;

export type Bounds = [west: number, south: number, east: number, north: number];

export interface CameraPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface CameraTarget {
  bounds: Bounds;
  padding: CameraPadding;
}

function calculateExtent(points: Coordinates[]): Bounds {
  const lats = points.map((point) => point.lat);
  const lons = points.map((point) => point.lon);
  return [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
}

/** Contains `points`, and reaches at least `minRadiusMeters` from their centre. */
export function calculateBounds(points: Coordinates[], minRadiusMeters = 0): Bounds {
  const [west, south, east, north] = calculateExtent(points);
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const { unprojectPoint } = createPlanarProjection(center);
  return calculateExtent([
    ...points,
    unprojectPoint({ x: -minRadiusMeters, y: -minRadiusMeters }),
    unprojectPoint({ x: minRadiusMeters, y: minRadiusMeters }),
  ]);
}

/** Reduces the bottom padding until some of the map is left to fit the bounds in. */
export function limitPadding({ bounds, padding }: CameraTarget, mapHeight: number): CameraTarget {
  const maxBottom = Math.max(0, mapHeight * MAX_PADDING_RATIO - padding.top);
  return {
    bounds,
    // The native camera declares its padding as integers.
    padding: {
      ...padding,
      top: Math.round(padding.top),
      bottom: Math.round(Math.min(padding.bottom, maxBottom)),
    },
  };
}
