import { useCallback, useEffect } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useClockValue } from '@/hooks/useClockValue';
import { getClockOffsetMs, getNowMs } from '@/services/relay/serverClock';

/** The relay's clock on the UI thread, advanced on every frame while `isRunning`. */
export function useFrameClock(isRunning: boolean): SharedValue<number> {
  const frameTimeMs = useSharedValue(getNowMs());
  const clockOffsetMs = useClockValue(getClockOffsetMs);

  const advanceClock = useCallback(() => {
    'worklet';
    frameTimeMs.set(Date.now() + clockOffsetMs);
  }, [frameTimeMs, clockOffsetMs]);
  const frameCallback = useFrameCallback(advanceClock, false);
  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);

  return frameTimeMs;
}
