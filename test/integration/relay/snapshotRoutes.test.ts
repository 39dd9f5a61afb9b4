import { gunzipSync } from 'node:zlib';
import { buildArrival, formatTestTime, NOW_MS } from '../../support/builders';
import { startTestRelay, type TestRelay } from '../../support/testRelay';

describe('snapshot routes', () => {
  let relay: TestRelay;

  const requestArrivals = (acceptEncoding: string) =>
    relay.app.inject({ url: '/arrivals', headers: { 'accept-encoding': acceptEncoding } });

  beforeAll(async () => {
    relay = await startTestRelay();
  });
  beforeEach(async () => {
    relay.clock.nowMs = NOW_MS;
    relay.operator.setDown(false);
    relay.operator.setArrivals([buildArrival({ etaSeconds: 38 })]);
    await relay.pollOperator();
  });
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => relay.close());

  it('serves the arrivals of the last poll', async () => {
    expect(await relay.getJson('/arrivals')).toEqual({
      updatedAt: formatTestTime(),
      arrivals: [buildArrival({ etaSeconds: 38 })],
    });
  });

  it('serves one position for each train', async () => {
    const { positions } = await relay.getJson('/positions');

    expect(positions).toMatchObject([{ trainId: '21C', fromStationId: 'AE', toStationId: 'AM' }]);
  });

  it('serves a disrupted line with its notice', async () => {
    relay.operator.setLineState('B', 'disrupted', 'Circulação com atrasos.');
    await relay.pollOperator();

    const { lines, notices } = await relay.getJson('/status');

    expect(notices).toMatchObject([{ lineIds: ['B'], body: 'Circulação com atrasos.' }]);
    expect(lines).toContainEqual(
      expect.objectContaining({ id: 'B', state: 'disrupted', noticeIds: [notices[0].id] }),
    );
  });

  it('serves no ride time before any is measured', async () => {
    expect(await relay.getJson('/ride-times')).toEqual({ rideTimes: [] });
  });

  it('compresses the body for a client that accepts gzip', async () => {
    const { headers, rawPayload } = await requestArrivals('br, gzip');

    expect(headers['content-encoding']).toBe('gzip');
    expect(JSON.parse(gunzipSync(rawPayload).toString())).toEqual(await relay.getJson('/arrivals'));
  });

  it('sends plain JSON to a client that refuses gzip', async () => {
    const { headers } = await requestArrivals('gzip;q=0');

    expect(headers['content-encoding']).toBeUndefined();
  });

  it('serializes a snapshot once, however many clients request it', async () => {
    const snapshot = relay.app.feed.getSnapshot().arrivals;
    const stringify = jest.spyOn(JSON, 'stringify');

    await Promise.all(['gzip', 'gzip', 'identity'].map(requestArrivals));

    expect(stringify.mock.calls.filter(([value]) => value === snapshot)).toHaveLength(1);
  });

  it('calls the operator for no client request', async () => {
    const fetchWaitingTimes = jest.spyOn(relay.operator.client, 'fetchWaitingTimes');

    await relay.getJson('/arrivals');

    expect(fetchWaitingTimes).not.toHaveBeenCalled();
  });

  it('reports a fresh feed and a working database as healthy', async () => {
    expect(await relay.getJson('/health')).toEqual({
      status: 'ok',
      database: 'up',
      feed: 'fresh',
      feedUpdatedAt: formatTestTime(),
    });
  });

  it('reports the feed as stale after 60 s of failed polls', async () => {
    relay.operator.setDown(true);
    relay.clock.nowMs += 61_000;
    await relay.pollOperator();

    expect(await relay.getJson('/health')).toMatchObject({ status: 'degraded', feed: 'stale' });
  });
});
