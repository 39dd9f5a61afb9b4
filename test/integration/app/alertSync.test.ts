import { DAY_MS } from '@bora/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { createRelayClient, REQUEST_TIMEOUT_MS } from '@/services/relay/relayClient';
import {
  cancelAlert,
  deleteAllAlerts,
  removeExpiredAlerts,
  saveAlert,
  useAlertsStore,
} from '@/stores/alertsStore';
import { submitAlert } from '@/stores/alertSubmission';
import { syncAlerts } from '@/stores/alertSync';
import { useSettingsStore } from '@/stores/settingsStore';
import { addFakeAlertRoutes } from '../../fakes/fakeAlertRoutes';
import { createFakePush } from '../../fakes/fakePush';
import { createFakeRelay } from '../../fakes/fakeRelay';
import { buildStoredAlert, getStoredAlerts } from '../../support/app/storedAlerts';
import { formatTestTime, NOW_MS } from '../../support/builders';

function setUpPhone() {
  jest.useFakeTimers({ now: NOW_MS });
  useAlertsStore.resetState();
  const relay = createFakeRelay();
  const table = addFakeAlertRoutes(relay);
  const push = createFakePush();
  axios.defaults.adapter = relay.adapter;
  const relayClient = createRelayClient('http://localhost');
  const submitDraft = () => submitAlert({ ...push.dependencies, relayClient }, buildStoredAlert());

  /** Starts a POST that gets no reply. `storeRequest` makes the relay store it. */
  async function startUnansweredPost() {
    relay.on('POST /alerts', () => new Promise(() => {}));
    void submitDraft();
    await jest.advanceTimersByTimeAsync(0);
    return { storeRequest: () => table.insertRow(relay.requests[0]) };
  }

  const runSync = () => syncAlerts(relayClient);
  return { relay, table, push, submitDraft, startUnansweredPost, runSync };
}

async function restartStore() {
  const storedValue = await AsyncStorage.getItem('bora.alerts');
  useAlertsStore.resetState();
  await AsyncStorage.setItem('bora.alerts', storedValue!);
  await useAlertsStore.persist.rehydrate();
}

describe('submitAlert', () => {
  it.each([
    [422, 'TRAIN_UNREACHABLE', 'unreachable'],
    [409, 'ALERT_LIMIT_REACHED', 'limitReached'],
    [429, 'RATE_LIMITED', 'rateLimited'],
    [422, 'PUSH_PLATFORM_UNSUPPORTED', 'pushUnsupported'],
    [400, 'INVALID_REQUEST', 'refused'],
    [503, 'UNAVAILABLE', 'relayUnavailable'],
  ])('stores nothing and reports %i %s as %s', async (status, code, failure) => {
    const { relay, submitDraft } = setUpPhone();
    relay.on('POST /alerts', () => ({ status, body: { code, message: 'Technical detail' } }));

    expect(await submitDraft()).toEqual({ status: 'failed', failure });
    expect(getStoredAlerts()).toEqual([]);
  });

  it('rolls back an alert whose installId was deleted while it was in flight', async () => {
    const { relay, table, submitDraft, runSync } = setUpPhone();
    relay.on('POST /alerts', (request) => {
      useSettingsStore.resetState();
      return table.insertRow(request);
    });

    await submitDraft();
    await runSync();

    expect(table.rows).toMatchObject([{ state: 'cancelled' }]);
  });

  it('reports a failed push registration', async () => {
    const { push, submitDraft } = setUpPhone();
    push.canRegister = false;

    expect(await submitDraft()).toEqual({ status: 'failed', failure: 'pushUnavailable' });
  });
});

