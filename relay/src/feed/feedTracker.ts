import type { Network } from '@bora/core';
import type { OperatorResponse } from '../operator/operatorClient';
import { createClockSkewEstimator } from '../operator/operatorClock';
import { OPERATOR_CODES } from '../operator/operatorCodes';
import { OperatorError } from '../operator/operatorError';
import { parseLineStatus } from '../operator/parseLineStatus';
import { parseWaitingTimes } from '../operator/parseWaitingTimes';
import { EMPTY_FEED_SNAPSHOT, type FeedSnapshot } from './feedSnapshot';
import { isServiceExpected } from './serviceHours';
import { createTrainTracker } from './trainTracker';

/**
 * Each `apply` method returns the reasons for which parts of the reply were skipped. For an
 * unusable reply it throws `OperatorError` and leaves the snapshot as it was.
 */
export interface FeedTracker {
  applyWaitingTimes(response: OperatorResponse, nowMs: number): string[];
  applyLineStatus(response: OperatorResponse, nowMs: number): string[];
  getSnapshot(): FeedSnapshot;
}

/** Turns the operator's replies into snapshots, with no I/O, timer or clock read. */
export function createFeedTracker(network: Network, codes = OPERATOR_CODES): FeedTracker {
  const estimateClockSkewMs = createClockSkewEstimator();
  const trackTrains = createTrainTracker();
  let snapshot = EMPTY_FEED_SNAPSHOT;

  return {
    applyWaitingTimes({ body, operatorTimeMs }, nowMs) {
      const clockSkewMs = estimateClockSkewMs(operatorTimeMs, nowMs);
      const context = { network, codes, nowMs, clockSkewMs };
      const { predictions, isServiceClosed, skipReasons } = parseWaitingTimes(body, context);
      const isEmpty = predictions.length === 0 && !isServiceClosed;
      if (isEmpty && isServiceExpected(network, snapshot.status, nowMs)) {
        throw new OperatorError('The reply lists no train during service hours');
      }

      const { arrivals, positions, rideTimes } = trackTrains(predictions, nowMs);
      const updatedAt = new Date(nowMs).toISOString();
      snapshot = {
        ...snapshot,
        arrivals: { updatedAt, arrivals },
        positions: { updatedAt, positions },
        rideTimes: { rideTimes },
      };
      return skipReasons;
    },

    applyLineStatus({ body }, nowMs) {
      const status = parseLineStatus(body, { network, codes, nowMs });
      const notices = status.notices.map((notice) => {
        const { startsAt } = snapshot.status.notices.find(({ id }) => id === notice.id) ?? notice;
        return { ...notice, startsAt };
      });
      const updatedAt = new Date(nowMs).toISOString();
      snapshot = { ...snapshot, status: { updatedAt, lines: status.lines, notices } };
      return status.skipReasons;
    },

    getSnapshot: () => snapshot,
  };
}
