import { screen } from '@testing-library/react-native';
import { buildPushPayload } from '../../support/alertBuilders';
import { createAlertTestApp } from '../../support/app/alertTestApp';
import { advanceTime, pressControl } from '../../support/app/testApp';
import { buildArrival, formatTestTime } from '../../support/builders';

/** It fired 5 s ago for a train in 535 s: a 420 s walk and a 120 s buffer. */
const FIRED_ALERT = { state: 'fired', leaveAt: formatTestTime(-5), bufferSeconds: 120 } as const;

let app: ReturnType<typeof createAlertTestApp>;

beforeEach(() => {
  app = createAlertTestApp();
});

describe('the card of a waiting alert', () => {
  it('ignores the second press of a double tap on Cancel', async () => {
    app.addAlert();
    const laterAlert = app.addAlert({ leaveAt: formatTestTime(600) });
    await app.launch();

    await pressControl('Cancel alert for 08:09');
    await advanceTime(250);
    await pressControl('Cancel alert for 08:12');

    expect(laterAlert.state).toBe('scheduled');
  });

  it('stops counting down for a held train', async () => {
    app.addAlert();
    app.relay.feed.arrivals = [buildArrival({ etaSeconds: 900, isHeld: true })];
    await app.launch();
    expect(screen.getByText('Train held · leave at about')).toBeVisible();
  });

  it('gives no warning about a closure that is hours before the alert', async () => {
    app.addAlert({ leaveAt: formatTestTime(8 * 3600) });
    app.relay.feed.lineStates.C = 'closed';
    await app.launch();
    expect(screen.queryByText('Green line closed')).toBeNull();
  });

  it('stops counting down for a closed line', async () => {
    app.addAlert();
    app.relay.feed.lineStates.C = 'closed';
    await app.launch();
    expect(screen.getByText('Not running · was due at')).toBeVisible();
  });
});

describe('a fired alert', () => {
  beforeEach(() => void app.addAlert(FIRED_ALERT));

  it.each([
    ['is reachable', { etaSeconds: 535 }, 'Leave now · train in'],
    ['is nearer than the walk', { etaSeconds: 400 }, 'Your train in'],
    ['is withdrawn', { trainId: '22C', etaSeconds: 900 }, 'No longer listed · was due at'],
  ])('has the expected headline when its train %s', async (_state, arrival, expectedHeadline) => {
    app.relay.feed.arrivals = [buildArrival(arrival)];
    await app.launch();
    expect(screen.getByText(expectedHeadline)).toBeVisible();
  });

  it('applies its own buffer to the train row', async () => {
    app.relay.feed.arrivals = [buildArrival({ etaSeconds: 535 })];
    await app.launch('bora://station/AM');
    expect(screen.getByText('Leave now')).toBeVisible();
  });

  it('marks its train once the rider should be on the way', async () => {
    app.relay.feed.arrivals = [buildArrival({ etaSeconds: 400 })];
    await app.launch('bora://station/AM');
    expect(screen.getByText('Your train')).toBeVisible();
  });

  it("is shown by its train's alert button", async () => {
    await app.openAlertSetup();
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });
});

it('lists the direction of a pressed notification first', async () => {
  app.push.pressNotification(buildPushPayload({ stationId: 'AM', directionId: 'D-AP' }));
  await app.launch();
  expect(screen.getAllByLabelText(/^Later train to/)[0]).toHaveAccessibleName(/Aeroporto/);
});
