const { availableParallelism } = require('node:os');

/** Each worker opens PostgreSQL connections and starts child processes. */
const MAX_WORKER_COUNT = 4;

/** Dependencies that need babel-preset-expo: for Flow, `process.env.EXPO_OS` or worklet closures. */
const BABEL_PACKAGES = ['react-native/', '@react-native', '@?expo', '@gorhom'];

/** Dependencies that ship plain ES modules or TypeScript, which SWC compiles much faster. */
const SWC_PACKAGES = [
  'react-native-',
  '@react-navigation',
  'standard-navigation',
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
const SWC_PACKAGE_PATTERN = `/node_modules/(${SWC_PACKAGES.join('|')})`;

const APP_TEST_DIRECTORIES = ['test/unit/app', 'test/integration/app', 'test/acceptance'];

const sharedConfig = {
  // Without `roots`, each project crawls node_modules at start-up.
  roots: ['core', 'dev', 'relay', 'scripts', 'src', 'test'].map((name) => `<rootDir>/${name}`),
  // Global look-ups are slow in Jest's sandbox, and React, zod and numeric tests make millions.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Number', 'Object', 'Promise', 'String'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The entry that Metro uses. In the CommonJS build, worklets capture all of react-native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${[...BABEL_PACKAGES, ...SWC_PACKAGES].join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    '/node_modules/react-native/Libraries/Renderer/implementations/',
  ],
};

function createSwcTransform(parser) {
  const transform = { react: { runtime: 'automatic' }, useDefineForClassFields: false };
  return ['@swc/jest', { inputSourceMap: false, jsc: { target: 'es2022', parser, transform } }];
}

function createAppProject(platform, directories) {
  // With `engine`, Babel emits the same syntax as it does for the phone.
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`),
    transform: {
      [`${SWC_PACKAGE_PATTERN}.*\\.js$`]: createSwcTransform({ syntax: 'ecmascript', jsx: true }),
      [`${SWC_PACKAGE_PATTERN}.*\\.tsx?$`]: createSwcTransform({ syntax: 'typescript', tsx: true }),
      '\\.[jt]sx?$': ['babel-jest', { caller }],
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/app/setUpTests.ts'],
  };
}

module.exports = {
  // Jest's default leaves one core idle, which halves the speed on two cores.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // With a cold cache, a file's first test also waits for lazily loaded modules to compile.
  testTimeout: 60_000,
  testSequencer: '<rootDir>/test/support/sequencer.js',
  globalSetup: '<rootDir>/test/support/reportSkippedTests.ts',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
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
