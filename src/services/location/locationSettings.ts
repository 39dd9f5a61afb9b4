import { Linking, Platform } from 'react-native';
import type { LocationAccess } from './locationSource';

/** Opens the system screen on which the rider can fix `problem`. iOS links only to the app's. */
export function openLocationSettings(problem: LocationAccess | 'imprecise'): Promise<void> {
  return Platform.OS === 'android' && problem === 'servicesOff'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}
