import type { AddressMatch, Station } from '@bora/core';
import { z } from 'zod';

/** A named point that the rider chose: a station, an address or a named place. */
export const placeSchema = z.object({
  label: z.string(),
  lat: z.number(),
  lon: z.number(),
  neighbourhood: z.string().optional(),
  stationId: z.string().optional(),
  /** True for a copy of the device's position, which is outdated once the rider moves. */
  isDevicePosition: z.boolean().optional(),
});
export type Place = z.infer<typeof placeSchema>;

export function createStationPlace({ id, name, lat, lon }: Station): Place {
  return { label: name, lat, lon, stationId: id };
}

export function createAddressPlace({ label, lat, lon, neighbourhood }: AddressMatch): Place {
  // The geocoder appends the neighbourhood to a label that several results share.
  if (neighbourhood === null || label.endsWith(neighbourhood)) return { label, lat, lon };
  return { label, lat, lon, neighbourhood };
}
