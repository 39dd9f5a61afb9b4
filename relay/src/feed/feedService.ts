import type { Network } from '@bora/core';
import type { FastifyBaseLogger } from 'fastify';
import type { OperatorClient } from '../operator/operatorClient';
import type { FeedSnapshot } from './feedSnapshot';
import { createFeedTracker } from './feedTracker';
import { createPoller } from './poller';

export interface PollTiming {
  waitingTimesIntervalMs: number;
  statusIntervalMs: number;
  timeoutMs: number;
}

export const DEFAULT_POLL_TIMING: PollTiming = {
  waitingTimesIntervalMs: 5000,
  statusIntervalMs: 15_000,
  timeoutMs: 8000,
};

export interface FeedServiceOptions {
  network: Network;
  operatorClient: OperatorClient;
  pollTiming: PollTiming;
  getNowMs: () => number;
  logger: FastifyBaseLogger;
}

export interface FeedService {
  getSnapshot: () => FeedSnapshot;
  /** Polls both endpoints without waiting for their intervals. Never rejects. */
  pollNow: () => Promise<void>;
  startPolling: () => void;
  stopPolling: () => void;
}

/** Keeps one snapshot current. The operator's load is the same however many riders there are. */
export function createFeedService(options: FeedServiceOptions): FeedService {
  const { network, operatorClient, pollTiming, getNowMs, logger } = options;
  const tracker = createFeedTracker(network);
  const pollers = [
    createPoller({
      pollOnce: async (signal) =>
        tracker.applyLineStatus(await operatorClient.fetchLineStatus(signal), getNowMs()),
      intervalMs: pollTiming.statusIntervalMs,
      timeoutMs: pollTiming.timeoutMs,
      logger: logger.child({ endpoint: 'lineStatus' }),
    }),
    createPoller({
      pollOnce: async (signal) =>
        tracker.applyWaitingTimes(await operatorClient.fetchWaitingTimes(signal), getNowMs()),
      intervalMs: pollTiming.waitingTimesIntervalMs,
      timeoutMs: pollTiming.timeoutMs,
      logger: logger.child({ endpoint: 'waitingTimes' }),
    }),
  ];

  return {
    getSnapshot: () => tracker.getSnapshot(),
    async pollNow() {
      await Promise.all(pollers.map((poller) => poller.pollNow()));
    },
    startPolling: () => pollers.forEach((poller) => poller.startPolling()),
    stopPolling: () => pollers.forEach((poller) => poller.stopPolling()),
  };
}
