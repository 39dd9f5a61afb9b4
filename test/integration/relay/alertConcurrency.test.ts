import { randomUUID } from 'node:crypto';
import { buildAlertRequest } from '../../support/alertBuilders';
import { setUpAlertCluster } from '../../support/alertCluster';
import { formatTestTime, NOW_MS } from '../../support/builders';
import { startDatabaseProxy } from '../../support/databaseProxy';
import { waitUntil } from '../../support/waitUntil';

const DELIVERED = { status: 'delivered' } as const;
const cluster = setUpAlertCluster();
const { deliver } = cluster;

const startTwoReplicas = () => Promise.all([cluster.startReplica(), cluster.startReplica()]);

function runConcurrently<Result>(count: number, operation: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

describe('two replicas', () => {
  it('deliver each alert exactly once', async () => {
    const [replica] = await startTwoReplicas();
    const alerts = await runConcurrently(250, () => replica.createAlert());
    cluster.setClock(420);
    await waitUntil(async () => (await cluster.readRows()).every(({ state }) => state === 'fired'));
    const deliveredIds = deliver.mock.calls.map(([, { alertId }]) => alertId);
    expect(deliveredIds.sort()).toEqual(alerts.map(({ id }) => id).sort());
  });

  it('accept 3 of 20 concurrent alerts from one install', async () => {
    const replicas = await startTwoReplicas();
    const installId = randomUUID();
    const replies = await runConcurrently(20, (index) =>
      replicas[index % 2].postAlert(buildAlertRequest({ installId })),
    );
    const expectedStatuses = [...Array(3).fill(201), ...Array(17).fill(409)];
    expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual(expectedStatuses);
  });

  it('store concurrent copies of one request once', async () => {
    const replicas = await startTwoReplicas();
    const request = buildAlertRequest();
    const replies = await runConcurrently(4, (index) => replicas[index % 2].postAlert(request));
    expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 200, 201]);
  });

  it("honour each other's backoff", async () => {
    const firstReplica = await cluster.startReplica();
    // The second replica's clock lags, so that the first one makes the failing attempt.
    let secondNowMs = NOW_MS;
    const secondReplica = await cluster.startReplica({ getNowMs: () => secondNowMs });
    const listenerSql = `SELECT FROM pg_stat_activity
                         WHERE datname = current_database() AND state = 'idle' AND query LIKE 'LISTEN%'`;
    await waitUntil(async () => (await cluster.getPool().query(listenerSql)).rowCount === 2);
    deliver.mockResolvedValueOnce({ status: 'retryable', reason: 'ServiceUnavailable' });
    await firstReplica.createAlert();
    cluster.setClock(420);
    await cluster.waitForDeliveries(1);
    await firstReplica.close();

    const { id } = await secondReplica.createAlert();
    secondNowMs += 420_000;
    await secondReplica.waitForStateChange(id);

    expect(deliver).toHaveBeenCalledTimes(2);
  });

  it('keep a delay when the one that fires never saw it', async () => {
    const [freshReplica, staleReplica] = await startTwoReplicas();
    const { id } = await freshReplica.createAlert();
    freshReplica.operator.delayTrain('21C', 120);
    cluster.setClock(70);
    await freshReplica.pollOperator();
    await freshReplica.waitForStateChange(id);
    await freshReplica.close();

    cluster.setClock(540);
    const alert = await staleReplica.waitForStateChange(id, 'updated');
    expect(alert).toMatchObject({ state: 'fired', leaveAt: formatTestTime(540) });
  });
});

describe('a cancel during delivery', () => {
  it.each([
    ['fired', DELIVERED],
    ['cancelled', { status: 'retryable', reason: 'ServiceUnavailable' }],
  ] as const)('returns %s when the push ends as %j', async (expectedState, result) => {
    const replica = await cluster.startReplica();
    const { id } = await replica.createAlert();
    const resolveDeliveries = cluster.blockDeliveries();
    cluster.setClock(420);
    await cluster.waitForDeliveries(1);

    const pendingReply = replica.cancelAlert(id);
    expect((await replica.getAlert(id)).state).toBe('scheduled');
    resolveDeliveries(result);

    expect((await pendingReply).json().state).toBe(expectedState);
    expect((await replica.getAlert(id)).state).toBe(expectedState);
  });
});

describe('a hung gateway', () => {
  it('lets more cancels through than the pool has connections', async () => {
    const replica = await cluster.startReplica();
    const alerts = await runConcurrently(40, () => replica.createAlert());
    cluster.blockDeliveries();
    cluster.setClock(420);
    await cluster.waitForDeliveries(alerts.length);

    const replies = await Promise.all(alerts.map(({ id }) => replica.cancelAlert(id)));
    expect(new Set(replies.map((reply) => reply.json().state))).toEqual(new Set(['cancelled']));
  });

  it('does not delay the other platform', async () => {
    const fcm = { deliver: async () => DELIVERED };
    const replica = await cluster.startReplica({ pushGateways: { apns: { deliver }, fcm } });
    await replica.createAlert();
    const { id } = await replica.createAlert({ pushToken: 'fcm:token' });
    const resolveDeliveries = cluster.blockDeliveries();
    cluster.setClock(420);

    await replica.waitForStateChange(id);
    expect(replica.logLines.join()).not.toContain('timeout');
    resolveDeliveries(DELIVERED);
  });
});

describe('a database outage', () => {
  let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>;

  beforeEach(async () => {
    proxy = await startDatabaseProxy(cluster.getDatabaseUrl());
  });
  afterEach(() => proxy.close());

  it('makes all four calls return 503', async () => {
    const replica = await cluster.startReplica({ databaseUrl: proxy.url });
    const { id, installId } = await replica.createAlert();
    proxy.setDown(true);
    const replies = await Promise.all([
      replica.postAlert(buildAlertRequest()),
      replica.app.inject(`/alerts/${id}`),
      replica.cancelAlert(id),
      replica.deleteAlerts(installId),
    ]);
    expect(replies.map(({ statusCode }) => statusCode)).toEqual([503, 503, 503, 503]);
  });

  it('ends with the delivery of the alerts that fell due during it', async () => {
    const replica = await cluster.startReplica({ databaseUrl: proxy.url });
    const { id } = await replica.createAlert();
    proxy.setDown(true);
    cluster.setClock(420);
    await waitUntil(() => replica.logLines.join().includes('Alert worker failed'));
    proxy.setDown(false);
    expect((await replica.waitForStateChange(id)).state).toBe('fired');
  });

  it('loses no alert whose push was in flight', async () => {
    const replica = await cluster.startReplica({ databaseUrl: proxy.url });
    const { id } = await replica.createAlert();
    const resolveDeliveries = cluster.blockDeliveries();
    cluster.setClock(420);
    await cluster.waitForDeliveries(1);
    proxy.setDown(true);
    proxy.setDown(false);
    resolveDeliveries(DELIVERED);
    expect((await replica.waitForStateChange(id)).state).toBe('fired');
  });
});
