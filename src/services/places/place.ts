import type { AddressMatch, Station } from '@bora/core';
import { z } from 'zod';

/** A named point that the rider chose: a station, an address or a named place. */
export const placeSchema = z.object({
  label: z.string(),
  lat: z.number(),
  lon: z.number(),
  neighbourhood: z.string().optional(),
  stationId: z.string().optional(),
});
export type Place = z.infer<typeof placeSchema>;

export function createStationPlace({ id, name, lat, lon }: Station): Place {
  return { label: name, lat, lon, stationId: id };
}

export function createAddressPlace({ label, lat, lon, neighbourhood }: AddressMatch): Place {
  return { label, lat, lon, neighbourhood: neighbourhood ?? undefined };
}
