import { cleanup } from '@testing-library/react-native';
import { advanceTime } from './testApp';

/**
 * For `afterEach`. Reanimated unregisters a frame callback on a timer. If the next test discards
 * that timer, Reanimated's frame loop never starts again and trains stand still.
 */
export async function releaseFrameCallbacks() {
  cleanup();
  await advanceTime(50);
}
