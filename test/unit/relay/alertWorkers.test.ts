import { loadNetwork } from '@bora/core';
import type { Pool } from 'pg';
import { startAlertWorkers } from '../../../relay/src/alerts/alertWorkers';
import { EMPTY_FEED_SNAPSHOT } from '../../../relay/src/feed/feedSnapshot';
import { waitUntil } from '../../support/waitUntil';

it("logs each worker's repeated failure once", async () => {
  const expectedWorkerNames = ['cleanup', 'reschedule'];
  const query = jest.fn().mockRejectedValue(new Error('connection refused'));
  const warn = jest.fn();
  const stopWorkers = startAlertWorkers({
    pool: { query } as unknown as Pool,
    network: loadNetwork(),
    pushGateways: {},
    getSnapshot: () => EMPTY_FEED_SNAPSHOT,
    getNowMs: Date.now,
    evaluateNow: jest.fn(),
    logger: { warn },
  });

  await waitUntil(() => query.mock.calls.length > expectedWorkerNames.length);
  await stopWorkers();

  expect(warn.mock.calls.map(([{ worker }]) => worker).sort()).toEqual(expectedWorkerNames);
});
