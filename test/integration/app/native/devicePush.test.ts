import { ALERT_CHANNEL_ID } from '@bora/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/locales/i18n';
import { createDevicePushDependencies } from '@/services/notifications/devicePushDependencies';
import { buildPushPayload } from '../../../support/alertBuilders';

jest.mock('expo-notifications', () => jest.requireActual('../../../fakes/fakeExpoNotifications'));

const notifications = jest.mocked(Notifications) as any;
const isAndroid = Platform.OS === 'android';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

const buildNotification = (data: unknown, title: string | null = null) => ({
  request: { content: { title, data } },
});

function receiveInForeground(notification: unknown) {
  createDevicePushDependencies();
  return notifications.setNotificationHandler.mock.lastCall[0].handleNotification(notification);
}

afterEach(async () => {
  jest.resetAllMocks();
  jest.useRealTimers();
  await i18n.changeLanguage('en');
});

describe('register', () => {
  it('prefixes the native token with its push service', async () => {
    notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'a1b2' });

    const token = await createDevicePushDependencies().pushGateway.register();

    expect(token).toBe(isAndroid ? 'fcm:a1b2' : 'apns:a1b2');
    expect(notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
  });

  it('rejects when the system never answers', async () => {
    jest.useFakeTimers();
    notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const registration = createDevicePushDependencies().pushGateway.register();
    jest.runAllTimers();

    await expect(registration).rejects.toThrow('timed out');
  });
});

describe('permission', () => {
  it.each([
    [GRANTED, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('reads %j as %s', async (response, expectedPermission) => {
    notifications.getPermissionsAsync.mockResolvedValue(response);

    const permission = await createDevicePushDependencies().notificationSource.getPermission();

    expect(permission).toBe(expectedPermission);
  });

  it('counts a blocked channel as denied on Android only', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    const permission = await createDevicePushDependencies().notificationSource.getPermission();

    expect(permission).toBe(isAndroid ? 'denied' : 'granted');
  });

  it('creates the high-importance channel before the prompt on Android only', async () => {
    let channelCalls: unknown[] = [];
    notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelCalls = [...notifications.setNotificationChannelAsync.mock.calls];
      return GRANTED;
    });

    await createDevicePushDependencies().notificationSource.requestPermission();

    const expectedCall = [ALERT_CHANNEL_ID, { importance: Notifications.AndroidImportance.HIGH }];
    expect(channelCalls).toMatchObject(isAndroid ? [expectedCall] : []);
  });
});

describe('a push in the foreground', () => {
  it('is shown once when the system has resolved its text', async () => {
    const behavior = await receiveInForeground(buildNotification(buildPushPayload(), 'Title'));

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
    expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['en', 'Leave now for the 08:17 to Cais do Sodré, from Alameda.'],
    ['pt-PT', 'Saia já para o comboio das 08:17, sentido Cais do Sodré, na estação Alameda.'],
  ])('is replaced by a local one in %s when it has no text', async (language, expectedBody) => {
    await i18n.changeLanguage(language);
    const payload = buildPushPayload();

    const behavior = await receiveInForeground(buildNotification(payload));

    expect(behavior.shouldShowBanner).toBe(false);
    expect(notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      content: { body: expectedBody, data: payload },
      trigger: { channelId: ALERT_CHANNEL_ID },
    });
  });
});

describe('watchPresses', () => {
  const payload = buildPushPayload();

  function startWatch(launchData?: unknown) {
    const response = launchData ? { notification: buildNotification(launchData) } : null;
    notifications.getLastNotificationResponse.mockReturnValue(response);
    const onPress = jest.fn();
    createDevicePushDependencies().notificationSource.watchPresses(onPress);
    return onPress;
  }

  it('reports the press that launched the app', () => {
    expect(startWatch(payload)).toHaveBeenCalledWith(payload);
  });

  it('clears a reported press, so that a later watch does not repeat it', () => {
    startWatch(payload);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a press while the app is running', () => {
    const onPress = startWatch();

    const [listener] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
    listener({ notification: buildNotification(payload) });

    expect(onPress.mock.calls).toEqual([[payload]]);
  });

  it('ignores a notification whose data is not a push payload', () => {
    expect(startWatch({ stationId: 7 })).not.toHaveBeenCalled();
  });
});
