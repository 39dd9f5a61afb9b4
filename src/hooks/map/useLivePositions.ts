import type { TrainPosition } from '@bora/core';
import { useFeedState } from '@/hooks/feed/useFeedState';
import { useSnapshot } from '@/hooks/feed/useSnapshot';

const NO_POSITIONS: TrainPosition[] = [];

export type PositionFilter = (position: TrainPosition) => boolean;

/** Empty unless the feed is live. The array keeps its identity until its contents change. */
export function useLivePositions(isIncluded: PositionFilter = () => true): TrainPosition[] {
  const isLive = useFeedState('positions') === 'live';
  const positions = useSnapshot('positions', (snapshot) => snapshot.positions.filter(isIncluded));
  return isLive && positions ? positions : NO_POSITIONS;
}
