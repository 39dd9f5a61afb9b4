import { ALERT_CHANNEL_ID, pushPayloadSchema, type PushPayload } from '@bora/core';
import * as Notifications from 'expo-notifications';
import { formatPushText } from './pushText';

export function parsePushPayload({ request }: Notifications.Notification): PushPayload | undefined {
  return pushPayloadSchema.safeParse(request.content.data).data;
}

/** Replaces any local notification of the same alert. The default `trigger` is immediate. */
export async function scheduleLocalNotification(
  payload: PushPayload,
  trigger: Notifications.NotificationTriggerInput = { channelId: ALERT_CHANNEL_ID },
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: payload.alertId,
    content: {
      ...formatPushText(payload),
      data: payload,
      sound: true,
      interruptionLevel: 'timeSensitive',
    },
    trigger,
  });
}

async function handleNotification(
  notification: Notifications.Notification,
): Promise<Notifications.NotificationBehavior> {
  // On Android, expo-notifications resolves no localization keys, so the push arrives with no text.
  const hasText = Boolean(notification.request.content.title);
  const payload = parsePushPayload(notification);
  if (!hasText && payload) await scheduleLocalNotification(payload);

  return {
    shouldShowBanner: hasText,
    shouldShowList: hasText,
    shouldPlaySound: hasText,
    shouldSetBadge: false,
  };
}

/** Without a handler, the system shows no notification while the app is in the foreground. */
export function enableForegroundNotifications(): void {
  Notifications.setNotificationHandler({ handleNotification });
}
