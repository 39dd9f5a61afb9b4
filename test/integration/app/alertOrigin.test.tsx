import { screen } from '@testing-library/react-native';
import { selectAddressOrigin } from '@/stores/originStore';
import { usePlacesStore } from '@/stores/placesStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { TEST_ADDRESS } from '../../fakes/fakeStreets';
import { createAlertTestApp } from '../../support/app/alertTestApp';
import { pressControl, typeText } from '../../support/app/testApp';

const HOME = { label: 'Rua Morais Soares 40', lat: 38.7329, lon: -9.1283 };

describe('Walking from', () => {
  it('measures the walk from Home', async () => {
    const app = createAlertTestApp();
    usePlacesStore.setState({ home: HOME });
    await app.openAlertSetup();
    app.streets.walkSeconds.AM = 600;

    await pressControl('Walking from, My location');
    await pressControl(/^Home/, 'radio');
    await pressControl('Set alert');

    expect(app.alertTable.rows).toMatchObject([{ walkSeconds: 600 }]);
  });

  it('lets a rider with no origin search for one', async () => {
    const app = createAlertTestApp();
    app.location.access = 'denied';
    await app.openAlertSetup();

    await pressControl('Choose a starting point');
    await typeText('Search for an address or place', 'almirante');
    await pressControl(new RegExp(`^${TEST_ADDRESS.label}`));

    expect(screen.getByRole('button', { name: 'Set alert' })).toBeEnabled();
  });

  it('takes the device location without changing the origin mode', async () => {
    const app = createAlertTestApp();
    selectAddressOrigin(HOME);
    await app.openAlertSetup();

    await pressControl(`Walking from, ${HOME.label}`);
    await pressControl('My location', 'radio');

    expect(screen.getByLabelText('Walking from, My location')).toBeOnTheScreen();
    expect(useSettingsStore.getState().originMode).toBe('address');
    expect(app.location.getWatchCount()).toBe(0);
  });

  it('asks for another starting point when the rider is far from Lisbon', async () => {
    const app = createAlertTestApp();
    app.location.initialFix = { lat: 41.15, lon: -8.61 };

    await app.openAlertSetup();

    expect(screen.getByText('That’s too far to walk')).toBeOnTheScreen();
  });
});
