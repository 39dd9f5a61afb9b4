import { getDirection, isArrivalFresh, type ArrivalsSnapshot, type PlatformIds } from '@bora/core';
import { network } from '@/constants/network';
import { useFeedState } from '@/hooks/feed/useFeedState';
import { useLineState } from '@/hooks/feed/useLineState';
import { useSnapshot } from '@/hooks/feed/useSnapshot';
import { useClockValue } from '@/hooks/useClockValue';
import {
  getNoTrainsReason,
  getReopeningMs,
  type NetworkActivity,
  type NoTrainsReason,
} from '@/services/departures/noTrainsReason';

function hasFreshArrivals({ arrivals, updatedAt }: ArrivalsSnapshot): boolean {
  return (
    updatedAt !== null && arrivals.some((arrival) => isArrivalFresh(arrival, Date.parse(updatedAt)))
  );
}

function useNetworkActivity(): NetworkActivity {
  const feedState = useFeedState('arrivals');
  const hasArrivals = useSnapshot('arrivals', hasFreshArrivals) ?? false;
  return { feedState, hasLiveArrivals: feedState === 'live' && hasArrivals };
}

/** The network's first train while the metro is closed for the night, else null. */
export function useReopeningMs(): number | null {
  const activity = useNetworkActivity();
  return useClockValue((nowMs) => getReopeningMs(activity, nowMs));
}

export function useNoTrainsReason(platform: PlatformIds): NoTrainsReason {
  const activity = useNetworkActivity();
  const lineState = useLineState(getDirection(network, platform.directionId).lineId);
  return useClockValue((nowMs) => getNoTrainsReason(platform, { ...activity, lineState }, nowMs));
}
