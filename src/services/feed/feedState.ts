import { isSnapshotFresh } from '@bora/core';

/** Only `live` allows countdowns. `pending` means that a poll must settle before more is known. */
export type FeedState = 'live' | 'pending' | 'offline' | 'down';

/** Longer than one poll interval plus the request timeout. */
const MAX_POLL_GAP_MS = 30_000;

interface FeedConditions {
  isOnline: boolean;
  isForeground: boolean;
  snapshot: { updatedAt: string | null } | undefined;
  /** Time since a poll last succeeded or failed. */
  pollGapMs: number;
  nowMs: number;
}

export function getFeedState(conditions: FeedConditions): FeedState {
  const { isOnline, isForeground, snapshot, pollGapMs, nowMs } = conditions;
  if (!isOnline) return 'offline';
  // The system shows the last frame again on resume, so that frame must hold no countdown.
  if (!isForeground) return 'pending';
  if (snapshot && isSnapshotFresh(snapshot, nowMs)) return 'live';
  return pollGapMs > MAX_POLL_GAP_MS ? 'pending' : 'down';
}
