import type { PushPayload } from '@bora/core';
import type {
  NotificationPermission,
  PushDependencies,
} from '@/services/notifications/pushDependencies';
import { createFakePushToken } from '../../dev/app/push/fakePushToken';

/** The phone's side of push. Tests assign to the fields, and press with `pressNotification`. */
export function createFakePush() {
  let pressListener: ((payload: PushPayload) => void) | null = null;
  let launchPayload: PushPayload | null = null;

  const dependencies: PushDependencies = {
    pushGateway: {
      async register() {
        if (!push.canRegister) throw new Error('Push registration failed');
        return push.token;
      },
    },
    notificationSource: {
      getPermission: async () => push.permission,
      async requestPermission() {
        if (push.permission === 'undetermined') push.permission = await push.promptResult;
        return push.permission;
      },
      watchPresses(onPress) {
        pressListener = onPress;
        if (launchPayload) onPress(launchPayload);
        launchPayload = null;
        return () => {
          pressListener = null;
        };
      },
    },
  };

  const push = {
    dependencies,
    token: createFakePushToken(),
    canRegister: true,
    permission: 'undetermined' as NotificationPermission,
    /** The rider's answer to the permission prompt. */
    promptResult: 'granted' as NotificationPermission | Promise<NotificationPermission>,
    /** Before `launch`, this is the press that starts the app. */
    pressNotification(payload: PushPayload) {
      if (pressListener) pressListener(payload);
      else launchPayload = payload;
    },
  };
  return push;
}
