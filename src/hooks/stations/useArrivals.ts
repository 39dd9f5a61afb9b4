import type { Arrival, PlatformIds } from '@bora/core';
import { useFeedState } from '@/hooks/feed/useFeedState';
import { useSnapshot } from '@/hooks/feed/useSnapshot';
import { useClockValue } from '@/hooks/useClockValue';
import {
  selectCachedArrivals,
  selectLiveArrivals,
  selectPlatformArrivals,
} from '@/services/departures/visibleArrivals';

/** The trains to show for one platform, live or cached, soonest first. */
export function usePlatformArrivals(platform: PlatformIds) {
  const isLive = useFeedState('arrivals') === 'live';
  const listedArrivals = useSnapshot('arrivals', (snapshot) =>
    selectPlatformArrivals(snapshot.arrivals, platform),
  );
  const selectArrivals = isLive ? selectLiveArrivals : selectCachedArrivals;
  const arrivals = useClockValue((nowMs) => selectArrivals(listedArrivals ?? [], nowMs));
  return { arrivals, isLive };
}

/** The live arrivals at every station of `directions`; none while the feed is not live. */
export function useLiveArrivals(directions: { id: string }[]): Arrival[] {
  const isLive = useFeedState('arrivals') === 'live';
  const listedArrivals = useSnapshot('arrivals', ({ arrivals }) =>
    arrivals.filter((arrival) => directions.some(({ id }) => id === arrival.directionId)),
  );
  return useClockValue((nowMs) => (isLive ? selectLiveArrivals(listedArrivals ?? [], nowMs) : []));
}
