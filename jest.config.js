/** Dependencies that ship ES modules or untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@gorhom',
  '@iconify-icons',
  '@maplibre',
  '@shopify/flash-list',
  'cookie',
  'nanoid',
  'flatbush',
  'flatqueue',
  'osm-pbf-parser-node',
  'node-pg-migrate',
];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The entry that Metro uses. In the CommonJS build, worklets capture all of react-native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
};

const APP_TEST_DIRECTORIES = ['test/unit/app', 'test/integration/app', 'test/acceptance'];

function createAppProject(platform, directories) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpAppTests.ts'],
  };
}

module.exports = {
  testTimeout: 30_000,
  globalSetup: '<rootDir>/test/support/reportSkippedTests.ts',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      // Global look-ups are slow in Jest's sandbox, and numeric tests make millions.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: APP_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
      transform: {
        '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }],
      },
    },
    createAppProject('ios', APP_TEST_DIRECTORIES),
    createAppProject('android', ['test/acceptance', 'test/integration/app/native']),
  ],
};
