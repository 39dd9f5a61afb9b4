import { useMemo, useState } from 'react';
import { useIsOriginCurrent } from '@/hooks/origin/useOrigin';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import type { Place } from '@/services/places/place';
import { buildTripPlan, type TripPlan } from '@/services/trip/tripPlan';
import { createTripQuery } from '@/services/trip/tripQuery';
import { useTripStore } from '@/stores/tripStore';
import { useTripFeed } from './useTripFeed';
import { useDirectWalk, useEndpointWalks } from './useTripWalks';

function useCurrentPlan(from: Place | null, to: Place | null): TripPlan | null {
  const feed = useTripFeed();
  const time = useTripStore((trip) => trip.time);
  const isFromOrigin = useTripStore((trip) => trip.from === 'origin');
  const isStartCurrent = useIsOriginCurrent() || !isFromOrigin;
  const access = useEndpointWalks(from);
  const egress = useEndpointWalks(to);
  const { walk, isPending: isWalkPending } = useDirectWalk(from, to);
  const isPending = access.isPending || egress.isPending || isWalkPending;
  const isReady = useIsScreenActive() && from !== null && to !== null && !isPending;

  return useMemo(() => {
    if (!isReady) return null;
    const query = createTripQuery(feed, time, access.walks, egress.walks);
    return buildTripPlan(query, walk, feed.isLive && isStartCurrent);
  }, [isReady, feed, time, access.walks, egress.walks, walk, isStartCurrent]);
}

/**
 * Null until both places and their walks are known. While the walks reload for the same trip, as
 * when the rider moves, the previous plan stays.
 */
export function useTripPlan(from: Place | null, to: Place | null): TripPlan | null {
  const trip = useTripStore();
  const plan = useCurrentPlan(from, to);
  const [previous, setPrevious] = useState({ trip, plan });
  if (plan && plan !== previous.plan) setPrevious({ trip, plan });
  return plan ?? (from && to && previous.trip === trip ? previous.plan : null);
}
