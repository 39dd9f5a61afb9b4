import type { Coordinates } from '@bora/core';

/** `undetermined` can still be requested; `denied` changes only in system settings. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'servicesOff';

export interface LocationFix extends Coordinates {
  accuracyMeters: number;
  /** On the device's clock. */
  timestampMs: number;
}

/** Each `watch` method returns the function that stops it. */
export interface LocationSource {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  watchPosition(onFix: (fix: LocationFix) => void): () => void;
  /** Reports the compass heading in degrees clockwise from north. */
  watchHeading(onHeading: (degrees: number) => void): () => void;
}
