import { setUpAlertCluster, type Replica } from '../../support/alertCluster';
import { formatTestTime } from '../../support/builders';
import { waitUntil } from '../../support/waitUntil';

const LEAVE_AT_SECONDS = 420;
const TEMPORARY_FAILURE = { status: 'retryable', reason: 'ServiceUnavailable' } as const;
const cluster = setUpAlertCluster();
const { deliver } = cluster;
let relay: Replica;

async function pollAt(seconds: number): Promise<void> {
  cluster.setClock(seconds);
  await relay.pollOperator();
}

async function advanceToLeaveAt(): Promise<void> {
  await pollAt(LEAVE_AT_SECONDS - 5);
  cluster.setClock(LEAVE_AT_SECONDS);
}

const waitForFailedAttempt = () => waitUntil(() => relay.logLines.join().includes('not delivered'));

beforeEach(async () => {
  relay = await cluster.startReplica();
});

describe('delivery', () => {
  it("pushes to the alert's token at leaveAt", async () => {
    const { id, pushToken } = await relay.createAlert();
    await advanceToLeaveAt();
    await relay.waitForStateChange(id);
    const expectedPayload = { alertId: id, kind: 'leave_now', trainArrivalAt: formatTestTime(900) };
    expect(deliver.mock.calls).toMatchObject([[pushToken, expectedPayload]]);
  });

  it.each([
    ['fired', { status: 'delivered' }],
    ['failed', { status: 'rejected', reason: 'Unregistered' }],
  ] as const)('marks the alert %s after %j', async (expectedState, result) => {
    deliver.mockResolvedValue(result);
    const { id } = await relay.createAlert();
    await advanceToLeaveAt();
    expect((await relay.waitForStateChange(id)).state).toBe(expectedState);
  });

  it.each([
    ['line_closed', () => relay.operator.setLineState('C', 'closed')],
    ['leave_disrupted', () => relay.operator.setLineState('C', 'disrupted')],
    ['leave_unconfirmed', () => relay.operator.setDown(true)],
  ])('sends %s when the feed calls for it', async (expectedKind, changeFeed) => {
    await relay.createAlert();
    changeFeed();
    await advanceToLeaveAt();
    await cluster.waitForDeliveries(1);
    expect(deliver.mock.calls[0][1].kind).toBe(expectedKind);
  });

  it('sends nothing once the train has passed', async () => {
    const { id } = await relay.createAlert();
    cluster.setClock(901);
    expect((await relay.waitForStateChange(id)).state).toBe('missed');
    expect(deliver).not.toHaveBeenCalled();
  });

  it('delivers the rest of a batch when the gateway throws for one push', async () => {
    deliver.mockRejectedValueOnce(new Error('gateway defect'));
    await relay.createAlert({ leaveAt: formatTestTime(LEAVE_AT_SECONDS - 1) });
    const { id } = await relay.createAlert();
    await advanceToLeaveAt();
    expect((await relay.waitForStateChange(id)).state).toBe('fired');
  });
});

describe('a temporary failure', () => {
  it.each([
    ['is retried after the backoff', 2, 'fired'],
    ['ends as missed once the train is unreachable', 61, 'missed'],
  ])('%s', async (_label, elapsedSeconds, expectedState) => {
    deliver.mockResolvedValueOnce(TEMPORARY_FAILURE);
    const { id } = await relay.createAlert();
    await advanceToLeaveAt();
    await waitForFailedAttempt();
    cluster.setClock(LEAVE_AT_SECONDS + elapsedSeconds);
    expect((await relay.waitForStateChange(id)).state).toBe(expectedState);
  });

  it('is left out of the batches that run during its backoff', async () => {
    deliver.mockResolvedValueOnce(TEMPORARY_FAILURE);
    await relay.createAlert();
    await advanceToLeaveAt();
    await waitForFailedAttempt();
    await relay.waitForStateChange((await relay.createAlert()).id);
    expect(deliver).toHaveBeenCalledTimes(2);
  });
});

describe('following the train', () => {
  it('stores the new leaveAt after a poll that shows a delay', async () => {
    const { id } = await relay.createAlert();
    relay.operator.delayTrain('21C', 60);
    await pollAt(5);
    const alert = await relay.waitForStateChange(id);
    expect(alert).toMatchObject({ state: 'updated', leaveAt: formatTestTime(480) });
  });

  it('stores the train that an estimate binds to', async () => {
    const { id } = await relay.createAlert({ trainId: null, leaveAt: formatTestTime(360) });
    await pollAt(5);
    expect((await relay.waitForStateChange(id)).trainId).toBe('21C');
  });

  it('sends no second push when the train of a fired alert is delayed', async () => {
    const firedAlert = await relay.createAlert();
    const laterAlert = await relay.createAlert({ walkSeconds: 300, leaveAt: formatTestTime(540) });
    await advanceToLeaveAt();
    await relay.waitForStateChange(firedAlert.id);

    relay.operator.delayTrain('21C', 60);
    await pollAt(LEAVE_AT_SECONDS + 5);
    await relay.waitForStateChange(laterAlert.id);

    expect((await relay.getAlert(firedAlert.id)).state).toBe('fired');
    expect(deliver).toHaveBeenCalledTimes(1);
  });
});
