import axios from 'axios';
import { buildAlertRequest } from '../../support/alertBuilders';
import { startRelayEnvironment, type RelayEnvironment } from '../../support/relayEnvironment';
import { waitUntil } from '../../support/waitUntil';

let environment: RelayEnvironment;

/** Starts the production relay and resolves once FCM has received, but not answered, a push. */
async function startRelayWithPushInFlight() {
  let answerPush!: () => void;
  const answer = new Promise<void>((resolve) => (answerPush = resolve));
  environment.fcm.hooks.beforeReply = () => answer;

  const relayProcess = environment.spawnRelay();
  const url = await relayProcess.waitForUrl();
  const leaveAt = new Date().toISOString();
  const request = buildAlertRequest({ trainId: null, leaveAt, pushToken: 'fcm:token' });
  await axios.post(`${url}/alerts`, request);
  await waitUntil(() => environment.fcm.messages.length);
  return { relayProcess, alertId: request.id, answerPush };
}

/** Starts another process, waits until the alert has fired, and lists the tag of every push. */
async function listTagsAfterRestart(alertId: string): Promise<string[]> {
  const url = await environment.spawnRelay().waitForUrl();
  await waitUntil(async () => (await axios.get(`${url}/alerts/${alertId}`)).data.state === 'fired');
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
