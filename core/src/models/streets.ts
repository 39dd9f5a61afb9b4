import { z } from 'zod';
import type { Coordinates } from '../geo/distance';
import type { Station } from './network';

export const walkEstimateSchema = z.object({
  originKey: z.string(),
  stationId: z.string(),
  /** Whole seconds from the origin to the platform, descent included. */
  seconds: z.number(),
  /** Encoded polyline from the origin to the platform point. */
  polyline: z.string(),
  computedAt: z.iso.datetime(),
  /** The street of the entrance that the walk uses, when the dataset names one. */
  entranceName: z.string().optional(),
  /** True for the straight-line fallback. */
  isApproximate: z.boolean().optional(),
});
export type WalkEstimate = z.infer<typeof walkEstimateSchema>;

export interface WalkingRoute {
  distanceMeters: number;
  durationSeconds: number;
  polyline: string;
}

export interface StationRoute extends WalkingRoute {
  stationId: string;
  entranceName?: string;
}

export interface Router {
  /** Resolves to null when either point is off the street graph, or no streets connect them. */
  calculateWalkingRoute(from: Coordinates, to: Coordinates): Promise<WalkingRoute | null>;
  /**
   * Routes to the platform of each of `stations` in one bounded search.
   * A station that the search cannot reach is omitted.
   */
  calculateStationRoutes(from: Coordinates, stations: Station[]): Promise<StationRoute[]>;
}

export interface AddressMatch extends Coordinates {
  label: string;
  neighbourhood: string | null;
  precision: 'exact' | 'interpolated' | 'street' | 'place';
}

export interface Geocoder {
  /** Best match first; empty when nothing matches `query`. */
  findAddresses(query: string): Promise<AddressMatch[]>;
}
