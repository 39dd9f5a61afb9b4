import { ALERT_CHANNEL_ID } from '@bora/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/locales/i18n';
import { parsePushPayload } from './localNotifications';
import type { NotificationPermission, NotificationSource } from './pushDependencies';

const PERMISSION_REQUEST = { ios: { allowAlert: true, allowSound: true } };

async function createAlertChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: i18n.t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    showBadge: false,
  });
}

async function isAlertChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(ALERT_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function resolvePermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<NotificationPermission> {
  // Android 13 and later report the status `denied` before the first prompt too.
  if (!granted && canAskAgain) return 'undetermined';
  if (status !== Notifications.PermissionStatus.GRANTED) return 'denied';
  return (await isAlertChannelBlocked()) ? 'denied' : 'granted';
}

export const deviceNotificationSource: NotificationSource = {
  getPermission: async () => resolvePermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android shows its prompt only to an app that has a channel.
    await createAlertChannel();
    return resolvePermission(await Notifications.requestPermissionsAsync(PERMISSION_REQUEST));
  },

  watchPresses(onPress) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const payload = parsePushPayload(response.notification);
      if (payload) onPress(payload);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
