import type { Origin } from '@bora/core';
import { create } from 'zustand';
import type { LocationAccess, LocationFix } from '@/services/location/locationSource';

/** A walk time measured from a less accurate fix would be minutes off. */
const MAX_ACCURACY_METERS = 250;
const MAX_CURRENT_AGE_MS = 2 * 60 * 1000;
/** Long enough to keep the nearby stations through a ride underground. */
const MAX_LAST_KNOWN_AGE_MS = 30 * 60 * 1000;

const LOCATION_PROBLEMS = ['denied', 'servicesOff', 'unavailable', 'imprecise'] as const;
type LocationProblem = (typeof LOCATION_PROBLEMS)[number];

interface LocationState {
  status: 'undetermined' | 'locating' | 'ready' | LocationProblem;
  /** The last accurate fix. It is current only while `status` is `ready`. */
  deviceOrigin: Origin | null;
  watchRestartCount: number;
}

export const useLocationStore = create<LocationState>()(() => ({
  status: 'locating',
  deviceOrigin: null,
  watchRestartCount: 0,
}));

export function selectLocationProblem({ status }: LocationState): LocationProblem | undefined {
  return LOCATION_PROBLEMS.find((problem) => problem === status);
}

function getFixAgeMs(): number {
  const { deviceOrigin } = useLocationStore.getState();
  return deviceOrigin ? Date.now() - Date.parse(deviceOrigin.updatedAt) : Infinity;
}

function recordMissingFix(status: 'unavailable' | 'imprecise'): void {
  if (getFixAgeMs() > MAX_CURRENT_AGE_MS) useLocationStore.setState({ status });
  if (getFixAgeMs() > MAX_LAST_KNOWN_AGE_MS) useLocationStore.setState({ deviceOrigin: null });
}

/** A known problem stays until a current fix arrives, so that its banner does not flicker. */
function updateFixStatus(): void {
  const { status } = useLocationStore.getState();
  if (getFixAgeMs() <= MAX_CURRENT_AGE_MS) useLocationStore.setState({ status: 'ready' });
  else if (status === 'unavailable' || status === 'imprecise') recordMissingFix(status);
  else useLocationStore.setState({ status: 'locating' });
}

export function recordLocationAccess(access: LocationAccess): void {
  if (access === 'granted') updateFixStatus();
  else useLocationStore.setState({ status: access, deviceOrigin: null });
}

export function recordLocationFix({ lat, lon, accuracyMeters, timestampMs }: LocationFix): void {
  if (accuracyMeters > MAX_ACCURACY_METERS) {
    recordMissingFix('imprecise');
    return;
  }
  const updatedAt = new Date(timestampMs).toISOString();
  useLocationStore.setState({
    deviceOrigin: { mode: 'gps', label: '', lat, lon, heading: null, updatedAt },
  });
  updateFixStatus();
}

export function recordLocationTimeout(): void {
  if (useLocationStore.getState().status === 'locating') recordMissingFix('unavailable');
}

export function restartLocationWatch(): void {
  useLocationStore.setState((state) => ({ watchRestartCount: state.watchRestartCount + 1 }));
}