describe('a POST with no reply', () => {
  it('is not cancelled while it is in flight', async () => {
    const { table, startUnansweredPost, runSync } = setUpPhone();
    (await startUnansweredPost()).storeRequest();

    await runSync();

    expect(table.rows).toMatchObject([{ state: 'scheduled' }]);
  });

  it('is cancelled even if the first cancellation overtakes it', async () => {
    const { table, startUnansweredPost, runSync } = setUpPhone();
    const { storeRequest } = await startUnansweredPost();
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
    await runSync();

    storeRequest();
    await runSync();

    expect(table.rows).toMatchObject([{ state: 'cancelled' }]);
  });

  it('is cancelled after the app was killed in flight', async () => {
    const { table, startUnansweredPost, runSync } = setUpPhone();
    (await startUnansweredPost()).storeRequest();

    await restartStore();
    await runSync();

    expect(table.rows).toMatchObject([{ state: 'cancelled' }]);
  });

  it('is dropped when the relay still has no such alert 10 min later', async () => {
    const { startUnansweredPost, runSync } = setUpPhone();
    await startUnansweredPost();
    await jest.advanceTimersByTimeAsync(600_000);

    await runSync();

    expect(useAlertsStore.getState().unconfirmedRequests).toEqual([]);
  });
});

describe('syncAlerts', () => {
  it('keeps walkSeconds, which the relay clears when an alert ends', async () => {
    const { table, submitDraft, runSync } = setUpPhone();
    await submitDraft();
    Object.assign(table.rows[0], { state: 'fired', walkSeconds: null });

    await runSync();

    expect(getStoredAlerts()).toMatchObject([{ state: 'fired', walkSeconds: 420 }]);
  });

  it('marks an alert that the relay has lost as failed', async () => {
    const { runSync } = setUpPhone();
    saveAlert(buildStoredAlert());

    await runSync();

    expect(getStoredAlerts()).toMatchObject([{ state: 'failed' }]);
  });

  it('removes an alert that the relay deleted 24 h after leaveAt', async () => {
    const { runSync } = setUpPhone();
    saveAlert(buildStoredAlert({ leaveAt: formatTestTime(-25 * 3600) }));

    await runSync();

    expect(getStoredAlerts()).toEqual([]);
  });

  it('keeps a cancellation that is queued during a read', async () => {
    const { table, submitDraft, runSync } = setUpPhone();
    await submitDraft();
    table.rows[0].state = 'updated';

    const sync = runSync();
    cancelAlert(table.rows[0].id);
    await sync;

    expect(getStoredAlerts()).toMatchObject([{ isCancelPending: true }]);
  });

  it('retries a deletion that failed before a restart', async () => {
    const { relay, table, submitDraft, runSync } = setUpPhone();
    await submitDraft();
    relay.isReachable = false;
    deleteAllAlerts(useSettingsStore.getState().installId);
    await runSync();

    await restartStore();
    relay.isReachable = true;
    await runSync();

    expect(table.rows).toEqual([]);
  });

  it('does not take the page of a captive portal as a confirmed deletion', async () => {
    const { relay, runSync } = setUpPhone();
    const { installId } = useSettingsStore.getState();
    relay.on('DELETE /alerts', () => ({ body: '<html>Sign in</html>' }));
    deleteAllAlerts(installId);

    await runSync();

    expect(useAlertsStore.getState().deletedInstallIds).toEqual([installId]);
  });
});

describe('stored alerts', () => {
  it('expire 24 h after leaveAt once they have ended', () => {
    setUpPhone();
    const recentAlert = buildStoredAlert({ state: 'missed', leaveAt: formatTestTime(-23 * 3600) });
    saveAlert(recentAlert);
    saveAlert(buildStoredAlert({ state: 'missed', leaveAt: formatTestTime(-25 * 3600) }));

    removeExpiredAlerts(NOW_MS);

    expect(getStoredAlerts()).toEqual([recentAlert]);
  });

  it('survive a device clock that is days ahead while they are active', () => {
    setUpPhone();
    saveAlert(buildStoredAlert());

    removeExpiredAlerts(NOW_MS + 3 * DAY_MS);

    expect(getStoredAlerts()).toHaveLength(1);
  });

  it('load without an alert whose direction the network no longer has', async () => {
    setUpPhone();
    const knownAlert = buildStoredAlert();
    saveAlert(knownAlert);
    saveAlert(buildStoredAlert({ directionId: 'Z-ZZ' }));

    await restartStore();

    expect(getStoredAlerts()).toEqual([knownAlert]);
  });
});
