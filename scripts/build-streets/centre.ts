import type { Coordinates } from '@bora/core';

/** The mean of `points`, which must not be empty. */
export function calculateCentre(points: Coordinates[]): Coordinates {
  return {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lon: points.reduce((sum, { lon }) => sum + lon, 0) / points.length,
  };
}
