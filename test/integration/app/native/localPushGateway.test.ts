import * as Notifications from 'expo-notifications';
import { cancelAlert, saveAlert, useAlertsStore } from '@/stores/alertsStore';
import { createLocalPushGateway } from '../../../../dev/app/push/localPushGateway';
import { mirrorAlerts } from '../../../../dev/app/push/mirrorAlerts';
import { buildStoredAlert } from '../../../support/app/storedAlerts';
import { formatTestTime, NOW_MS } from '../../../support/builders';

jest.mock('expo-notifications', () => jest.requireActual('../../../fakes/fakeExpoNotifications'));

const alert = buildStoredAlert();
let stopMirror: () => void;

async function listScheduledRequests() {
  await jest.advanceTimersByTimeAsync(0);
  return jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.flat();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
  useAlertsStore.resetState();
  stopMirror = mirrorAlerts(createLocalPushGateway());
});

afterEach(() => stopMirror());

describe('the development PushGateway', () => {
  it('schedules a local notification at leaveAt', async () => {
    saveAlert(alert);

    expect(await listScheduledRequests()).toMatchObject([{ trigger: { seconds: 420 } }]);
  });

  it('moves the notification under the same identifier', async () => {
    saveAlert(alert);
    await listScheduledRequests();

    saveAlert({ ...alert, state: 'updated', leaveAt: formatTestTime(480) });

    expect(await listScheduledRequests()).toMatchObject([
      { identifier: alert.id },
      { identifier: alert.id, trigger: { seconds: 480 } },
    ]);
  });

  it('cancels the notification with the alert', () => {
    saveAlert(alert);

    cancelAlert(alert.id);

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(alert.id);
  });

  it('does not repeat the notification of a past alert after a restart', async () => {
    saveAlert({ ...alert, leaveAt: formatTestTime(-10) });

    expect(await listScheduledRequests()).toEqual([]);
  });
});
