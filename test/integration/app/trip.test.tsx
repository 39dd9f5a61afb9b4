import { act, fireEvent, screen } from '@testing-library/react-native';
import { updateTrip } from '@/stores/tripStore';
import { TEST_ADDRESS } from '../../fakes/fakeStreets';
import { advanceTime, pressControl, typeText, type TestApp } from '../../support/app/testApp';
import {
  createTripTestApp,
  getResultCards,
  TRIP_URL,
  waitForPoll,
} from '../../support/app/tripTestApp';
import { buildNotice } from '../../support/builders';
import { buildTrainArrivals } from '../../support/tripBuilders';

let app: TestApp;
beforeEach(() => {
  app = createTripTestApp();
});

async function choosePlace(controlName: RegExp, query: string) {
  await pressControl(controlName);
  await typeText('Station, address or place', query);
  await pressControl(new RegExp(`^${query}`));
}

describe('choosing places', () => {
  it('plans from the current origin to a searched station', async () => {
    await app.launch('bora://trip');
    await choosePlace(/^To,/, 'Cais do Sodré');
    expect(getResultCards()[0]).toHaveTextContent(/08:04 – 08:21.*Leave in 2 min · Live · Direct/);
  });

  it('keeps the destination when an address is not found', async () => {
    await app.launch(TRIP_URL);
    await pressControl(/^To,/);
    await typeText('Station, address or place', '10 Downing Street');
    expect(screen.getByText('Address not found')).toBeOnTheScreen();
    await pressControl('Back');
    expect(screen.getByLabelText('To, Cais do Sodré')).toBeOnTheScreen();
  });

  it('swaps the start and the destination', async () => {
    await app.launch(TRIP_URL);
    await pressControl('Swap start and destination');
    expect(getResultCards()[0]).toHaveAccessibleName(/Green line from Cais do Sodré/);
  });

  it('lists a searched place as recent', async () => {
    await app.launch('bora://trip');
    await choosePlace(/^To,/, 'Oriente');
    await pressControl('Clear trip');
    expect(screen.getByRole('button', { name: /^Oriente/ })).toBeOnTheScreen();
  });

  it('keeps Home across a restart', async () => {
    await app.launch('bora://trip');
    await choosePlace(/^Home/, TEST_ADDRESS.label);
    screen.unmount();
    await app.launch('bora://trip');
    expect(screen.getByLabelText(`Home, ${TEST_ADDRESS.label}`)).toBeOnTheScreen();
  });

  it('ignores an unknown station in a link', async () => {
    await app.launch('bora://trip?to=ZZ');
    expect(screen.getByText('Where to?')).toBeOnTheScreen();
  });

  it('asks for a start when there is no origin', async () => {
    app.location.access = 'denied';
    await app.launch(TRIP_URL);
    expect(screen.getByText('Where are you starting?')).toBeOnTheScreen();
  });
});

describe('results', () => {
  it.each([
    ['Depart at', '08:10'],
    ['Arrive by', '08:30'],
  ])('take the second train for %s %s', async (mode, time) => {
    app.streets.walkSeconds = { ...app.streets.walkSeconds, AR: 3000, AN: 3000 };
    await app.launch(TRIP_URL);
    await pressControl(mode, 'radio');
    await typeText(/ time$/, time);
    expect(getResultCards()[0]).toHaveTextContent(/^08:12 – 08:29/);
  });

  it('keep their order when a poll changes the ranking', async () => {
    const greenTrain = { stationId: 'CG', directionId: 'C-CS' };
    app.relay.feed.arrivals = buildTrainArrivals({ ...greenTrain, etaSeconds: 240 });
    await app.launch('bora://trip?from=CG&to=BC');
    app.relay.feed.arrivals = buildTrainArrivals({ ...greenTrain, etaSeconds: 600 });
    await waitForPoll();
    const [firstCard, ...otherCards] = getResultCards();
    expect(firstCard).toHaveTextContent(/Train at 08:12/);
    expect(otherCards).toContain(screen.getByRole('button', { name: /Best now/ }));
  });

  it('select a route on its first press', async () => {
    await app.launch('bora://trip?from=OD&to=BC');
    fireEvent.press(getResultCards()[1]);
    expect(getResultCards()[1]).toBeSelected();
  });

  it('say when walking is faster', async () => {
    await app.launch('bora://trip?from=RE&to=RO');
    expect(getResultCards()[0]).toHaveTextContent(/Walking is faster/);
  });

  it('flag a disrupted line', async () => {
    app.relay.feed.lineStates = { C: 'disrupted' };
    await app.launch(TRIP_URL);
    expect(getResultCards()[0]).toHaveTextContent(/Green line delays/);
  });

  it('give the notice of a closed line that leaves no route', async () => {
    app.relay.feed.lineStates = { B: 'closed' };
    app.relay.feed.notices = [buildNotice({ lineIds: ['B'], body: 'Greve.' })];
    await app.launch('bora://trip?to=OD');
    expect(screen.getByRole('alert')).toHaveTextContent(/Yellow line closed.*Greve/);
    expect(screen.getByText('No route')).toBeOnTheScreen();
  });

  it('say that the metro is closed at the chosen time', async () => {
    await app.launch('bora://trip?to=OD');
    await pressControl('Depart at', 'radio');
    await typeText('Departure time', '03:00');
    expect(screen.getByText('The metro is closed')).toBeOnTheScreen();
  });

  it('come from the schedule, with no countdown, while offline', async () => {
    await app.launch(TRIP_URL);
    await app.setOnline(false);
    expect(getResultCards()[0]).toHaveTextContent(/Leave at \d\d:\d\d · Scheduled/);
  });
});

it('offers the nearest station for a destination out of walking range', async () => {
  await app.launch('bora://trip');
  act(() => updateTrip({ to: { label: 'Almada', lat: 38.67, lon: -9.15 } }));
  await advanceTime();

  await pressControl('Use Cais do Sodré station');

  expect(getResultCards()).not.toHaveLength(0);
});
