import { fireEvent, screen } from '@testing-library/react-native';
import { applyRelayAlert } from '@/stores/alertsStore';
import { addFakeAlertRoutes } from '../../fakes/fakeAlertRoutes';
import { buildPushPayload } from '../../support/alertBuilders';
import { advanceTime, pressControl, type TestApp } from '../../support/app/testApp';
import {
  createTripTestApp,
  getResultCards,
  TRIP_URL,
  waitForPoll,
} from '../../support/app/tripTestApp';
import { buildTrainArrivals } from '../../support/tripBuilders';

let app: TestApp;
beforeEach(() => {
  app = createTripTestApp();
  addFakeAlertRoutes(app.relay);
});

async function openRoute() {
  await app.launch(TRIP_URL);
  fireEvent.press(getResultCards()[0]);
  await advanceTime();
}

/** Returns the body of the request that the relay received. */
async function setRouteAlert() {
  await openRoute();
  await pressControl('Alert me when to leave');
  await pressControl('Set alert');
  return app.relay.requests.find(({ method }) => method === 'POST')!.body;
}

async function resumeAfterFirstTrain() {
  await app.setAppState('background');
  jest.setSystemTime(Date.now() + 660_000);
  await app.setAppState('active');
}

describe('Route detail', () => {
  it('lists each step with its clock time', async () => {
    await openRoute();
    const stepLabels = screen
      .getAllByLabelText(/, at \d\d:\d\d$/)
      .map(({ props }) => props['aria-label']);
    expect(stepLabels).toEqual([
      'My location, at 08:04',
      'Alameda, at 08:12',
      'Cais do Sodré, at 08:21',
    ]);
  });

  it('counts down to leaving', async () => {
    await openRoute();
    await advanceTime(5000);
    expect(screen.getByText('Leave in 1:55')).toBeOnTheScreen();
  });

  it('expands the stops of a ride', async () => {
    await openRoute();
    await pressControl(/7 stops/);
    expect(screen.getByText('Martim Moniz')).toBeOnTheScreen();
  });

  it('follows a delay of the first train', async () => {
    await openRoute();
    app.relay.feed.arrivals = buildTrainArrivals({ etaSeconds: 780 });
    await waitForPoll();
    expect(screen.getByLabelText('Alameda, at 08:15')).toBeOnTheScreen();
  });

  it('offers another route when its line closes', async () => {
    await openRoute();
    app.relay.feed.lineStates = { C: 'closed' };
    await waitForPoll();
    expect(screen.getByRole('button', { name: 'Find another route' })).toBeOnTheScreen();
  });

  it('moves to the next train on request once the first has left', async () => {
    await openRoute();
    await resumeAfterFirstTrain();
    expect(screen.getByText('This route’s first train has left')).toBeOnTheScreen();
    await pressControl('Next train');
    expect(screen.getByLabelText(/^Alameda, at 08:2/)).toBeOnTheScreen();
  });

  it("sets an alert for the route's first train", async () => {
    expect(await setRouteAlert()).toMatchObject({
      stationId: 'AM',
      trainId: '21C',
      leaveAt: '2027-01-11T08:04:00.000Z',
    });
  });

  it('reopens from its notification after a restart with no connection', async () => {
    const { id } = await setRouteAlert();
    screen.unmount();
    app.relay.isReachable = false;
    app.push.pressNotification(buildPushPayload({ alertId: id }));
    await app.launch();
    expect(screen.getByLabelText('Cais do Sodré, at 08:21')).toBeOnTheScreen();
  });
});

describe('a route with an alert', () => {
  async function restartWithAlert(url: string | null) {
    await setRouteAlert();
    screen.unmount();
    await app.launch(url);
  }

  it('is marked among the results', async () => {
    await restartWithAlert(TRIP_URL);
    expect(getResultCards()[0]).toHaveTextContent(/Alert\sset/);
  });

  it('names its destination on the alert card', async () => {
    await restartWithAlert(null);
    expect(screen.getByText('Trip to Cais do Sodré')).toBeOnTheScreen();
  });

  it('offers no second alert once the first has fired', async () => {
    const request = await setRouteAlert();
    screen.unmount();
    applyRelayAlert({ ...request, state: 'fired' });
    app.push.pressNotification(buildPushPayload({ alertId: request.id }));

    await app.launch();

    expect(screen.getByText('Alert sent')).toBeOnTheScreen();
  });
});
