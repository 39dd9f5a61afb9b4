import { getStation } from '@bora/core';
import { screen } from '@testing-library/react-native';
import { network } from '@/constants/network';
import { saveAlert } from '@/stores/alertsStore';
import { toggleFavorite, useFavoritesStore } from '@/stores/favoritesStore';
import { buildStoredAlert } from '../../support/app/storedAlerts';
import { advanceTime, createTestApp, pressControl, type TestApp } from '../../support/app/testApp';
import { buildArrival, buildNotice, formatTestTime, NOW_MS } from '../../support/builders';

const ADVICE_PATTERN = /^(Too soon to reach|Leave now|Leave in .*)$/;

const buildArrivals = (...etas: number[]) =>
  etas.map((etaSeconds, index) => buildArrival({ etaSeconds, trainId: `${index}C` }));
const listTexts = (pattern: RegExp) =>
  screen.queryAllByText(pattern).map((element) => element.props.children);

describe('Station detail', () => {
  let app: TestApp;
  beforeEach(() => {
    app = createTestApp();
    app.relay.feed.arrivals = buildArrivals(125, 428, 732);
  });

  it.each([
    ['through station', 'AR', ['Arroios', 'Cais do Sodré', 'Telheiras']],
    ['terminal', 'CS', ['Cais do Sodré', 'Telheiras']],
    ['terminal interchange', 'SS', ['São Sebastião', 'Santa Apolónia', 'Reboleira', 'Aeroporto']],
  ])('has one card per boardable direction of a %s', async (_kind, stationId, expectedHeadings) => {
    await app.launch(`bora://station/${stationId}`);

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(expectedHeadings);
  });

  it('says for each train whether and when to leave', async () => {
    await app.launch('bora://station/AM');

    expect(listTexts(ADVICE_PATTERN)).toEqual(['Too soon to reach', 'Leave now', 'Leave in 4 min']);
  });

  it.each([
    ['the rider is at the station', getStation(network, 'AM'), 'You’re at the station'],
    ['the location is stale', { timestampMs: NOW_MS - 600_000 }, 'From your last known location'],
  ])('hides the advice when %s', async (_condition, fix, expectedWalkText) => {
    app.location.initialFix = fix;
    await app.launch('bora://station/AM');

    expect(screen.getByText(expectedWalkText)).toBeOnTheScreen();
    expect(listTexts(ADVICE_PATTERN)).toEqual([]);
  });

  it('sends no rider to a train that is listed on a closed line', async () => {
    app.relay.feed.lineStates = { C: 'closed' };
    await app.launch('bora://station/AM');

    expect(screen.getByText('7:08')).toBeOnTheScreen();
    expect(listTexts(ADVICE_PATTERN)).toEqual([]);
  });

  it('drops an arriving train once its time has passed', async () => {
    app.relay.feed.arrivals = buildArrivals(2, 303);
    await app.launch('bora://station/AM');
    expect(screen.getByText('Arriving')).toBeOnTheScreen();

    await advanceTime(3000);

    expect(listTexts(/^(Arriving|\d+:\d\d)$/)).toEqual(['5:00']);
  });

  it('shows a held train without a countdown', async () => {
    app.relay.feed.arrivals = [buildArrival({ etaSeconds: 90, isHeld: true })];
    await app.launch('bora://station/AM');

    expect(listTexts(/^(Held|Stopped.*|(at )?\d+:\d\d)$/)).toEqual(['Held', 'Stopped 2 min away']);
  });

  it('labels a short-turn train with its last station', async () => {
    app.relay.feed.arrivals = [
      buildArrival({ stationId: 'CU', directionId: 'B-OD', destinationId: 'CG' }),
    ];
    await app.launch('bora://station/CU');

    expect(screen.getByText('Ends at Campo Grande')).toBeOnTheScreen();
    expect(screen.getByLabelText('To Campo Grande, 2 minutes')).toBeOnTheScreen();
  });

  it('keeps the spoken time while the countdown ticks', async () => {
    app.relay.feed.arrivals = [buildArrival({ stationId: 'PI', directionId: 'B-RA' })];
    await app.launch('bora://station/PI');
    expect(screen.getByLabelText('To Rato, 2 minutes')).toHaveTextContent('2:05');

    await advanceTime(5000);

    expect(screen.getByLabelText('To Rato, 2 minutes')).toHaveTextContent('2:00');
  });

  it('shows "No live times" for rows that are 2 h old', async () => {
    app.relay.feed.arrivals = [
      buildArrival({ stationId: 'TE', etaSeconds: 7500, fetchedAt: formatTestTime(-7200) }),
    ];
    await app.launch('bora://station/TE');

    expect(screen.getByText('No live times')).toBeOnTheScreen();
  });

  it('gives the first and last train while the metro is closed', async () => {
    app.relay.clockOffsetMs = Date.parse('2027-01-12T03:00:00Z') - NOW_MS;
    await app.launch('bora://station/TE');

    expect(screen.getByText(/^First train at 06:3\d$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Last train at 01:\d\d$/)).toBeOnTheScreen();
  });

  it('replaces countdowns and advice with clock times when offline', async () => {
    await app.launch('bora://station/AM');

    await app.setOnline(false);

    expect(listTexts(/^(at )?\d+:\d\d$/)).toEqual(['at 08:04', 'at 08:09', 'at 08:14']);
    expect(listTexts(ADVICE_PATTERN)).toEqual([]);
  });

  it("expands a notice's headline to the operator's text", async () => {
    const notice = buildNotice();
    app.relay.feed.lineStates = { D: 'disrupted' };
    app.relay.feed.notices = [notice];
    await app.launch('bora://station/OL');

    await pressControl(/Red line delays\s+since 07:48/);

    expect(screen.getByText(notice.body)).toBeOnTheScreen();
  });

  it("replaces a train's advice with its alert", async () => {
    app.relay.feed.arrivals = [buildArrival({ etaSeconds: 900 })];
    saveAlert(buildStoredAlert());
    await app.launch('bora://station/AM');

    expect(screen.getByText('Alert set for 08:09')).toBeOnTheScreen();
    expect(screen.getByLabelText('Leave-now alert, 08:17 to Cais do Sodré')).toBeSelected();
  });

  it('shows the routed walk with its entrance', async () => {
    await app.launch('bora://station/AM');

    expect(screen.getByText('7 min walk to the platform')).toBeOnTheScreen();
    expect(screen.getByText('Entrance on Avenida Almirante Reis')).toBeOnTheScreen();
  });

  it('opens the walk on a map', async () => {
    await app.launch('bora://station/AR');

    await pressControl(/on foot/);

    expect(screen.getByText('Walk to Arroios')).toBeOnTheScreen();
  });

  it('marks the walk "approx." without street data', async () => {
    app.relay.on('GET /streets', () => ({ status: 503 }));
    await app.launch('bora://station/AR');

    expect(screen.getByText(/^approx\. \d+ min walk$/)).toBeOnTheScreen();
  });

  it('asks for a starting point without an origin', async () => {
    app.location.access = 'denied';
    await app.launch('bora://station/AR');

    expect(screen.getByLabelText(/^Set your starting point/)).toBeOnTheScreen();
  });

  it('removes a favourite', async () => {
    toggleFavorite('AR');
    await app.launch('bora://station/AR');

    await pressControl('Remove from favourites');

    expect(useFavoritesStore.getState().favorites).toEqual([]);
  });

  it('leads from a link with an unknown stationId back to Stations', async () => {
    await app.launch('bora://station/ZZ');
    expect(screen.getByText('Station not found')).toBeOnTheScreen();

    await pressControl('Show stations');

    expect(screen.getByText('Favourites')).toBeOnTheScreen();
  });
});
