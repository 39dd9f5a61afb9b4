import { useEffect } from 'react';
import { useDependencies } from '@/contexts/DependenciesContext';
import type { LocationSource } from '@/services/location/locationSource';
import { useDeviceStore } from '@/stores/deviceStore';
import {
  recordLocationAccess,
  recordLocationFix,
  recordLocationTimeout,
  restartLocationWatch,
  useLocationStore,
} from '@/stores/locationStore';
import { useSettingsStore } from '@/stores/settingsStore';

const FIRST_FIX_TIMEOUT_MS = 15_000;
/** A watch is silent both at rest and underground. Only at rest does a new one report a fix. */
const WATCH_RESTART_INTERVAL_MS = 60_000;

export function startLocationWatch(locationSource: LocationSource): () => void {
  let isStopped = false;
  let stopWatch: (() => void) | undefined;
  const timeoutId = setTimeout(recordLocationTimeout, FIRST_FIX_TIMEOUT_MS);
  const restartTimeoutId = setTimeout(restartLocationWatch, WATCH_RESTART_INTERVAL_MS);

  locationSource.getAccess().then((access) => {
    if (isStopped) return;
    recordLocationAccess(access);
    if (access === 'granted') stopWatch = locationSource.watchPosition(recordLocationFix);
  }, recordLocationTimeout);

  return () => {
    isStopped = true;
    clearTimeout(timeoutId);
    clearTimeout(restartTimeoutId);
    stopWatch?.();
  };
}

/** Watches the position in the foreground only. Each return re-reads the permission. */
export function useLocationWatch(): void {
  const { locationSource } = useDependencies();
  const isForeground = useDeviceStore((device) => device.isForeground);
  const isGpsMode = useSettingsStore((settings) => settings.originMode === 'gps');
  const watchRestartCount = useLocationStore((location) => location.watchRestartCount);

  useEffect(
    () => (isForeground && isGpsMode ? startLocationWatch(locationSource) : undefined),
    [locationSource, isForeground, isGpsMode, watchRestartCount],
  );
}
