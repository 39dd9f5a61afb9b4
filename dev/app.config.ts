import type { ExpoConfig } from 'expo/config';

/** The slug and scheme match the root config, so that its development build opens this project. */
const config: ExpoConfig = {
  name: 'Bora',
  slug: 'bora',
  scheme: 'bora',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
};

export default config;
