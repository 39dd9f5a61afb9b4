import { ALERT_CHANNEL_ID, type PushGateway } from '@bora/core';
import { SchedulableTriggerInputTypes } from 'expo-notifications';
import { scheduleLocalNotification } from '@/services/notifications/localNotifications';
import { getNowMs } from '@/services/relay/serverClock';
import { findStoredAlert } from '@/stores/alertsStore';
import { createFakePushToken } from './fakePushToken';

/** Needs no APNs or FCM account: it delivers a local notification at the alert's leave time. */
export function createLocalPushGateway(): PushGateway {
  const token = createFakePushToken();

  return {
    register: () => Promise.resolve(token),

    async deliver(_token, payload) {
      const alert = findStoredAlert(payload.alertId);
      if (!alert) return { status: 'rejected', reason: 'alertId matches no stored alert' };

      await scheduleLocalNotification(payload, {
        type: SchedulableTriggerInputTypes.TIME_INTERVAL,
        // iOS rejects an interval that is not positive.
        seconds: Math.max(1, Math.round((Date.parse(alert.leaveAt) - getNowMs()) / 1000)),
        channelId: ALERT_CHANNEL_ID,
      });
      return { status: 'delivered' };
    },
  };
}
