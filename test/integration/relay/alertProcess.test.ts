import axios from 'axios';
import { parseConfig } from '../../../relay/src/config';
import { createProductionOptions } from '../../../relay/src/productionOptions';
import { startApnsServer } from '../../fakes/apnsServer';
import { buildAlertRequest } from '../../support/alertBuilders';
import { startRelayEnvironment, type RelayEnvironment } from '../../support/relayEnvironment';
import { startTestRelay } from '../../support/testRelay';
import { waitUntil } from '../../support/waitUntil';

let environment: RelayEnvironment;

/** Resolves to the alert's id. */
async function postDueAlert(relayUrl: string, pushToken: string): Promise<string> {
  const request = buildAlertRequest({
    trainId: null,
    leaveAt: new Date().toISOString(),
    pushToken,
  });
  await axios.post(`${relayUrl}/alerts`, request);
  return request.id;
}

function waitUntilFired(relayUrl: string, alertId: string) {
  const alertUrl = `${relayUrl}/alerts/${alertId}`;
  return waitUntil(async () => (await axios.get(alertUrl)).data.state === 'fired');
}

/** Starts the production relay and resolves once FCM has received, but not answered, a push. */
async function startRelayWithPushInFlight() {
  let answerPush!: () => void;
  const answer = new Promise<void>((resolve) => (answerPush = resolve));
  environment.fcm.hooks.beforeReply = () => answer;

  const relayProcess = environment.spawnRelay();
  const alertId = await postDueAlert(await relayProcess.waitForUrl(), 'fcm:token');
  await waitUntil(() => environment.fcm.messages.length);
  return { relayProcess, alertId, answerPush };
}

/** Starts another relay, waits until the alert has fired, and lists the tag of every push. */
async function listTagsAfterRestart(alertId: string): Promise<string[]> {
  const options = createProductionOptions(parseConfig(environment.variables));
  const relay = await startTestRelay({ ...options, getNowMs: Date.now });
  await waitUntilFired(relay.url, alertId).finally(relay.close);
  return environment.fcm.messages.map(({ android }) => android.notification.tag);
}

beforeEach(async () => {
  environment = await startRelayEnvironment();
});
afterEach(() => environment.close());

describe('a push in flight', () => {
  it('is repeated under the same tag after SIGKILL', async () => {
    const { relayProcess, alertId, answerPush } = await startRelayWithPushInFlight();
    await relayProcess.sendSignal('SIGKILL');
    answerPush();
    expect(await listTagsAfterRestart(alertId)).toEqual([alertId, alertId]);
  });

  it('is committed, and not repeated, after SIGTERM', async () => {
    const { relayProcess, alertId, answerPush } = await startRelayWithPushInFlight();
    const exitCode = relayProcess.sendSignal('SIGTERM');
    await waitUntil(() => relayProcess.getOutput().includes('Draining'));
    answerPush();
    await exitCode;
    expect(await listTagsAfterRestart(alertId)).toEqual([alertId]);
  });
});

describe('the production APNs configuration', () => {
  let apns: Awaited<ReturnType<typeof startApnsServer>>;

  beforeEach(async () => {
    apns = await startApnsServer();
  });
  afterEach(() => apns.close());

  it("delivers to a server that Node's own roots trust", async () => {
    const url = await environment.spawnRelay(apns.variables).waitForUrl();
    await waitUntilFired(url, await postDueAlert(url, `apns:${'a1'.repeat(32)}`));
    expect(apns.requests).toHaveLength(1);
  });
});
