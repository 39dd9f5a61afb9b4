import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { POLL_INTERVALS_MS } from '@/hooks/feed/useSnapshot';
import { createAlertTestApp } from '../../support/app/alertTestApp';
import { getStoredAlerts } from '../../support/app/storedAlerts';
import { advanceTime, pressControl, typeText } from '../../support/app/testApp';
import { buildArrival, formatTestTime } from '../../support/builders';

const REFUSAL = "This train can't be reached — pick a later one";

describe('Alert setup', () => {
  it('sends the leave time for the chosen buffer', async () => {
    const app = createAlertTestApp();
    await app.openAlertSetup();

    await pressControl('3 minutes', 'radio');
    await pressControl('Set alert');

    expect(app.alertTable.rows).toMatchObject([
      { trainId: '21C', leaveAt: formatTestTime(300), pushToken: app.push.token },
    ]);
    expect(screen.getByText('Alert set')).toBeOnTheScreen();
  });

  it('moves the leave time when a poll delays the train', async () => {
    const app = createAlertTestApp();
    await app.openAlertSetup();

    app.relay.feed.arrivals = [buildArrival({ etaSeconds: 1020 })];
    await advanceTime(POLL_INTERVALS_MS.arrivals + 1000);

    expect(screen.getByText('08:11')).toBeOnTheScreen();
  });

  it('refuses when leaveAt passes while it is open', async () => {
    const app = createAlertTestApp();
    app.relay.feed.arrivals = [buildArrival({ etaSeconds: 483 })];
    await app.openAlertSetup();
    expect(screen.getByRole('button', { name: 'Set alert' })).toBeEnabled();

    await advanceTime(4000);

    expect(screen.getByText(REFUSAL)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Set alert' })).toBeNull();
  });

  it('allows a fourth alert only after one of the three is cancelled', async () => {
    const app = createAlertTestApp();
    for (const offsetSeconds of [3600, 7200, 10_800]) {
      app.addAlert({ trainId: null, leaveAt: formatTestTime(offsetSeconds) });
    }
    await app.openAlertSetup();
    expect(screen.getByRole('button', { name: 'Set alert' })).toBeDisabled();

    await pressControl('Cancel alert for 09:02');

    expect(screen.getByRole('button', { name: 'Set alert' })).toBeEnabled();
  });

  it('shows a refusal from the relay as a sentence for the rider', async () => {
    const app = createAlertTestApp();
    const body = { code: 'INVALID_REQUEST', message: 'stationId must be a known station' };
    app.relay.on('POST /alerts', () => ({ status: 400, body }));
    await app.openAlertSetup();

    await pressControl('Set alert');

    expect(screen.getByText(/^Bora can’t follow this train/)).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const app = createAlertTestApp();
    await app.openAlertSetup();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Set alert' })).toBeDisabled();
  });

  it('cancels the alert of a train that already has one', async () => {
    const app = createAlertTestApp();
    const row = app.addAlert();
    await app.openAlertSetup();

    await pressControl('Cancel alert');

    expect(row.state).toBe('cancelled');
  });
});

describe('Later train', () => {
  it('replaces an unreachable train with an estimate', async () => {
    const app = createAlertTestApp();
    app.relay.feed.arrivals = [buildArrival({ etaSeconds: 300 })];
    await app.openAlertSetup();

    await pressControl('Later train');
    await pressControl('Set alert');

    expect(app.alertTable.rows).toMatchObject([{ trainId: null }]);
    expect(screen.getByText('Leave at about')).toBeOnTheScreen();
  });

  it('takes a time that has passed today as tomorrow', async () => {
    const app = createAlertTestApp();
    await app.openAlertSetup('Later train to Cais do Sodré');

    await pressControl('Choose a time', 'radio');
    await typeText('Train at or after', '07:30');
    await pressControl('Set alert');

    expect(app.alertTable.rows[0].leaveAt).toMatch(/^2027-01-12T07:2/);
  });

  it('offers the first train for a time outside service hours', async () => {
    const app = createAlertTestApp();
    await app.openAlertSetup('Later train to Cais do Sodré');
    await pressControl('Choose a time', 'radio');
    await typeText('Train at or after', '04:00');

    await pressControl('Take the first train');

    expect(screen.getByLabelText(/^Estimate, 06:[34]/)).toBeOnTheScreen();
  });
});

describe('notification permission', () => {
  it('links to system settings instead of setting the alert when denied', async () => {
    const app = createAlertTestApp();
    app.push.promptResult = 'denied';
    await app.openAlertSetup();

    await pressControl('Set alert');
    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
    expect(app.alertTable.rows).toEqual([]);
  });

  it('picks up a permission that was granted in system settings', async () => {
    const app = createAlertTestApp();
    app.push.permission = 'denied';
    await app.openAlertSetup();
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

    await app.setAppState('background');
    app.push.permission = 'granted';
    await app.setAppState('active');

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('creates no alert when leaveAt passes during the prompt', async () => {
    const app = createAlertTestApp();
    app.relay.feed.arrivals = [buildArrival({ etaSeconds: 483 })];
    await app.openAlertSetup();
    app.push.promptResult = new Promise((resolve) => setTimeout(resolve, 4000, 'granted'));

    await pressControl('Set alert');
    await advanceTime(4000);

    expect(screen.getByText(REFUSAL)).toBeOnTheScreen();
    expect(getStoredAlerts()).toEqual([]);
  });
});
