import * as Location from 'expo-location';
import type { LocationAccess, LocationFix, LocationSource } from './locationSource';

const WATCH_OPTIONS = { accuracy: Location.Accuracy.High, distanceInterval: 15 };
const LAST_KNOWN_OPTIONS = { maxAge: 10 * 60 * 1000, requiredAccuracy: 100 };

async function resolveAccess(permission: Location.PermissionResponse): Promise<LocationAccess> {
  if (!permission.granted && permission.canAskAgain) return 'undetermined';
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  return permission.granted ? 'granted' : 'denied';
}

function createFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyMeters: coords.accuracy ?? 0,
    timestampMs: timestamp,
  };
}

/** A watch that fails to start reports nothing, which callers already handle as a timeout. */
function createStopFunction(startedWatch: Promise<Location.LocationSubscription>): () => void {
  const settledWatch = startedWatch.catch(() => null);
  return () => void settledWatch.then((subscription) => subscription?.remove());
}

async function startPositionWatch(onFix: (fix: LocationFix) => void) {
  const lastKnownLocation = await Location.getLastKnownPositionAsync(LAST_KNOWN_OPTIONS);
  if (lastKnownLocation) onFix(createFix(lastKnownLocation));
  return Location.watchPositionAsync(
    // Android's settings dialog pauses the app, which would restart this watch and reopen it.
    { ...WATCH_OPTIONS, mayShowUserSettingsDialog: false },
    (location) => onFix(createFix(location)),
  );
}

export const deviceLocationSource: LocationSource = {
  getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),
  watchPosition: (onFix) => createStopFunction(startPositionWatch(onFix)),
  watchHeading: (onHeading) =>
    createStopFunction(
      // `trueHeading` is -1 until the system has a position.
      Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
        onHeading(trueHeading >= 0 ? trueHeading : magHeading),
      ),
    ),
};
