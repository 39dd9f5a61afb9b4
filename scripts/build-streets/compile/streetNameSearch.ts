import type { PlanarPoint } from '@bora/core';
import type { StreetLine } from './feature';
import { createProximitySearch } from './proximity';

/** Returns the names of the streets within `radiusMeters` of `point`, nearest first. */
export type StreetNameSearch = (point: PlanarPoint, radiusMeters: number) => string[];

export function createStreetNameSearch(lines: StreetLine[]): StreetNameSearch {
  const findNearbyLines = createProximitySearch(lines);
  return (point, radiusMeters) => [
    ...new Set(findNearbyLines(point, radiusMeters).map(({ name }) => name)),
  ];
}
