import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'pt.bora.app';
const LIGHT_PAGE_COLOR = '#F2EFE9';
const DARK_PAGE_COLOR = '#1C1C2E';
const ACCENT_COLOR = '#0A6CE8';

const environment: Record<string, string | undefined> = process.env;

/** `expo export` and native release builds set NODE_ENV; EAS Build names its profile. */
function assertRelayUrlForRelease(): void {
  const { NODE_ENV, EAS_BUILD_PROFILE = 'development', EXPO_PUBLIC_RELAY_URL = '' } = environment;
  const isRelease = NODE_ENV === 'production' || EAS_BUILD_PROFILE !== 'development';
  if (isRelease && !/^https?:\/\/\S+$/.test(EXPO_PUBLIC_RELAY_URL)) {
    throw new Error(
      'A production build needs EXPO_PUBLIC_RELAY_URL, such as https://relay.example.org; ' +
        `received "${EXPO_PUBLIC_RELAY_URL}"`,
    );
  }
}

function assertFirebaseForAndroidRelease(): void {
  const { EAS_BUILD_PLATFORM, EAS_BUILD_PROFILE, GOOGLE_SERVICES_FILE } = environment;
  const isAndroidRelease = EAS_BUILD_PLATFORM === 'android' && EAS_BUILD_PROFILE !== 'development';
  if (isAndroidRelease && !GOOGLE_SERVICES_FILE) {
    throw new Error('An Android release build needs GOOGLE_SERVICES_FILE to receive pushes');
  }
}

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  // An alert holds a random install id, a push token, a station and a walk time.
  NSPrivacyCollectedDataTypes: [
    'NSPrivacyCollectedDataTypeDeviceID',
    'NSPrivacyCollectedDataTypeCoarseLocation',
  ].map((dataType) => ({
    NSPrivacyCollectedDataType: dataType,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  // The reasons that React Native and the Expo modules declare in their own manifests.
  NSPrivacyAccessedAPITypes: Object.entries({
    NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
    NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
    NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
    NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  }).map(([apiType, reasons]) => ({
    NSPrivacyAccessedAPIType: apiType,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

const config: ExpoConfig = {
  name: 'Bora',
  slug: 'bora',
  scheme: 'bora',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: {
      light: './assets/ios-light.png',
      dark: './assets/ios-dark.png',
      tinted: './assets/ios-tinted.png',
    },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
    privacyManifests,
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: environment.GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/android-foreground.png',
      monochromeImage: './assets/android-monochrome.png',
      backgroundColor: DARK_PAGE_COLOR,
    },
  },
  plugins: [
    './plugins/withAndroidAccentColor',
    './plugins/withAndroidPrivacy',
    './plugins/withIosSourceMap',
    './plugins/withNativeStrings',
    '@maplibre/maplibre-react-native',
    ['expo-localization', { supportedLocales: ['en', 'pt-PT'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/android-notification.png', color: ACCENT_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: LIGHT_PAGE_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_PAGE_COLOR },
      },
    ],
  ],
};

/** A function, because the Expo CLI loads this module before it sets NODE_ENV. */
export default function getConfig(): ExpoConfig {
  assertRelayUrlForRelease();
  assertFirebaseForAndroidRelease();
  return config;
}
