import { deviceNotificationSource } from '@/services/notifications/deviceNotificationSource';
import { enableForegroundNotifications } from '@/services/notifications/localNotifications';
import type { PushDependencies } from '@/services/notifications/pushDependencies';
import { createLocalPushGateway } from './localPushGateway';
import { mirrorAlerts } from './mirrorAlerts';

export function createPhonePushDependencies(): PushDependencies {
  const pushGateway = createLocalPushGateway();
  enableForegroundNotifications();
  mirrorAlerts(pushGateway);
  return { pushGateway, notificationSource: deviceNotificationSource };
}
