import type { PushDependencies } from '@/services/notifications/pushDependencies';
import { createFakePushToken } from './fakePushToken';
import { pressListeners, readPreviewState, updatePreviewState } from './previewNotifications';

export function createBrowserPushDependencies(): PushDependencies {
  return {
    pushGateway: {
      register() {
        const token = readPreviewState().token ?? createFakePushToken();
        updatePreviewState({ token });
        return Promise.resolve(token);
      },
    },
    notificationSource: {
      getPermission: () => Promise.resolve(readPreviewState().permission),
      requestPermission() {
        const permission = readPreviewState().permission === 'denied' ? 'denied' : 'granted';
        updatePreviewState({ permission });
        return Promise.resolve(permission);
      },
      watchPresses(onPress) {
        pressListeners.add(onPress);
        return () => pressListeners.delete(onPress);
      },
    },
  };
}
