import type { LineState } from '@bora/core';
import { useFeedState } from '@/hooks/feed/useFeedState';
import { useSnapshot } from '@/hooks/feed/useSnapshot';
import { useLiveArrivals } from '@/hooks/stations/useArrivals';
import { useClockValue } from '@/hooks/useClockValue';
import { getLineDirections } from '@/services/stations/lineDirections';
import {
  getLineFrequency,
  measureHeadwaySeconds,
  type LineFrequency,
} from '@/services/status/lineFrequency';

export function useLineFrequency(lineId: string, lineState: LineState | undefined): LineFrequency {
  const arrivals = useLiveArrivals(getLineDirections(lineId));
  const measuredHeadwaySeconds = measureHeadwaySeconds(lineId, arrivals);
  return useClockValue((nowMs) =>
    getLineFrequency(lineId, { lineState, measuredHeadwaySeconds }, nowMs),
  );
}

/** Undefined while positions are not live. */
export function useLineTrainCount(lineId: string): number | undefined {
  const isLive = useFeedState('positions') === 'live';
  const trainCount = useSnapshot(
    'positions',
    ({ positions }) => positions.filter((position) => position.lineId === lineId).length,
  );
  return isLive ? trainCount : undefined;
}
