import { setUpTests } from 'react-native-reanimated';

setUpTests();

// React's development build captures a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 6;

// Native modules only: the app's own modules are never mocked.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)) };
});

// Jest has no layout engine, so FlashList would measure 0 × 0 and render every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasure = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasure(844),
    measureFirstChildLayout: createMeasure(0),
    measureItemLayout: createMeasure(120),
  };
});

// The test renderer has no native view tags, which the bottom sheet reports on every mount.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") logWarning(message, ...details);
};
