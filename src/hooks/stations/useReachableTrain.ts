import { getBoardableDirections, type ProjectedArrival } from '@bora/core';
import { useMemo } from 'react';
import { network } from '@/constants/network';
import { useSnapshot } from '@/hooks/feed/useSnapshot';
import { useClockValue } from '@/hooks/useClockValue';
import { findReachableTrain, listBoardableTrains } from '@/services/departures/trainAdvice';
import { useLiveArrivals } from './useArrivals';

/** The station's first live train, in any direction, that a walk of `walkSeconds` reaches. */
export function useReachableTrain(
  stationId: string,
  walkSeconds: number,
): ProjectedArrival | undefined {
  const arrivals = useLiveArrivals(getBoardableDirections(network, stationId));
  const lines = useSnapshot('status', (snapshot) => snapshot.lines);
  const trains = useMemo(
    () => listBoardableTrains(stationId, arrivals, lines ?? []),
    [stationId, arrivals, lines],
  );
  return useClockValue((nowMs) => findReachableTrain(trains, walkSeconds, nowMs));
}
