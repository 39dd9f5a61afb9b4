import { useState } from 'react';
import { network } from '@/constants/network';
import { useLocationRequest } from '@/hooks/origin/useLocationRequest';
import { useOrigin } from '@/hooks/origin/useOrigin';
import { calculateBounds, type Bounds } from '@/services/map/camera';
import { findNearbyStations } from '@/services/walks/walkService';

const FOCUS_RADII_METERS = { district: 1500, origin: 500 };

/** `district` is the opening view: around the rider, if the metro is within walking distance. */
type CameraFocus = 'district' | 'origin' | 'network';

export interface NetworkCamera {
  key: string;
  bounds: Bounds;
  /** The rider asked for their location, and there is none to show. */
  isAwaitingOrigin: boolean;
  cancelOriginRequest: () => void;
  showNetwork: () => void;
  showOrigin: () => void;
}

export function useNetworkCamera(): NetworkCamera {
  const origin = useOrigin();
  const requestLocation = useLocationRequest();
  const [focus, setFocus] = useState<CameraFocus>('district');
  const [requestCount, setRequestCount] = useState(0);

  function requestFocus(nextFocus: CameraFocus) {
    setFocus(nextFocus);
    setRequestCount(requestCount + 1);
  }

  const isOnOrigin =
    origin !== null &&
    focus !== 'network' &&
    (focus === 'origin' || findNearbyStations(origin).length > 0);
  return {
    key: `${requestCount}:${isOnOrigin}`,
    bounds: isOnOrigin
      ? calculateBounds([origin], FOCUS_RADII_METERS[focus])
      : calculateBounds(network.stations),
    isAwaitingOrigin: focus === 'origin' && origin === null,
    cancelOriginRequest: () => setFocus('network'),
    showNetwork: () => requestFocus('network'),
    showOrigin() {
      requestFocus('origin');
      if (!origin) void requestLocation();
    },
  };
}
