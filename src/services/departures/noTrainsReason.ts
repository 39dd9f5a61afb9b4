import {
  getNetworkServiceWindow,
  getServiceWindow,
  type LineState,
  type PlatformIds,
} from '@bora/core';
import { network } from '@/constants/network';
import type { FeedState } from '@/services/feed/feedState';

export type NoTrainsReason =
  | { kind: 'loading' }
  | { kind: 'beforeFirstTrain'; firstTrainMs: number }
  | { kind: 'lineClosed' }
  | { kind: 'noLiveTimes' };

export interface NetworkActivity {
  feedState: FeedState;
  /** True when any station has a live arrival. */
  hasLiveArrivals: boolean;
}

/** The network's first train while the metro is closed for the night, else null. */
export function getReopeningMs(activity: NetworkActivity, nowMs: number): number | null {
  if (activity.feedState === 'pending' || activity.hasLiveArrivals) return null;
  const { firstTrainMs } = getNetworkServiceWindow(network, nowMs);
  return nowMs < firstTrainMs ? firstTrainMs : null;
}

/** Trains are running although the timetable has none, as on a festival night. */
function isUnscheduledService({ hasLiveArrivals }: NetworkActivity, nowMs: number): boolean {
  return hasLiveArrivals && nowMs < getNetworkServiceWindow(network, nowMs).firstTrainMs;
}

/** Why a platform shows no train. */
export function getNoTrainsReason(
  { stationId, directionId }: PlatformIds,
  conditions: NetworkActivity & { lineState: LineState | undefined },
  nowMs: number,
): NoTrainsReason {
  if (conditions.feedState === 'pending') return { kind: 'loading' };

  const { firstTrainMs } = getServiceWindow(network, stationId, directionId, nowMs);
  if (nowMs < firstTrainMs && !isUnscheduledService(conditions, nowMs)) {
    return { kind: 'beforeFirstTrain', firstTrainMs };
  }
  const isLineClosed = conditions.feedState === 'live' && conditions.lineState === 'closed';
  return { kind: isLineClosed ? 'lineClosed' : 'noLiveTimes' };
}
