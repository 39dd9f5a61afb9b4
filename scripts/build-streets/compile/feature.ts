import type { HouseNumber, PlanarPoint } from '@bora/core';
import type { Named } from '../streetSource';

export interface House extends HouseNumber {
  point: PlanarPoint;
}

/** A street or a named place that the geocoder can return. */
export interface Feature extends Named {
  point: PlanarPoint;
  isStreet: boolean;
  /** From 0 to 1. */
  importance: number;
  houses: House[];
}

/** A street way in planar coordinates. */
export interface StreetLine extends Named {
  points: PlanarPoint[];
}
