import { useMemo } from 'react';
import { useFeedState } from '@/hooks/feed/useFeedState';
import { useSnapshot, useSnapshotPolling } from '@/hooks/feed/useSnapshot';
import { useClockValue } from '@/hooks/useClockValue';
import type { TripFeed } from '@/services/trip/tripQuery';

const PLANNING_INTERVAL_MS = 10_000;

/** Polls what the planner needs. The result changes with each poll and every 10 s, not each tick. */
export function useTripFeed(): TripFeed {
  useSnapshotPolling('arrivals');
  useSnapshotPolling('status');
  useSnapshotPolling('rideTimes');
  const isLive = useFeedState('arrivals') === 'live';
  const arrivals = useSnapshot('arrivals')?.arrivals;
  const status = useSnapshot('status');
  const rideTimes = useSnapshot('rideTimes')?.rideTimes;
  // Rounded up, so that a planned train stays reachable until the next plan.
  const nowMs = useClockValue(
    (clockMs) => Math.ceil(clockMs / PLANNING_INTERVAL_MS) * PLANNING_INTERVAL_MS,
  );

  return useMemo(
    () => ({ isLive, arrivals: arrivals ?? [], status, rideTimes: rideTimes ?? [], nowMs }),
    [isLive, arrivals, status, rideTimes, nowMs],
  );
}
