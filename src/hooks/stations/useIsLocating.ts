import { useLocationStore } from '@/stores/locationStore';
import { useSettingsStore } from '@/stores/settingsStore';

/** True while the origin is the device and a location fix is still expected. */
export function useIsLocating(): boolean {
  const isGpsMode = useSettingsStore((settings) => settings.originMode === 'gps');
  const isFixPending = useLocationStore((location) => location.status === 'locating');
  return isGpsMode && isFixPending;
}
