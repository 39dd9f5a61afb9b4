import { setClockOffsetMs } from '@/services/relay/serverClock';
import { useAlertsStore } from './alertsStore';
import { tickClock } from './clockStore';
import { useFavoritesStore } from './favoritesStore';
import { useOriginStore } from './originStore';
import { usePlacesStore } from './placesStore';
import { useRoutesStore } from './routesStore';
import { useSettingsStore } from './settingsStore';
import { useSnapshotCacheStore } from './snapshotCacheStore';
import { useWalkCacheStore } from './walkCacheStore';

export const PERSISTED_STORES = [
  useAlertsStore,
  useFavoritesStore,
  useOriginStore,
  usePlacesStore,
  useRoutesStore,
  useSettingsStore,
  useSnapshotCacheStore,
  useWalkCacheStore,
];

export async function loadLocalData(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map(async (store) => store.persist.rehydrate()));
  setClockOffsetMs(useSnapshotCacheStore.getState().clockOffsetMs);
  tickClock();
}

/** Writes every store again, after a failed write. */
export function saveLocalData(): void {
  for (const store of PERSISTED_STORES) store.saveState();
}
