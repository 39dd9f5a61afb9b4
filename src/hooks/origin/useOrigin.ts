import type { Origin } from '@bora/core';
import { useLocationStore } from '@/stores/locationStore';
import { useOriginStore } from '@/stores/originStore';
import { useSettingsStore } from '@/stores/settingsStore';

/** Where walks start: the device's position or the typed address, by the origin mode. */
export function useOrigin(): Origin | null {
  const originMode = useSettingsStore((settings) => settings.originMode);
  const deviceOrigin = useLocationStore((location) => location.deviceOrigin);
  const addressOrigin = useOriginStore((origin) => origin.addressOrigin);
  return originMode === 'gps' ? deviceOrigin : addressOrigin;
}

/** False while the device's position is too old for advice on when to leave. */
export function useIsOriginCurrent(): boolean {
  const originMode = useSettingsStore((settings) => settings.originMode);
  const isFixCurrent = useLocationStore((location) => location.status === 'ready');
  return originMode === 'address' || isFixCurrent;
}
