import { buildAlertRequest } from '../../support/alertBuilders';
import { buildArrival } from '../../support/builders';
import { startDatabaseProxy } from '../../support/databaseProxy';
import { createTestDatabase, type TestDatabase } from '../../support/testDatabase';
import { startTestRelay, type TestRelay } from '../../support/testRelay';
import { waitUntil } from '../../support/waitUntil';

describe.each([
  ['at start, before any migration', true],
  ['while the relay runs', false],
])('PostgreSQL down %s', (_name, isDownAtStart) => {
  let database: TestDatabase;
  let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>;
  let relay: TestRelay;

  const postAlert = (payload = buildAlertRequest()) =>
    relay.app.inject({ method: 'POST', url: '/alerts', payload, remoteAddress: '192.0.2.1' });

  beforeAll(async () => {
    database = await createTestDatabase({ isMigrated: false });
    proxy = await startDatabaseProxy(database.url);
    proxy.setDown(isDownAtStart);
    relay = await startTestRelay({
      databaseUrl: proxy.url,
      pushGateways: { apns: { deliver: async () => ({ status: 'delivered' }) } },
    });
  });
  beforeEach(async () => {
    proxy.setDown(true);
    await relay.pollOperator();
  });
  afterAll(async () => {
    await relay.close();
    await proxy.close();
    await database.drop();
  });

  it('still serves live times', async () => {
    relay.operator.setArrivals([buildArrival({ etaSeconds: 900 })]);
    await relay.pollOperator();

    expect((await relay.getJson('/arrivals')).arrivals).toMatchObject([{ etaSeconds: 900 }]);
  });

  it('replies 503 to an alert call', async () => {
    const response = await postAlert();

    expect([response.statusCode, response.json().code]).toEqual([503, 'UNAVAILABLE']);
  });

  it('reports degraded health with status 200', async () => {
    const response = await relay.app.inject('/health');

    expect(response.statusCode).toBe(200);
    expect(response.json()).toMatchObject({ status: 'degraded', database: 'down', feed: 'fresh' });
  });

  it('reports health with status 503 when the feed is stale too', async () => {
    relay.clock.nowMs += 61_000;

    expect((await relay.app.inject('/health')).statusCode).toBe(503);
  });

  it('logs the failed calls with no id, token or client address', async () => {
    const alert = buildAlertRequest();

    await postAlert(alert);
    await relay.app.inject(`/alerts/${alert.id}`);
    await relay.app.inject({ method: 'DELETE', url: `/alerts?installId=${alert.installId}` });

    const log = relay.logLines.join();
    const riderValues = [alert.id, alert.installId, alert.pushToken, '192.0.2.1'];
    expect(log).toContain('Alert query failed');
    expect(riderValues.filter((value) => log.includes(value))).toEqual([]);
  });

  it('accepts alerts, unattended, once it is back', async () => {
    proxy.setDown(false);

    await waitUntil(async () => (await postAlert()).statusCode !== 503);

    expect((await postAlert()).statusCode).toBe(201);
  });
});
