import { loadNetwork } from '@bora/core';
import { createSimulator, type SimulatorOptions, type TrainStop } from '../../dev/simulator';
import type { FeedSnapshot } from '../../relay/src/feed/feedSnapshot';
import { createFeedTracker } from '../../relay/src/feed/feedTracker';
import { NOW_MS } from './builders';

const POLL_INTERVAL_MS = 5000;

export interface SimulatedPoll {
  nowMs: number;
  snapshot: FeedSnapshot;
  /** Ground truth: the stops that trains made since the previous poll. */
  stops: TrainStop[];
}

/** The simulator joined to the relay's real adapter and tracker, without HTTP or timers. */
export function createSimulatedFeed(options: Partial<SimulatorOptions> = {}) {
  const { network = loadNetwork(), seed = 1, startMs = NOW_MS } = options;
  const simulator = createSimulator({ ...options, network, seed, startMs });
  const tracker = createFeedTracker(network);
  let lastPollMs = startMs;

  /** Advances the simulator to `nowMs` and polls it once. */
  function pollAt(nowMs: number): SimulatedPoll {
    const stops = simulator.advanceTo(nowMs);
    const operatorTimeMs = nowMs;
    tracker.applyLineStatus({ body: simulator.getLineStatusReply(), operatorTimeMs }, nowMs);
    tracker.applyWaitingTimes({ body: simulator.getWaitingTimesReply(), operatorTimeMs }, nowMs);
    lastPollMs = nowMs;
    return { nowMs, snapshot: tracker.getSnapshot(), stops };
  }

  /** Polls every 5 s, as the relay does, for `durationMs` after the previous poll. */
  function* generatePolls(durationMs: number): Generator<SimulatedPoll> {
    const endMs = lastPollMs + durationMs;
    while (lastPollMs + POLL_INTERVAL_MS <= endMs) yield pollAt(lastPollMs + POLL_INTERVAL_MS);
  }

  return { simulator, pollAt, generatePolls };
}
