import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { selectAddressOrigin, useOriginStore } from '@/stores/originStore';
import { updateSettings } from '@/stores/settingsStore';
import { TEST_ADDRESS } from '../../fakes/fakeStreets';
import {
  advanceTime,
  createTestApp,
  pressControl,
  typeText,
  type TestApp,
} from '../../support/app/testApp';

const SETTINGS_URL = 'bora://settings';

let app: TestApp;

beforeEach(() => {
  app = createTestApp();
});

describe('Onboarding', () => {
  beforeEach(() => {
    updateSettings({ isOnboarded: false });
    app.location.access = 'undetermined';
  });

  it('opens Stations once location is granted', async () => {
    await app.launch();
    await pressControl('Use my location');
    expect(screen.getByText('Nearby')).toBeVisible();
  });

  it('offers an address when location is denied', async () => {
    app.location.promptResult = 'denied';
    await app.launch();
    await pressControl('Use my location');
    expect(screen.getByText('Bora works without your location')).toBeVisible();
  });

  it('opens Stations once an address is chosen', async () => {
    await app.launch();
    await pressControl('Use an address instead');
    await typeText('Address or place in Lisbon', 'almirante reis');
    await pressControl(/Avenida Almirante Reis 100/);
    expect(screen.getByText('Nearby')).toBeVisible();
  });

  it('can be skipped', async () => {
    await app.launch();
    await pressControl('Skip');
    expect(screen.getByRole('heading', { name: 'Stations' })).toBeVisible();
  });
});

describe('address search', () => {
  async function searchAddress(query: string) {
    await app.launch(SETTINGS_URL);
    await pressControl(/Typed address/, 'radio');
    await typeText('Address or place in Lisbon', query);
  }

  it('keeps the origin when the address is not found', async () => {
    selectAddressOrigin(TEST_ADDRESS);
    await searchAddress('10 Downing Street');
    expect(screen.getByText('Address not found')).toBeVisible();
    expect(useOriginStore.getState().addressOrigin.label).toBe(TEST_ADDRESS.label);
  });

  it('marks an interpolated number as approximate', async () => {
    app.streets.addresses = [{ ...TEST_ADDRESS, precision: 'interpolated' }];
    await searchAddress('almirante');
    expect(screen.getByText('Arroios · Approximate number')).toBeVisible();
  });

  it('shows the download while the streets are missing', async () => {
    app.relay.on('GET /streets', () => new Promise(() => {}));
    await searchAddress('almirante');
    expect(screen.getByText('Downloading Lisbon’s streets')).toBeVisible();
  });

  it('answers the typed text after a failed download is retried', async () => {
    app.relay.isReachable = false;
    await searchAddress('almirante');
    app.relay.isReachable = true;
    await pressControl('Try again');
    expect(screen.getByText(TEST_ADDRESS.label)).toBeVisible();
  });
});

describe('device location', () => {
  it.each([
    [{ access: 'denied' }, 'Bora can’t see your location'],
    [{ access: 'servicesOff' }, 'Location is turned off'],
    [{ initialFix: { accuracyMeters: 3000 } }, 'Your location is too rough for walk times'],
    [{ initialFix: null }, 'Can’t find you right now'],
  ])('explains %j', async (locationState, expectedTitle) => {
    Object.assign(app.location, locationState);
    await app.launch(SETTINGS_URL);
    await advanceTime(15_000);
    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  it('links to system settings when denied', async () => {
    app.location.access = 'denied';
    await app.launch(SETTINGS_URL);
    await pressControl('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('picks up a permission granted in system settings', async () => {
    app.location.access = 'denied';
    await app.launch();
    await app.setAppState('background');
    app.location.access = 'granted';
    await app.setAppState('active');
    expect(screen.getByText('Nearby')).toBeVisible();
  });
});

describe('Settings', () => {
  it('scales a 7 min walk to 9 min at the slow pace', async () => {
    await app.launch(SETTINGS_URL);
    await pressControl(/Walking pace/);
    await pressControl(/^Slow/, 'radio');

    screen.unmount();
    await app.launch('bora://station/AM');

    expect(screen.getByText(/^9 min walk/)).toBeVisible();
  });

  it.each(['© Metropolitano de Lisboa', '© OpenStreetMap contributors', '© Mapbox'])(
    'links the licence of %s',
    async (credit) => {
      await app.launch(SETTINGS_URL);
      await pressControl('Data and licences');
      expect(screen.getByRole('link', { name: new RegExp(credit) })).toBeVisible();
    },
  );

  it('reports a change that full storage could not save', async () => {
    await app.launch(SETTINGS_URL);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
    await pressControl('Dark', 'radio');
    expect(screen.getByText('Couldn’t save on this phone')).toBeVisible();
  });

  it('saves an unsaved change on retry', async () => {
    await app.launch(SETTINGS_URL);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
    await pressControl('Dark', 'radio');
    await pressControl('Try again');
    expect(await AsyncStorage.getItem('bora.settings')).toContain('"theme":"dark"');
  });
});
