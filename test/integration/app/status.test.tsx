import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { themes } from '@/constants/theme';
import { advanceTime, createTestApp, type TestApp } from '../../support/app/testApp';
import { buildArrival, buildNotice, buildTrainPosition, NOW_MS } from '../../support/builders';

const STATUS_URL = 'bora://lines';

const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl);

async function pullToRefresh() {
  fireEvent(getRefreshControl(), 'refresh');
  await advanceTime();
}

describe('Status', () => {
  let app: TestApp;
  beforeEach(() => {
    app = createTestApp();
  });

  it('shows every line as normal, with the time of the status', async () => {
    await app.launch(STATUS_URL);

    expect(screen.getAllByText('Normal')).toHaveLength(4);
    expect(screen.getByText('All lines normal · Updated 08:01')).toBeOnTheScreen();
  });

  it.each([
    ['disrupted', 'Red line delays'],
    ['closed', 'Red line closed'],
  ])('gives the notice of a %s line a headline and a time', async (state, expectedHeadline) => {
    const notice = buildNotice();
    app.relay.feed.lineStates = { D: state };
    app.relay.feed.notices = [notice];
    await app.launch(STATUS_URL);

    expect(screen.getByText(expectedHeadline)).toBeOnTheScreen();
    expect(screen.getByText(notice.body)).toBeOnTheScreen();
    expect(screen.getByText('Since 07:48')).toBeOnTheScreen();
  });

  it("shows a line's live headway and train count", async () => {
    app.relay.feed.arrivals = [buildArrival(), buildArrival({ trainId: '22C', etaSeconds: 665 })];
    app.relay.feed.positions = [buildTrainPosition(), buildTrainPosition({ trainId: '22C' })];
    await app.launch(STATUS_URL);

    expect(screen.getByText('Every 9 min')).toBeOnTheScreen();
    expect(screen.getByText('2 trains running')).toBeOnTheScreen();
  });

  it("gives each line's first train at night", async () => {
    app.relay.clockOffsetMs = Date.parse('2027-01-12T03:00:00Z') - NOW_MS;
    await app.launch(STATUS_URL);

    expect(screen.getAllByText('First train at 06:30')).toHaveLength(4);
  });

  it('fetches the status on pull to refresh', async () => {
    await app.launch(STATUS_URL);
    app.relay.feed.lineStates = { A: 'disrupted' };

    await pullToRefresh();

    expect(screen.getByText('1 line disrupted · Updated 08:02')).toBeOnTheScreen();
  });

  it('shows the refresh until its request settles', async () => {
    await app.launch(STATUS_URL);
    app.relay.on('GET /status', () => new Promise(() => {}));

    await pullToRefresh();
    expect(getRefreshControl().props.refreshing).toBe(true);

    await advanceTime(8000);
    expect(getRefreshControl().props.refreshing).toBe(false);
  });

  it('ends a refresh at once when offline', async () => {
    await app.launch(STATUS_URL);
    await app.setOnline(false);

    await pullToRefresh();

    expect(getRefreshControl().props.refreshing).toBe(false);
  });

  it('greys the last known states when only the status feed is down', async () => {
    await app.launch(STATUS_URL);
    app.relay.on('GET /status', () => ({ status: 503 }));

    await advanceTime(61_000);

    expect(screen.getByText('Last known status · Updated 08:01')).toBeOnTheScreen();
    expect(screen.getAllByText('Normal')[0]).toHaveStyle({
      color: themes.light.colors.secondaryText,
    });
  });

  it('claims no state when no status has ever arrived', async () => {
    app.relay.isReachable = false;
    await app.launch(STATUS_URL);

    expect(screen.getAllByText('Unknown')).toHaveLength(4);
  });
});
