import type { Coordinates } from '@bora/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDependencies } from '@/contexts/DependenciesContext';
import { startLocationWatch } from '@/hooks/lifecycle/useLocationWatch';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import {
  recordLocationAccess,
  restartLocationWatch,
  useLocationStore,
} from '@/stores/locationStore';

/** Asks for one position of the device, and leaves the rider's origin mode as it is. */
export function useDeviceFixRequest(onFix: (coordinates: Coordinates) => void) {
  const { locationSource } = useDependencies();
  const { status, deviceOrigin, watchRestartCount } = useLocationStore();
  const [isRequested, setIsRequested] = useState(false);
  const isWatching = useIsScreenActive() && isRequested;
  const reportFix = useEffectEvent(onFix);

  useEffect(
    () => (isWatching ? startLocationWatch(locationSource) : undefined),
    [isWatching, locationSource, watchRestartCount],
  );

  useEffect(() => {
    if (isWatching && status === 'ready' && deviceOrigin) reportFix(deviceOrigin);
  }, [isWatching, status, deviceOrigin]);

  async function requestFix() {
    recordLocationAccess(await locationSource.requestAccess());
    restartLocationWatch();
    setIsRequested(true);
  }

  return { isRequested, isLocating: isRequested && status === 'locating', requestFix };
}
