// The real relay on real PostgreSQL, in a child process that the app's fake timers cannot stall.
// Each message carries the test's time, which becomes the relay's.
import { startTestRelay, type TestRelay } from '../../support/testRelay';
import { waitUntil } from '../../support/waitUntil';

let relay: TestRelay;
let nowMs: number;
let pushes: object[];

const pushGateway = {
  async deliver(token, payload) {
    pushes.push({ token, payload, deliveredAtMs: nowMs });
    return { status: 'delivered' as const };
  },
};

const commands = {
  async startRelay() {
    pushes = [];
    const pushGateways = { apns: pushGateway, fcm: pushGateway };
    relay = await startTestRelay({ getNowMs: () => nowMs, pushGateways });
  },
  stopRelay: () => relay.close(),
  pollOperator: () => relay.pollOperator(),
  async changeOperator(methodName: string, ...args: unknown[]) {
    relay.operator[methodName](...args);
    await relay.pollOperator();
  },
  async sendRequest({ method, path, params, body }) {
    const response = await relay.app.inject({ method, url: path, query: params, body });
    return {
      status: response.statusCode,
      headers: response.headers,
      body: response.body && response.json(),
    };
  },
  listPushes: () => pushes,
  waitForAlertState: (alertId: string, state: string) =>
    waitUntil(async () => (await relay.getJson(`/alerts/${alertId}`)).state === state),
};

export type CommandName = keyof typeof commands;

process.on('message', async (message: any) => {
  nowMs = message.nowMs;
  try {
    process.send!({ result: await commands[message.name](...message.args) });
  } catch (error) {
    process.send!({ error: String(error) });
  }
});
