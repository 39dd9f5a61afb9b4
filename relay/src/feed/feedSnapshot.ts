import type {
  ArrivalsSnapshot,
  PositionsSnapshot,
  RideTimesSnapshot,
  StatusSnapshot,
} from '@bora/core';

/** The whole network's live data. A successful poll replaces a member and never mutates it. */
export interface FeedSnapshot {
  arrivals: ArrivalsSnapshot;
  positions: PositionsSnapshot;
  status: StatusSnapshot;
  rideTimes: RideTimesSnapshot;
}

export const EMPTY_FEED_SNAPSHOT: FeedSnapshot = {
  arrivals: { updatedAt: null, arrivals: [] },
  positions: { updatedAt: null, positions: [] },
  status: { updatedAt: null, lines: [], notices: [] },
  rideTimes: { rideTimes: [] },
};
