import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Linking } from 'react-native';
import { App } from '@/App';
import { useLocationStore } from '@/stores/locationStore';
import { selectAddressOrigin } from '@/stores/originStore';
import { updateSettings } from '@/stores/settingsStore';
import { useTripStore } from '@/stores/tripStore';
import { TEST_ADDRESS } from '../../fakes/fakeStreets';
import { createAlertTestApp } from '../../support/app/alertTestApp';
import { advanceTime, createTestApp, pressControl } from '../../support/app/testApp';
import {
  createTripTestApp,
  getResultCards,
  TRIP_URL,
  waitForPoll,
} from '../../support/app/tripTestApp';

describe('polling', () => {
  it('resumes after Android recreates its activity', async () => {
    const app = createTestApp();
    await app.launch();
    await app.setAppState('background');
    screen.unmount();

    render(<App dependencies={app.dependencies} />);
    await advanceTime();

    expect(app.relay.countRequests('/arrivals')).toBe(2);
  });

  it('does not wait on resume for a request that was in flight', async () => {
    const app = createTestApp();
    app.relay.on('GET /arrivals', () => new Promise(() => {}));
    await app.launch();

    await app.setAppState('background');
    await app.setAppState('active');

    expect(app.relay.countRequests('/arrivals')).toBe(2);
  });

  it('shows no outage for one dropped connection', async () => {
    const app = createTestApp();
    const getReply = jest.fn(async () => ({ body: { updatedAt: new Date(), arrivals: [] } }));
    getReply.mockRejectedValueOnce(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
    app.relay.on('GET /arrivals', getReply);

    await app.launch();

    expect(screen.queryByText('Live times are unavailable')).toBeNull();
  });

  it('stays offline when a reply was already on its way', async () => {
    const app = createTestApp();
    let sendReply;
    app.relay.on('GET /arrivals', () => new Promise((resolve) => (sendReply = resolve)));
    await app.launch();
    await app.setOnline(false);

    sendReply({ body: { updatedAt: new Date(), arrivals: [] } });
    await advanceTime();

    expect(screen.getByText('You’re offline')).toBeVisible();
  });

  it('ends the offline state when NetInfo misses the reconnection', async () => {
    const app = createTestApp();
    await app.launch();
    await app.setOnline(false);

    app.relay.isReachable = true;
    await waitForPoll();

    expect(screen.queryByText('You’re offline')).toBeNull();
  });
});

describe('the location fix', () => {
  async function getLocationAfterThreeMinutes(laterFix: object | null) {
    const app = createTestApp();
    await app.launch('bora://settings');
    app.location.initialFix = laterFix;
    for (let stepIndex = 0; stepIndex < 7; stepIndex++) await advanceTime(30_000);
    return useLocationStore.getState();
  }

  it('stays current for a rider at rest', async () => {
    expect((await getLocationAfterThreeMinutes({})).status).toBe('ready');
  });

  it('becomes the last known position underground', async () => {
    expect(await getLocationAfterThreeMinutes(null)).toMatchObject({
      status: 'unavailable',
      deviceOrigin: { mode: 'gps' },
    });
  });

  it('is read again when a route is replanned', async () => {
    const app = createTripTestApp();
    await app.launch(TRIP_URL);
    fireEvent.press(getResultCards()[0]);
    app.relay.feed.lineStates.C = 'closed';
    await waitForPoll();

    await pressControl('Find another route');

    expect(useTripStore.getState().from).toBe('origin');
  });
});

describe('a deep link', () => {
  it('replaces an open sheet', async () => {
    await createAlertTestApp().openAlertSetup();
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;

    act(() => handleUrl({ url: 'bora://station/RO' }));
    await advanceTime();

    expect(screen.queryByText('Leave-now alert', { includeHiddenElements: true })).toBeNull();
  });

  it('opens once onboarding is complete', async () => {
    const app = createTestApp();
    updateSettings({ isOnboarded: false });
    await app.launch('bora://station/RO');

    await pressControl('Skip');

    expect(screen.getByRole('heading', { name: 'Rossio' })).toBeVisible();
  });
});

it('keeps Alert setup open while the alert is being sent', async () => {
  const app = createAlertTestApp();
  app.relay.on('POST /alerts', () => new Promise(() => {}));
  await app.openAlertSetup();

  await pressControl('Set alert');

  expect(screen.getByLabelText('Close')).toBeDisabled();
});

it('applies the chosen theme to native dialogs', async () => {
  const app = createTestApp();
  app.dependencies.nativeState = { applyTheme: jest.fn() };
  await app.launch('bora://settings');

  await pressControl('Dark', 'radio');

  expect(app.dependencies.nativeState.applyTheme).toHaveBeenLastCalledWith('dark');
});

describe('Delete all', () => {
  async function deleteAll(app) {
    await app.launch('bora://settings');
    await pressControl('Delete all local data');
    await pressControl('Delete all');
  }

  it('clears what the system keeps for the app', async () => {
    const app = createTestApp();
    app.dependencies.nativeState = { applyTheme: jest.fn(), clearData: jest.fn() };
    await deleteAll(app);
    expect(app.dependencies.nativeState.clearData).toHaveBeenCalledTimes(1);
  });

  it('does not start locating a rider who chose an address', async () => {
    const app = createTestApp();
    selectAddressOrigin(TEST_ADDRESS);
    await deleteAll(app);
    expect(app.location.getWatchCount()).toBe(0);
  });
});
