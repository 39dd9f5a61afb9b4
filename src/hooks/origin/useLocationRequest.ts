import { useDependencies } from '@/contexts/DependenciesContext';
import type { LocationAccess } from '@/services/location/locationSource';
import { recordLocationAccess, restartLocationWatch } from '@/stores/locationStore';
import { updateSettings } from '@/stores/settingsStore';

/** Returns a function that asks for permission and, once granted, makes the device the origin. */
export function useLocationRequest(): () => Promise<LocationAccess> {
  const { locationSource } = useDependencies();

  return async function requestLocation() {
    const access = await locationSource.requestAccess();
    recordLocationAccess(access);
    if (access === 'granted') {
      updateSettings({ originMode: 'gps' });
      restartLocationWatch();
    }
    return access;
  };
}
