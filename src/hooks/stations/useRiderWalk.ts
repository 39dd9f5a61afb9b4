import type { WalkEstimate } from '@bora/core';
import { useIsOriginCurrent, useOrigin } from '@/hooks/origin/useOrigin';
import { useStationWalk } from '@/hooks/origin/useWalks';
import { isAtStation } from '@/services/departures/trainAdvice';
import { useIsLocating } from './useIsLocating';

/** Only a `current` walk allows advice on when to leave. */
export type RiderWalk =
  | { kind: 'pending' | 'noOrigin' | 'tooFar'; walk: null }
  | { kind: 'current' | 'staleOrigin' | 'atStation'; walk: WalkEstimate };

/** The walk from the rider's origin to the station, or why there is none. */
export function useRiderWalk(stationId: string): RiderWalk {
  const origin = useOrigin();
  const isLocating = useIsLocating();
  const isOriginCurrent = useIsOriginCurrent();
  const { walk, isPending } = useStationWalk(origin, stationId);

  if (!origin) return { kind: isLocating ? 'pending' : 'noOrigin', walk: null };
  if (!walk) return { kind: isPending ? 'pending' : 'tooFar', walk: null };
  if (!isOriginCurrent) return { kind: 'staleOrigin', walk };
  return { kind: isAtStation(origin, stationId) ? 'atStation' : 'current', walk };
}
