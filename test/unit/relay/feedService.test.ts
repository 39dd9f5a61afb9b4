import { loadNetwork } from '@bora/core';
import { createFeedService, DEFAULT_POLL_TIMING } from '../../../relay/src/feed/feedService';
import { createLogger } from '../../../relay/src/logger';
import { OperatorRateLimitError } from '../../../relay/src/operator/operatorError';
import { createFakeOperator } from '../../fakes/fakeOperator';

function startFeedService() {
  const { client } = createFakeOperator(Date.now);
  const operatorClient = {
    fetchWaitingTimes: jest.fn(client.fetchWaitingTimes),
    fetchLineStatus: jest.fn(client.fetchLineStatus),
  };
  const feed = createFeedService({
    network: loadNetwork(),
    operatorClient,
    pollTiming: DEFAULT_POLL_TIMING,
    getNowMs: Date.now,
    logger: createLogger({ write: () => undefined }),
  });
  feed.startPolling();
  return { feed, ...operatorClient };
}

describe('createFeedService', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('polls waiting times every 5 s and the status every 15 s', async () => {
    const { fetchWaitingTimes, fetchLineStatus } = startFeedService();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(fetchWaitingTimes).toHaveBeenCalledTimes(12);
    expect(fetchLineStatus).toHaveBeenCalledTimes(4);
  });

  it('starts no poll while the previous one is pending', async () => {
    const { fetchWaitingTimes } = startFeedService();
    fetchWaitingTimes.mockReturnValue(new Promise(() => undefined));

    await jest.advanceTimersByTimeAsync(10_000);

    expect(fetchWaitingTimes).toHaveBeenCalledTimes(1);
  });

  it.each([
    { retryAfterMs: 20_000, expectedDelayMs: 25_000 },
    { retryAfterMs: undefined, expectedDelayMs: 15_000 },
    { retryAfterMs: 86_400_000, expectedDelayMs: 65_000 },
  ])(
    'polls again $expectedDelayMs ms after a 429 with retryAfterMs $retryAfterMs',
    async ({ retryAfterMs, expectedDelayMs }) => {
      const { fetchWaitingTimes } = startFeedService();
      fetchWaitingTimes.mockRejectedValueOnce(new OperatorRateLimitError('429', retryAfterMs));

      await jest.advanceTimersByTimeAsync(5000 + expectedDelayMs);

      expect(fetchWaitingTimes).toHaveBeenCalledTimes(2);
    },
  );

  it('aborts the pending poll when it stops', async () => {
    const { feed, fetchWaitingTimes } = startFeedService();
    fetchWaitingTimes.mockReturnValue(new Promise(() => undefined));
    await jest.advanceTimersByTimeAsync(5000);

    feed.stopPolling();

    expect(fetchWaitingTimes.mock.calls[0][0].aborted).toBe(true);
  });

  it('leaves no timer when it stops', async () => {
    const { feed } = startFeedService();
    await jest.advanceTimersByTimeAsync(15_000);

    feed.stopPolling();

    expect(jest.getTimerCount()).toBe(0);
  });
});
