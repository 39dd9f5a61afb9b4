import { setClockOffsetMs } from '@/services/relay/serverClock';
import { deleteAllAlerts, useAlertsStore } from './alertsStore';
import { tickClock } from './clockStore';
import { useFavoritesStore } from './favoritesStore';
import { useOriginStore } from './originStore';
import { usePlacesStore } from './placesStore';
import { useRoutesStore } from './routesStore';
import { updateSettings, useSettingsStore } from './settingsStore';
import { useSnapshotCacheStore } from './snapshotCacheStore';
import { resetTrip } from './tripStore';
import { useWalkCacheStore } from './walkCacheStore';

const RESETTABLE_STORES = [
  useFavoritesStore,
  useOriginStore,
  usePlacesStore,
  useRoutesStore,
  useSettingsStore,
  useSnapshotCacheStore,
  useWalkCacheStore,
];

export const PERSISTED_STORES = [...RESETTABLE_STORES, useAlertsStore];

export async function loadLocalData(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map(async (store) => store.persist.rehydrate()));
  setClockOffsetMs(useSnapshotCacheStore.getState().clockOffsetMs);
  tickClock();
}

/** Writes every store again, after a failed write. */
export function saveLocalData(): void {
  for (const store of PERSISTED_STORES) store.saveState();
}

/** The alerts store is emptied, not reset, because it must keep the relay's pending deletion. */
export function deleteLocalData(): void {
  const { installId, originMode } = useSettingsStore.getState();
  deleteAllAlerts(installId);
  for (const store of RESETTABLE_STORES) store.resetState();
  resetTrip();
  // The default mode would start locating a rider who chose an address.
  updateSettings({ isOnboarded: true, originMode });
}
