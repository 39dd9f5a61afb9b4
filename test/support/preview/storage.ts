import { randomUUID } from 'node:crypto';
import type { Coordinates, Settings } from '@bora/core';
import type { LocationAccess } from '@/services/location/locationSource';

const STORE_VERSION = 1;

/** What the device holds before the app first opens. */
export interface StorageSeed {
  /** By default the rider has finished onboarding. */
  settings?: Partial<Settings & { isOnboarded: boolean }>;
  /** By default access is granted and the rider is near Alameda. */
  location?: Partial<
    Coordinates & { access: LocationAccess; accuracyMeters: number; heading: number }
  >;
  favoriteStationIds?: string[];
  /** The state of any other persisted store, by store name. */
  stores?: Record<string, object>;
  /** Raw entries, for the dev entry's stand-ins. */
  localStorage?: Record<string, string>;
}

export function buildStorageEntries(seed: StorageSeed): { name: string; value: string }[] {
  const addedAt = new Date().toISOString();
  const stores = {
    settings: {
      theme: 'system',
      originMode: 'gps',
      walkingPace: 'average',
      installId: randomUUID(),
      isOnboarded: true,
      ...seed.settings,
    },
    favorites: {
      favorites: (seed.favoriteStationIds ?? []).map((stationId) => ({ stationId, addedAt })),
    },
    ...seed.stores,
  };

  return [
    { name: 'preview.location', value: JSON.stringify({ access: 'granted', ...seed.location }) },
    ...Object.entries(stores).map(([storeName, state]) => ({
      name: `bora.${storeName}`,
      value: JSON.stringify({ state, version: STORE_VERSION }),
    })),
    ...Object.entries(seed.localStorage ?? {}).map(([name, value]) => ({ name, value })),
  ];
}
