import { createOperatorClient } from '../../../relay/src/operator/operatorClient';
import {
  startOperatorServer,
  type OperatorServer,
  type ReplyHandler,
} from '../../fakes/operatorServer';
import { startTestRelay, type TestRelay } from '../../support/testRelay';
import { waitUntil } from '../../support/waitUntil';

describe('the relay with a hung operator', () => {
  let operator: OperatorServer;
  let relay: TestRelay;

  afterEach(() => Promise.all([relay.close(), operator.close()]));

  it.each<[string, ReplyHandler]>([
    ['never starts', () => undefined],
    ['never ends', (response) => response.write('{"resposta":[')],
  ])('aborts a reply that %s and polls again', async (_name, sendReply) => {
    operator = await startOperatorServer();
    const sendValidReply = operator.behaviour.sendWaitingTimes;
    operator.behaviour.sendWaitingTimes = sendReply;
    relay = await startTestRelay({
      operatorClient: createOperatorClient(operator.config),
      pollTiming: { waitingTimesIntervalMs: 50, timeoutMs: 300 },
    });
    expect(await relay.getJson('/arrivals')).toEqual({ updatedAt: null, arrivals: [] });

    operator.behaviour.sendWaitingTimes = sendValidReply;
    await waitUntil(async () => (await relay.getJson('/arrivals')).updatedAt);

    expect(relay.logLines).toContainEqual(expect.stringContaining('no reply within 300 ms'));
  });
});
