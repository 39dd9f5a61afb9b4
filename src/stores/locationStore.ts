import type { Origin } from '@bora/core';
import { create } from 'zustand';
import type { LocationAccess, LocationFix } from '@/services/location/locationSource';

/** A walk time measured from a less accurate fix would be minutes off. */
const MAX_ACCURACY_METERS = 250;
const MAX_FIX_AGE_MS = 2 * 60 * 1000;

export type LocationStatus =
  Exclude<LocationAccess, 'granted'> | 'locating' | 'unavailable' | 'imprecise' | 'ready';

interface LocationState {
  status: LocationStatus;
  /** The last accurate fix. It is current only while `status` is `ready`, and is never stored. */
  deviceOrigin: Origin | null;
  /** Incremented to restart the location watch. */
  requestCount: number;
}

export const useLocationStore = create<LocationState>()(() => ({
  status: 'locating',
  deviceOrigin: null,
  requestCount: 0,
}));

function getFixStatus(origin: Origin | null): LocationStatus {
  const isCurrent = origin && Date.now() - Date.parse(origin.updatedAt) <= MAX_FIX_AGE_MS;
  return isCurrent ? 'ready' : 'locating';
}

export function recordLocationAccess(access: LocationAccess): void {
  useLocationStore.setState(({ deviceOrigin }) =>
    access === 'granted'
      ? { status: getFixStatus(deviceOrigin) }
      : { status: access, deviceOrigin: null },
  );
}

export function recordLocationFix({ lat, lon, accuracyMeters, timestampMs }: LocationFix): void {
  if (accuracyMeters > MAX_ACCURACY_METERS) {
    const hasCurrentFix = getFixStatus(useLocationStore.getState().deviceOrigin) === 'ready';
    if (!hasCurrentFix) useLocationStore.setState({ status: 'imprecise', deviceOrigin: null });
    return;
  }
  const updatedAt = new Date(timestampMs).toISOString();
  const deviceOrigin: Origin = { mode: 'gps', label: '', lat, lon, heading: null, updatedAt };
  useLocationStore.setState({ status: getFixStatus(deviceOrigin), deviceOrigin });
}

export function recordLocationTimeout(): void {
  if (useLocationStore.getState().status === 'locating') {
    useLocationStore.setState({ status: 'unavailable', deviceOrigin: null });
  }
}

export function restartLocationWatch(): void {
  useLocationStore.setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
}
