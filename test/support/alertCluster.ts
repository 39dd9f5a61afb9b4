import type { AlertRequest, AlertState, DeliveryResult, LeaveAlert, PushPayload } from '@bora/core';
import type { Pool } from 'pg';
import type { RelayOptions } from '../../relay/src/createRelay';
import { createDatabasePool } from '../../relay/src/database';
import { buildAlertRequest } from './alertBuilders';
import { buildArrival, NOW_MS } from './builders';
import { createTestDatabase, type TestDatabase } from './testDatabase';
import { startTestRelay } from './testRelay';
import { waitUntil } from './waitUntil';

export type Replica = Awaited<ReturnType<typeof startAlertReplica>>;

/** A test relay whose operator lists the train of `buildAlertRequest`. */
async function startAlertReplica(options: Partial<RelayOptions>) {
  const relay = await startTestRelay(options);
  const { app } = relay;
  relay.operator.setArrivals([buildArrival({ etaSeconds: 900 })]);
  await relay.pollOperator();

  const postAlert = (body: object) => app.inject().post('/alerts').body(body).end();
  const getAlert = (id: string): Promise<LeaveAlert> => relay.getJson(`/alerts/${id}`);

  return {
    ...relay,
    postAlert,
    getAlert,
    cancelAlert: (id: string) =>
      app.inject().patch(`/alerts/${id}`).body({ state: 'cancelled' }).end(),
    deleteAlerts: (installId: string) =>
      app.inject().delete(`/alerts?installId=${installId}`).end(),

    async createAlert(overrides: Partial<AlertRequest> = {}): Promise<AlertRequest> {
      const request = buildAlertRequest(overrides);
      expect((await postAlert(request)).statusCode).toBe(201);
      return request;
    },

    /** Resolves to the alert once it has left `state`. */
    waitForStateChange: (id: string, state: AlertState = 'scheduled') =>
      waitUntil(async () => {
        const alert = await getAlert(id);
        return alert.state && alert.state !== state ? alert : undefined;
      }),
  };
}

/** Registers the Jest hooks for replicas that share a database, a clock and a push gateway. */
export function setUpAlertCluster() {
  const deliver = jest.fn<Promise<DeliveryResult>, [string, PushPayload]>();
  const replicas: Replica[] = [];
  let database: TestDatabase;
  let pool: Pool;
  let nowMs = NOW_MS;
  let sharedReplicaCount = 0;

  const closeReplicas = (startIndex: number) =>
    Promise.all(replicas.splice(startIndex).map((replica) => replica.close()));

  beforeAll(async () => {
    database = await createTestDatabase();
    pool = createDatabasePool(database.url, { warn: jest.fn() });
  });
  beforeEach(() => {
    nowMs = NOW_MS;
    sharedReplicaCount = replicas.length;
    deliver.mockReset().mockResolvedValue({ status: 'delivered' });
  });
  afterEach(async () => {
    await closeReplicas(sharedReplicaCount);
    await pool.query('DELETE FROM alerts');
  });
  afterAll(async () => {
    await closeReplicas(0);
    await pool.end();
    await database.drop();
  });

  return {
    deliver,
    getDatabaseUrl: () => database.url,
    getPool: () => pool,
    readRows: async () => (await pool.query('SELECT * FROM alerts')).rows,

    /** Sets the clock to `seconds` after `NOW_MS`. */
    setClock(seconds: number): void {
      nowMs = NOW_MS + seconds * 1000;
    },

    /** Keeps every delivery pending until the returned function is called with its result. */
    blockDeliveries(): (result: DeliveryResult) => void {
      let resolveDeliveries!: (result: DeliveryResult) => void;
      deliver.mockReturnValue(new Promise((resolve) => (resolveDeliveries = resolve)));
      return resolveDeliveries;
    },

    waitForDeliveries: (count: number) => waitUntil(() => deliver.mock.calls.length >= count),

    /** The replica runs until the test ends or, when started in `beforeAll`, the file. */
    async startReplica(options: Partial<RelayOptions> = {}): Promise<Replica> {
      const replica = await startAlertReplica({
        databaseUrl: database.url,
        getNowMs: () => nowMs,
        pushGateways: { apns: { deliver } },
        ...options,
      });
      replicas.push(replica);
      return replica;
    },
  };
}
