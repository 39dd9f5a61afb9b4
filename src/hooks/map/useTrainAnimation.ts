import { MOVE_DURATION_MS, updateTrainMotions, type TrainMotion } from '@bora/core';
import { useEffect, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { network } from '@/constants/network';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { getNowMs } from '@/services/relay/serverClock';
import { useFrameClock } from './useFrameClock';
import { useLivePositions, type PositionFilter } from './useLivePositions';

const NO_MOTIONS: TrainMotion[] = [];

export interface TrainAnimation {
  /** Changes once per poll. Worklets sample it at `frameTimeMs`. */
  motions: TrainMotion[];
  frameTimeMs: SharedValue<number>;
}

/** The moving markers of the live trains. The screen must poll `positions`. */
export function useTrainAnimation(isIncluded?: PositionFilter): TrainAnimation {
  const isActive = useIsScreenActive();
  const positions = useLivePositions(isIncluded);
  const [motions, setMotions] = useState(NO_MOTIONS);

  useEffect(() => {
    if (!isActive) return undefined;
    function updateMotions() {
      const nowMs = getNowMs();
      setMotions((previousMotions) => {
        const nextMotions = updateTrainMotions(network, previousMotions, positions, nowMs);
        return nextMotions.length > 0 ? nextMotions : NO_MOTIONS;
      });
    }
    updateMotions();
    // When a poll is late or lost, markers continue from the last one.
    const intervalId = setInterval(updateMotions, MOVE_DURATION_MS);
    return () => clearInterval(intervalId);
  }, [isActive, positions]);

  // Markers are placed afresh after a pause, so that none has a distance to make up.
  if (!isActive && motions.length > 0) setMotions(NO_MOTIONS);

  return { motions, frameTimeMs: useFrameClock(motions.length > 0) };
}
