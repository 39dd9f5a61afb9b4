import { getDevicePushTokenAsync } from 'expo-notifications';
import { deviceNotificationSource } from './deviceNotificationSource';
import { enableForegroundNotifications } from './localNotifications';
import type { PushDependencies } from './pushDependencies';

/** iOS neither resolves nor rejects a registration while APNs is unreachable. */
const REGISTRATION_TIMEOUT_MS = 8000;

/**
 * Takes the native token only. `getExpoPushTokenAsync` is the one call that makes
 * expo-notifications contact Expo's push service, then and at every later token change.
 */
function registerDevice(): Promise<string> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`Push registration timed out after ${REGISTRATION_TIMEOUT_MS} ms`)),
      REGISTRATION_TIMEOUT_MS,
    );
    getDevicePushTokenAsync()
      .then(({ type, data }) => resolve(`${type === 'ios' ? 'apns' : 'fcm'}:${data}`), reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

export function createDevicePushDependencies(): PushDependencies {
  enableForegroundNotifications();
  return {
    pushGateway: { register: registerDevice },
    notificationSource: deviceNotificationSource,
  };
}
