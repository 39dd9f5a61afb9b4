import { calculateDistanceMeters } from '@bora/core';
import { act, screen } from '@testing-library/react-native';
import { mapColors } from '@/constants/mapColors';
import { selectAddressOrigin } from '@/stores/originStore';
import { TEST_POSITION } from '../../fakes/fakeLocationSource';
import { TEST_ADDRESS } from '../../fakes/fakeStreets';
import { releaseFrameCallbacks } from '../../support/app/frameCallbacks';
import { advanceTime, createTestApp, pressControl, type TestApp } from '../../support/app/testApp';
import { buildTrainPosition, formatTestTime } from '../../support/builders';

let app: TestApp;

beforeEach(() => {
  app = createTestApp();
  app.relay.feed.positions = [buildTrainPosition({ etaSeconds: 48 })];
});

function getTrainCoordinates() {
  const [lon, lat] = app.map.getFeatures('trains')[0].geometry.coordinates;
  return { lat, lon };
}

afterEach(releaseFrameCallbacks);

describe('Map tab', () => {
  it('counts down to the next station of the selected train', async () => {
    await app.launch('bora://map');
    act(() => app.map.getProps().onPress({ kind: 'train', trainId: '21C' }));

    await advanceTime(2000);

    expect(screen.getByText('0:46')).toBeOnTheScreen();
  });

  it('deselects the train on a press elsewhere', async () => {
    await app.launch('bora://map');
    act(() => app.map.getProps().onPress({ kind: 'train', trainId: '21C' }));

    act(() => app.map.getProps().onPress(null));

    expect(screen.queryByText('To Cais do Sodré')).toBeNull();
  });

  it('shows no trains while offline', async () => {
    await app.launch('bora://map');

    await app.setOnline(false);
    await advanceTime(1000);

    expect(app.map.getFeatures('trains').filter((train) => train.properties.opacity > 0)).toEqual(
      [],
    );
  });

  it('requests no frames while another screen covers it', async () => {
    await app.launch('bora://map');
    await pressControl('List the trains');
    await advanceTime(1000);
    const requestFrame = jest.spyOn(globalThis, 'requestAnimationFrame');

    await advanceTime(1000);

    expect(requestFrame).not.toHaveBeenCalled();
    requestFrame.mockRestore();
  });

  it('stops the compass in the background', async () => {
    await app.launch('bora://map');

    await app.setAppState('background');

    expect(app.location.getWatchCount()).toBe(0);
  });

  it('moves a marker at train speed after a resume', async () => {
    await app.launch('bora://map');
    await app.setAppState('background');
    await advanceTime(120_000);
    app.relay.feed.positions = [
      buildTrainPosition({
        fromStationId: 'AR',
        toStationId: 'AN',
        observedAt: formatTestTime(120),
      }),
    ];
    await app.setAppState('active');
    await advanceTime(100);
    await advanceTime(100);
    const startCoordinates = getTrainCoordinates();

    await advanceTime(1000);

    const metersPerSecond = calculateDistanceMeters(startCoordinates, getTrainCoordinates());
    expect(metersPerSecond).toBeGreaterThan(5);
    expect(metersPerSecond).toBeLessThan(15);
  });

  it('greys a closed line', async () => {
    app.relay.feed.lineStates = { D: 'closed' };

    await app.launch('bora://map');

    expect(app.map.getFeatures('lines').map((line) => line.properties)).toContainEqual({
      lineId: 'D',
      state: 'closed',
      color: mapColors.light.closedLine,
    });
  });

  it('names a disrupted line', async () => {
    app.relay.feed.lineStates = { D: 'disrupted' };

    await app.launch('bora://map');

    expect(screen.getByRole('button', { name: 'Red line delays' })).toBeOnTheScreen();
  });

  it('gives the time of the first train at night', async () => {
    app.relay.feed.positions = [];
    app.relay.clockOffsetMs = -5 * 3_600_000;

    await app.launch('bora://map');

    expect(screen.getByText('Closed · First train at 06:30')).toBeOnTheScreen();
  });

  it('marks a typed address with a pin in place of the dot', async () => {
    selectAddressOrigin(TEST_ADDRESS);

    await app.launch('bora://map');

    expect(app.map.getFeatures('pins')).toHaveLength(1);
    expect(app.map.getFeatures('rider')).toHaveLength(0);
  });

  it('centres on the rider once the locate button has obtained permission', async () => {
    app.location.access = 'undetermined';
    await app.launch('bora://map');

    await pressControl('Show my location');

    const [, south, , north] = app.map.moveCamera.mock.lastCall[0].bounds;
    expect((south + north) / 2).toBeCloseTo(TEST_POSITION.lat, 5);
  });

  it('offers an address when the locate button has no permission', async () => {
    app.location.access = 'denied';
    await app.launch('bora://map');

    await pressControl('Show my location');

    expect(screen.getByRole('button', { name: 'Use an address' })).toBeOnTheScreen();
  });

  it('lists the trains with spoken times', async () => {
    await app.launch('bora://map');

    await pressControl('List the trains');

    const name = 'To Cais do Sodré, Green line, Next: Alameda, less than a minute';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('Station detail', () => {
  it('shows the approaching train on the strip', async () => {
    await app.launch('bora://station/AM');

    expect(
      screen.getAllByTestId('approach-train-21C', { includeHiddenElements: true }),
    ).toHaveLength(1);
  });

  it('opens the walk on a map', async () => {
    await app.launch('bora://station/AM');

    await pressControl(/7 minutes on foot/);
    await advanceTime(100);

    const [walk] = app.map.getFeatures('walks');
    expect(walk.geometry.coordinates[0]).toEqual([TEST_POSITION.lon, TEST_POSITION.lat]);
  });
});
