import { screen, within } from '@testing-library/react-native';
import { themes } from '@/constants/theme';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { TEST_ADDRESS } from '../fakes/fakeStreets';
import { calculateOpacity, layOutSheet } from '../support/app/sheet';
import { getStoredAlerts } from '../support/app/storedAlerts';
import { pressControl, typeText } from '../support/app/testApp';
import { buildArrival, formatTestTime, NOW_MS } from '../support/builders';
import { setUpAcceptanceStack } from './support/acceptanceStack';

const ALAMEDA_URL = 'bora://station/AM';
const NO_FAVORITES = 'Add a favourite by tapping the star on a station';

const stack = setUpAcceptanceStack();

function openAlamedaWithTrain(etaSeconds: number) {
  return stack.launchApp(ALAMEDA_URL, ['setArrivals', [buildArrival({ etaSeconds })]]);
}

async function openTab(name: string) {
  await stack.app.openTab(name);
  await stack.waitForReplies();
}

async function setAlert() {
  await pressControl(/^Leave-now alert/);
  await pressControl('Set alert');
  await stack.waitForReplies();
  return getStoredAlerts()[0];
}

async function chooseTestAddress() {
  await typeText('Address or place in Lisbon', 'Almirante Reis 100');
  await pressControl(new RegExp(`^${TEST_ADDRESS.label}`));
}

describe('acceptance check', () => {
  it('1. Empty first launch', async () => {
    updateSettings({ isOnboarded: false });
    stack.app.location.access = 'denied';
    await stack.launchApp(null);

    await pressControl('Skip');

    expect(screen.getByText(NO_FAVORITES)).toBeVisible();
    expect(screen.queryByText('Nearby')).toBeNull();
    expect(screen.getByRole('button', { name: 'Enter an address' })).toBeVisible();
  });

  it('2. Typed address', async () => {
    stack.app.location.access = 'denied';
    await stack.launchApp('bora://settings');

    await pressControl(/Typed address/, 'radio');
    await chooseTestAddress();
    await openTab('Stations');

    expect(within(screen.getByRole('button', { name: 'Anjos' })).getByText('5 min')).toBeVisible();
  });

  it('3. Live countdown', async () => {
    await openAlamedaWithTrain(125);

    await stack.advanceSeconds(5);

    expect(screen.getByText('2:00')).toBeVisible();
    expect(stack.app.relay.countRequests('/arrivals')).toBe(1);
  });

  it('4. Terminal filter', async () => {
    await stack.launchApp('bora://station/CS');

    expect(screen.getAllByRole('button', { name: /^Later train to/ })).toHaveLength(1);
    expect(screen.getByRole('heading', { name: /Telheiras/ })).toBeVisible();
  });

  it('5. Leave time calculation', async () => {
    stack.app.streets.walkSeconds.AM = 420;
    await openAlamedaWithTrain(900);

    const { id } = await setAlert();

    expect((await stack.fetchRelayAlert(id)).body).toMatchObject({
      bufferSeconds: 60,
      leaveAt: formatTestTime(420),
      state: 'scheduled',
    });
  });

  it('6. Unreachable train', async () => {
    stack.app.streets.walkSeconds.AM = 600;
    await openAlamedaWithTrain(300);

    await pressControl(/^Leave-now alert/);
    await layOutSheet();

    const refusal = screen.getByText("This train can't be reached — pick a later one");
    expect(calculateOpacity(refusal)).toBe(1);
    expect(screen.queryByRole('button', { name: 'Set alert' })).toBeNull();
    expect(stack.app.relay.countRequests('/alerts')).toBe(0);
  });

  it('7. Alert with app closed', async () => {
    await openAlamedaWithTrain(900);
    const { id } = await setAlert();

    screen.unmount();
    await stack.advanceSeconds(420);
    await stack.sendCommand('waitForAlertState', id, 'fired');

    expect(await stack.sendCommand('listPushes')).toMatchObject([
      {
        token: stack.app.push.token,
        deliveredAtMs: NOW_MS + 420_000,
        payload: { kind: 'leave_now' },
      },
    ]);
  });

  it('8. Alert update', async () => {
    await openAlamedaWithTrain(900);
    const { id, trainId } = await setAlert();
    await layOutSheet();

    await stack.sendCommand('changeOperator', 'delayTrain', trainId, 60);
    await stack.sendCommand('waitForAlertState', id, 'updated');
    await stack.advanceSeconds(15);

    expect(getStoredAlerts()).toMatchObject([{ leaveAt: formatTestTime(480), state: 'updated' }]);
    expect(calculateOpacity(screen.getByText('08:10'))).toBe(1);
  });

  it('9. Offline', async () => {
    await openAlamedaWithTrain(900);

    await stack.app.setOnline(false);

    expect(screen.getByText('Last updated 08:02')).toBeVisible();
    expect(screen.getByText('at 08:17')).toHaveStyle({ color: themes.light.colors.secondaryText });
    expect(screen.queryByText('15:00')).toBeNull();
    await pressControl(/^Leave-now alert/);
    expect(screen.getByRole('button', { name: 'Set alert' })).toBeDisabled();
  });

  it('10. Line status', async () => {
    const noticeText = 'Circulação com atrasos.';
    await stack.launchApp(null, ['setLineState', 'D', 'disrupted', noticeText]);

    await openTab('Status');

    expect(screen.root).toHaveTextContent(/Red line\W*Disrupted/);
    expect(screen.getByText(noticeText)).toBeVisible();
  });

  it('11. Dark mode', async () => {
    await stack.launchApp('bora://map');

    await stack.app.setSystemColorScheme('dark');

    expect(stack.app.map.getLandColor()).toBe('#18262E');
    for (const name of ['Stations', 'Status', 'Settings']) {
      await openTab(name);
      expect(screen.getByRole('heading', { name })).toHaveStyle({ color: themes.dark.colors.text });
    }
    await openTab('Trip');
    expect(screen.getByText('My location')).toHaveStyle({ color: themes.dark.colors.text });
  });

  it('12. Delete all', async () => {
    await openAlamedaWithTrain(900);
    await pressControl('Add to favourites');
    const { id } = await setAlert();
    const { installId } = useSettingsStore.getState();
    screen.unmount();
    await stack.launchApp('bora://settings');

    await pressControl('Delete all local data');
    await pressControl('Delete all');
    await stack.waitForReplies();

    screen.unmount();
    await stack.launchApp('bora://settings');
    expect(screen.getByText('No alerts')).toBeVisible();
    await openTab('Stations');
    expect(screen.getByText(NO_FAVORITES)).toBeVisible();
    expect((await stack.fetchRelayAlert(id)).status).toBe(404);
    expect(useSettingsStore.getState().installId).not.toBe(installId);
  });
});

it('sends no coordinate or address during onboarding, address search and alert setup', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  updateSettings({ isOnboarded: false });
  await stack.launchApp(null, ['setArrivals', [buildArrival({ etaSeconds: 900 })]]);

  await pressControl('Use an address instead');
  await chooseTestAddress();
  await stack.waitForReplies();
  await pressControl(/^Alameda/);
  await setAlert();

  const { relay } = stack.app;
  expect(relay.countRequests('/alerts')).toBe(1);
  expect(JSON.stringify(relay.requests)).not.toMatch(/almirante|38\.7|-9\.1|"(lat|lon)"/i);
  expect(fetchSpy).not.toHaveBeenCalled();
});
