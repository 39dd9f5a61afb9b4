import { planTrip } from '@bora/core';
import { act, screen } from '@testing-library/react-native';
import { ALERT_SYNC_INTERVAL_MS } from '@/hooks/alerts/useAlertSync';
import { REQUEST_TIMEOUT_MS } from '@/services/relay/relayClient';
import { storeRoute } from '@/stores/routesStore';
import { TEST_ADDRESS } from '../../fakes/fakeStreets';
import { buildPushPayload } from '../../support/alertBuilders';
import { createAlertTestApp } from '../../support/app/alertTestApp';
import { getStoredAlerts } from '../../support/app/storedAlerts';
import { advanceTime, pressControl } from '../../support/app/testApp';
import { buildArrival, formatTestTime } from '../../support/builders';
import { buildTripQuery } from '../../support/tripBuilders';

describe('the alert card', () => {
  it('counts down to the leave time', async () => {
    const app = createAlertTestApp();
    app.addAlert();
    await app.launch();

    await advanceTime(5000);

    expect(screen.getByText('6:55')).toBeOnTheScreen();
  });

  it('cancels the alert', async () => {
    const app = createAlertTestApp();
    const row = app.addAlert();
    await app.launch();

    await pressControl('Cancel alert for 08:09');

    expect(row.state).toBe('cancelled');
    expect(getStoredAlerts()).toEqual([]);
  });

  it('offers the next train once the alert has fired', async () => {
    const app = createAlertTestApp();
    app.relay.feed.arrivals.unshift(buildArrival({ trainId: '20C', etaSeconds: 470 }));
    app.addAlert({ trainId: '20C', state: 'fired', leaveAt: formatTestTime(-10) });
    await app.launch();

    await pressControl('Next train');

    expect(screen.getByLabelText('Train, 08:17')).toBeOnTheScreen();
  });

  it('warns when notifications were turned off after the alert was set', async () => {
    const app = createAlertTestApp();
    app.addAlert();
    await app.launch();
    expect(screen.queryByText('Notifications are off')).toBeNull();

    await app.setAppState('background');
    app.push.permission = 'denied';
    await app.setAppState('active');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

describe('reconciliation', () => {
  it('shows an update from the relay while the list is open', async () => {
    const app = createAlertTestApp();
    const row = app.addAlert();
    await app.launch('bora://settings');

    Object.assign(row, { state: 'updated', leaveAt: formatTestTime(480) });
    await advanceTime(ALERT_SYNC_INTERVAL_MS);

    expect(screen.getByText('Leave at 08:10')).toBeOnTheScreen();
    expect(screen.getByText('Updated')).toBeOnTheScreen();
  });

  it.each([
    ['missed', 'Missed'],
    ['failed', 'Failed'],
  ] as const)('shows on return that an alert %s, with a remedy', async (state, expectedLabel) => {
    const app = createAlertTestApp();
    const row = app.addAlert();
    await app.launch('bora://settings');

    await app.setAppState('background');
    row.state = state;
    await app.setAppState('active');

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set a new alert' })).toBeOnTheScreen();
  });

  it('sends no request in the background', async () => {
    const app = createAlertTestApp();
    const { id } = app.addAlert();
    await app.launch();

    await app.setAppState('background');
    await advanceTime(3 * ALERT_SYNC_INTERVAL_MS);

    expect(app.relay.countRequests(`/alerts/${id}`)).toBe(1);
  });

  it('shows an offline cancellation as pending until the connection returns', async () => {
    const app = createAlertTestApp();
    app.addAlert();
    await app.launch('bora://settings');
    await app.setOnline(false);
    await pressControl('Cancel alert for 08:09');
    expect(screen.getByText('Cancelling')).toBeOnTheScreen();

    await app.setOnline(true);

    expect(screen.getByText('No alerts')).toBeOnTheScreen();
  });

  it('sends an offline cancellation after a restart', async () => {
    const app = createAlertTestApp();
    const row = app.addAlert();
    await app.launch();
    await app.setOnline(false);
    await pressControl('Cancel alert for 08:09');

    screen.unmount();
    app.relay.isReachable = true;
    await app.launch();

    expect(row.state).toBe('cancelled');
  });

  it('rolls back an alert whose POST timed out after the relay stored it', async () => {
    const app = createAlertTestApp();
    app.relay.on('POST /alerts', (request) => {
      app.alertTable.insertRow(request);
      return new Promise(() => {});
    });
    await app.openAlertSetup();

    await pressControl('Set alert');
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText('The alert wasn’t set')).toBeOnTheScreen();
    expect(getStoredAlerts()).toEqual([]);
    expect(app.alertTable.rows).toMatchObject([{ state: 'cancelled' }]);
  });
});

describe('a pressed notification', () => {
  const payload = buildPushPayload({ stationId: 'RO' });

  it('opens its station from a cold start', async () => {
    const app = createAlertTestApp();
    app.push.pressNotification(payload);

    await app.launch();

    expect(screen.getByRole('heading', { name: 'Rossio' })).toBeOnTheScreen();
  });

  it('opens the stored route of its alert, even offline', async () => {
    const app = createAlertTestApp();
    const [route] = planTrip(buildTripQuery('AM', 'RO'));
    const routeId = storeRoute({ route, from: TEST_ADDRESS, to: TEST_ADDRESS });
    const { id: alertId } = app.addAlert({ routeId });
    app.relay.isReachable = false;
    app.push.pressNotification({ ...payload, alertId });

    await app.launch();

    expect(screen.getByRole('button', { name: 'Alert set for 08:09' })).toBeOnTheScreen();
  });

  it('replaces an open sheet with its station', async () => {
    const app = createAlertTestApp();
    await app.openAlertSetup();

    act(() => app.push.pressNotification(payload));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Rossio' })).toBeOnTheScreen();
    expect(screen.queryByText('Set alert', { includeHiddenElements: true })).toBeNull();
  });
});
