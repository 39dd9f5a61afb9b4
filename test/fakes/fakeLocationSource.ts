import type { LocationAccess, LocationFix } from '@/services/location/locationSource';

/** A street 450 m from Alameda. */
export const TEST_POSITION = { lat: 38.7352, lon: -9.129 };

export function createFakeLocationSource() {
  const positionListeners = new Set<(fix: LocationFix) => void>();
  const headingListeners = new Set<(degrees: number) => void>();
  const buildFix = (overrides: Partial<LocationFix>) => ({
    ...TEST_POSITION,
    accuracyMeters: 10,
    timestampMs: Date.now(),
    ...overrides,
  });

  const source = {
    access: 'granted' as LocationAccess,
    /** The rider's answer to the permission prompt. */
    promptResult: 'granted' as LocationAccess,
    /** Overrides of the fix that a new watch receives; null for no fix. */
    initialFix: {} as Partial<LocationFix> | null,
    getWatchCount: () => positionListeners.size + headingListeners.size,
    emitFix: (overrides = {}) => positionListeners.forEach((onFix) => onFix(buildFix(overrides))),
    emitHeading: (degrees: number) => headingListeners.forEach((onHeading) => onHeading(degrees)),

    getAccess: async () => source.access,
    async requestAccess() {
      if (source.access === 'undetermined') source.access = source.promptResult;
      return source.access;
    },
    watchPosition(onFix) {
      positionListeners.add(onFix);
      if (source.initialFix) onFix(buildFix(source.initialFix));
      return () => void positionListeners.delete(onFix);
    },
    watchHeading(onHeading) {
      headingListeners.add(onHeading);
      return () => void headingListeners.delete(onHeading);
    },
  };
  return source;
}
