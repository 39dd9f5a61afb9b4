import { useEffect } from 'react';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useDeviceStore } from '@/stores/deviceStore';
import { refreshStreets } from '@/stores/streetsStore';

/** Parsing the dataset blocks the JavaScript thread, so the first screen is drawn before it. */
const LOAD_DELAY_MS = 400;

/** Loads the street dataset after launch, and refreshes it on each return or reconnection. */
export function useStreetsLoader(): void {
  const dependencies = useDependencies();
  const isForeground = useDeviceStore((device) => device.isForeground);
  const isOnline = useDeviceStore((device) => device.isOnline);

  useEffect(() => {
    if (!isForeground) return undefined;
    const timeoutId = setTimeout(() => void refreshStreets(dependencies), LOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [dependencies, isForeground, isOnline]);
}
