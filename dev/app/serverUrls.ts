import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** A phone reaches the development machine at Metro's address, not at `localhost`. */
function resolveServerUrl(variableName: string, url: string | undefined): string {
  if (!url) throw new Error(`${variableName} is not set: start the app with npm run dev`);
  const metroHost =
    Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return url.replace('localhost', metroHost ?? 'localhost');
}

export const relayUrl = resolveServerUrl(
  'EXPO_PUBLIC_RELAY_URL',
  process.env.EXPO_PUBLIC_RELAY_URL,
);
export const simulatorUrl = resolveServerUrl(
  'EXPO_PUBLIC_SIMULATOR_URL',
  process.env.EXPO_PUBLIC_SIMULATOR_URL,
);
