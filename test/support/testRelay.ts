import { createRelay, type RelayOptions } from '../../relay/src/createRelay';
import { createLogger } from '../../relay/src/logger';
import { createFakeOperator } from '../fakes/fakeOperator';
import { NOW_MS } from './builders';
import { createTestDatabase } from './testDatabase';

/** Longer than any test: the relay polls at start and then only in `pollOperator`. */
const POLL_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

export type TestRelay = Awaited<ReturnType<typeof startTestRelay>>;

/**
 * Starts the real relay in this process, on a loopback port, with a fake operator and, unless
 * `databaseUrl` is given, its own database. `clock.nowMs` is its time unless `getNowMs` is given.
 */
export async function startTestRelay(options: Partial<RelayOptions> = {}) {
  const clock = { nowMs: NOW_MS };
  const getNowMs = options.getNowMs ?? (() => clock.nowMs);
  const operator = createFakeOperator(getNowMs);
  const database = options.databaseUrl ? undefined : await createTestDatabase();
  const databaseUrl = options.databaseUrl ?? database!.url;
  const logLines: string[] = [];

  const app = await createRelay({
    databaseUrl,
    getNowMs,
    operatorClient: operator.client,
    pushGateways: {},
    logger: createLogger({ write: (line) => logLines.push(line) }),
    ...options,
    pollTiming: {
      waitingTimesIntervalMs: POLL_INTERVAL_MS,
      statusIntervalMs: POLL_INTERVAL_MS,
      ...options.pollTiming,
    },
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    app,
    url,
    databaseUrl,
    clock,
    operator,
    logLines,
    pollOperator: () => app.feed.pollNow(),
    getJson: async (path: string) => (await app.inject(path)).json(),

    async close(): Promise<void> {
      await app.close();
      await database?.drop();
    },
  };
}
