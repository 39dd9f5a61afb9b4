import { DAY_MS } from '@bora/core';
import { screen } from '@testing-library/react-native';
import { toggleFavorite } from '@/stores/favoritesStore';
import { createRenderRecorder } from '../../support/app/renderRecorder';
import { advanceTime, createTestApp, pressControl, type TestApp } from '../../support/app/testApp';
import { buildArrival, NOW_MS } from '../../support/builders';

const COUNTDOWN_PATTERN = /^\d+:\d\d$/;
const CAPTIVE_PORTAL_REPLY = { body: '<!doctype html><title>Sign in to Wi-Fi</title>' };

const createPendingReply = () => new Promise<never>(() => {});

let app: TestApp;
beforeEach(() => {
  app = createTestApp();
  app.relay.feed.arrivals = [buildArrival({ etaSeconds: 300 })];
});

describe('departure clock', () => {
  it("counts on the relay's clock when the device is 240 s fast", async () => {
    jest.setSystemTime(Date.now() + 240_000);
    app.relay.clockOffsetMs = -240_000;
    app.relay.feed.arrivals = [buildArrival({ etaSeconds: 125 })];
    await app.launch();

    await advanceTime(5000);

    expect(screen.getByText('2:00')).toBeOnTheScreen();
  });

  it('shows clock times in Lisbon summer time', async () => {
    const fetchedAt = '2027-07-01T06:55:00.000Z';
    app.relay.clockOffsetMs = Date.parse(fetchedAt) - NOW_MS;
    app.relay.feed.arrivals = [buildArrival({ stationId: 'TE', etaSeconds: 300, fetchedAt })];
    await app.launch('bora://station/TE');

    expect(screen.getByText('at 08:00')).toBeOnTheScreen();
  });

  it('shows a greyed time after 120 s in the background, until a reply arrives', async () => {
    await app.launch();
    await app.setAppState('background');
    await advanceTime(120_000);
    app.relay.on('GET /arrivals', createPendingReply);
    expect(screen.queryByText(COUNTDOWN_PATTERN)).toBeNull();

    await app.setAppState('active');

    expect(screen.queryByText(COUNTDOWN_PATTERN)).toBeNull();
    expect(screen.getByText('at 08:07')).toBeOnTheScreen();
  });
});

describe('departure polling', () => {
  it('fetches arrivals every 15 s', async () => {
    await app.launch();

    await advanceTime(30_000);

    expect(app.relay.countRequests('/arrivals')).toBe(3);
  });

  it('stops on a tab that shows no arrivals', async () => {
    await app.launch();
    await pressControl(/^Settings/);

    await advanceTime(30_000);

    expect(app.relay.countRequests('/arrivals')).toBe(1);
  });

  it('fetches at once on return to the foreground', async () => {
    await app.launch();
    await app.setAppState('background');
    await advanceTime(120_000);

    await app.setAppState('active');

    expect(app.relay.countRequests('/arrivals')).toBe(2);
  });

  it('polls again after a request that never settles', async () => {
    app.relay.on('GET /arrivals', createPendingReply);
    await app.launch();

    await advanceTime(23_000);

    expect(app.relay.countRequests('/arrivals')).toBe(2);
  });
});

describe('departure faults', () => {
  it("keeps counting down through a captive portal's HTML reply", async () => {
    await app.launch();
    app.relay.on('GET /arrivals', () => CAPTIVE_PORTAL_REPLY);

    await advanceTime(20_000);

    expect(screen.getByText('4:40')).toBeOnTheScreen();
  });

  it("greys the times under a banner after 60 s of a captive portal's HTML", async () => {
    await app.launch();
    app.relay.on('GET /arrivals', () => CAPTIVE_PORTAL_REPLY);

    await advanceTime(61_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/unavailable.*Last updated 08:01$/);
    expect(screen.getByText('at 08:07')).toBeOnTheScreen();
  });

  it('shows the known arrivals of a reply that also has unknown ids', async () => {
    app.relay.feed.arrivals.push(
      buildArrival({ stationId: 'ZZ' }),
      buildArrival({ directionId: 'E-ZZ' }),
      buildArrival({ trainId: '22C', destinationId: 'ZZ' }),
    );
    await app.launch();

    expect(screen.getByText(COUNTDOWN_PATTERN)).toHaveTextContent('5:00');
  });
});

describe('cached departures', () => {
  beforeEach(async () => {
    toggleFavorite('AM');
    await app.launch();
    screen.unmount();
  });

  it('are in the first frame that shows a favourite', async () => {
    const recorder = createRenderRecorder();
    app.relay.on('GET /arrivals', createPendingReply);

    await app.launch(null, { wrapper: recorder.Wrapper });

    expect(recorder.frames.find((texts) => texts.includes('Alameda'))).toContain('5:00');
  });

  it("are not shown as today's on the next day", async () => {
    jest.setSystemTime(NOW_MS + DAY_MS);
    app.relay.isReachable = false;

    await app.launch();

    expect(screen.getByText('Last updated 08:01 yesterday')).toBeOnTheScreen();
    expect(screen.queryByText('at 08:07')).toBeNull();
  });
});
