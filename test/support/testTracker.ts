import { loadNetwork } from '@bora/core';
import { createFeedTracker } from '../../relay/src/feed/feedTracker';
import { NOW_MS } from './builders';
import { buildOperatorReply, buildOperatorRow, type OperatorRowOptions } from './operatorBuilders';

/** A feed tracker whose polls return their result. `pollSeconds` counts from `NOW_MS`. */
export function createTestTracker() {
  const tracker = createFeedTracker(loadNetwork());

  function pollReply(body: unknown, nowMs = NOW_MS, operatorTimeMs: number | null = null) {
    const skipReasons = tracker.applyWaitingTimes({ body, operatorTimeMs }, nowMs);
    const { arrivals, positions, rideTimes } = tracker.getSnapshot();
    return { ...arrivals, ...positions, ...rideTimes, skipReasons };
  }

  function pollRows(rows: OperatorRowOptions[], pollSeconds = 0) {
    const observedMs = NOW_MS + pollSeconds * 1000;
    const wireRows = rows.map((row) => buildOperatorRow({ observedMs, ...row }));
    return pollReply(buildOperatorReply(wireRows), observedMs);
  }

  function pollStatus(body: unknown, nowMs = NOW_MS) {
    const skipReasons = tracker.applyLineStatus({ body, operatorTimeMs: null }, nowMs);
    return { ...tracker.getSnapshot().status, skipReasons };
  }

  return { pollReply, pollRows, pollStatus };
}
