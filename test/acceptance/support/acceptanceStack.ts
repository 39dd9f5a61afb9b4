import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { act } from '@testing-library/react-native';
import { advanceTime, createTestApp, type TestApp } from '../../support/app/testApp';
import type { CommandName } from './relayProcess';

const OPERATOR_POLL_INTERVAL_SECONDS = 5;
const RELAY_ROUTES = [
  'GET /arrivals',
  'GET /positions',
  'GET /status',
  'GET /ride-times',
  'GET /alerts',
  'POST /alerts',
  'PATCH /alerts',
  'DELETE /alerts',
];

/** Gives each test of the file a fresh app connected to a fresh relay and database. */
export function setUpAcceptanceStack() {
  let relayProcess: ChildProcess;
  let lastCommand: Promise<unknown> = Promise.resolve();

  /** Commands run one at a time, in order. */
  function sendCommand(name: CommandName, ...args: unknown[]): Promise<any> {
    const command = lastCommand.then(async () => {
      relayProcess.send({ name, args, nowMs: Date.now() });
      const [{ result, error }] = await once(relayProcess, 'message');
      if (error) throw new Error(`${name} failed: ${error}`);
      return result;
    });
    lastCommand = command.catch(() => undefined);
    return command;
  }

  /** Resolves once the app has rendered the reply to every request that it has sent. */
  async function waitForReplies() {
    let awaitedCommand: Promise<unknown>;
    do {
      awaitedCommand = lastCommand;
      await act(() => awaitedCommand);
      await advanceTime();
    } while (awaitedCommand !== lastCommand);
  }

  const stack = {
    app: undefined as unknown as TestApp,
    sendCommand,
    waitForReplies,

    /** `operatorChanges` are calls to the fake operator, made before the app's first request. */
    async launchApp(url: string | null, ...operatorChanges: unknown[][]) {
      const launch = stack.app.launch(url);
      lastCommand = launch;
      for (const change of operatorChanges) sendCommand('changeOperator', ...change);
      await launch;
      await waitForReplies();
    },

    async advanceSeconds(seconds: number) {
      for (let elapsed = 0; elapsed < seconds; elapsed += OPERATOR_POLL_INTERVAL_SECONDS) {
        await advanceTime(Math.min(OPERATOR_POLL_INTERVAL_SECONDS, seconds - elapsed) * 1000);
        sendCommand('pollOperator');
        await waitForReplies();
      }
    },

    fetchRelayAlert: (alertId: string) =>
      sendCommand('sendRequest', { method: 'GET', path: `/alerts/${alertId}` }),
  };

  beforeAll(() => {
    relayProcess = fork(require.resolve('./relayProcess'), { execArgv: ['--import', 'tsx'] });
  });
  beforeEach(async () => {
    stack.app = createTestApp();
    for (const route of RELAY_ROUTES) {
      stack.app.relay.on(route, (request) => sendCommand('sendRequest', request));
    }
    await sendCommand('startRelay');
  });
  afterEach(async () => {
    await waitForReplies();
    await sendCommand('stopRelay');
  });
  afterAll(async () => {
    relayProcess.disconnect();
    await once(relayProcess, 'exit');
  });

  return stack;
}
