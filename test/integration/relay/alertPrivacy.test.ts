import { setUpAlertCluster, type Replica } from '../../support/alertCluster';
import { formatTestTime } from '../../support/builders';
import { waitUntil } from '../../support/waitUntil';

const DAY_SECONDS = 24 * 3600;
const cluster = setUpAlertCluster();
let relay: Replica;

beforeAll(async () => {
  relay = await cluster.startReplica();
});

function rejectPush(): void {
  cluster.deliver.mockResolvedValue({ status: 'rejected', reason: 'Unregistered' });
  cluster.setClock(420);
}

describe('an alert that has ended', () => {
  it.each<[string, (id: string) => unknown]>([
    ['cancelled', (id) => relay.cancelAlert(id)],
    ['fired', () => cluster.setClock(420)],
    ['missed', () => cluster.setClock(901)],
    ['failed', rejectPush],
  ])('holds no token or walk time once %s', async (state, endAlert) => {
    const { id } = await relay.createAlert();
    await endAlert(id);
    await relay.waitForStateChange(id);
    expect(await cluster.readRows()).toMatchObject([
      { state, push_token: null, walk_seconds: null },
    ]);
  });

  it('is deleted 24 h after its leaveAt, and not before', async () => {
    const expiredAlert = await relay.createAlert({ leaveAt: formatTestTime(410) });
    const { id } = await relay.createAlert({ leaveAt: formatTestTime(420) });
    await Promise.all([relay.cancelAlert(expiredAlert.id), relay.cancelAlert(id)]);
    cluster.setClock(415 + DAY_SECONDS);
    // A replica runs its first cleanup when it starts.
    await cluster.startReplica();
    await waitUntil(async () => (await cluster.readRows()).length < 2);
    expect(await cluster.readRows()).toMatchObject([{ id }]);
  });
});

describe('the log', () => {
  it('holds no alert id, installId or token, even when a gateway error quotes them', async () => {
    const request = await relay.createAlert();
    cluster.deliver.mockRejectedValue(new Error(JSON.stringify(request)));
    cluster.setClock(420);
    await cluster.waitForDeliveries(1);
    await relay.cancelAlert(request.id);
    await relay.deleteAlerts(request.installId);

    const log = relay.logLines.join();
    const secrets = [request.id, request.installId, request.pushToken];
    expect(log).toContain('Push was not delivered');
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });
});
