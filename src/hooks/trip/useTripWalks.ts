import { scaleWalkSeconds, type Coordinates } from '@bora/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useNearbyWalks } from '@/hooks/origin/useWalks';
import type { Place } from '@/services/places/place';
import { loadDirectWalk } from '@/services/trip/directWalk';
import { getOriginKey } from '@/services/walks/walkService';
import { useSettingsStore } from '@/stores/settingsStore';
import { useStreetsStore } from '@/stores/streetsStore';

/** The walks between `place` and the stations in range. A station's own platform is 0 s away. */
export function useEndpointWalks(place: Place | null) {
  const { walks: nearbyWalks, isPending } = useNearbyWalks(place);
  const stationId = place?.stationId;
  const walks = useMemo(
    () =>
      nearbyWalks.map((walk) =>
        walk.stationId === stationId ? { ...walk, seconds: 0, isApproximate: false } : walk,
      ),
    [nearbyWalks, stationId],
  );
  return { walks, isPending };
}

/** The walk from door to door, at the rider's pace. */
export function useDirectWalk(from: Coordinates | null, to: Coordinates | null) {
  const streets = useStreetsStore((state) => state.streets);
  const pace = useSettingsStore((settings) => settings.walkingPace);
  const { data, isPending } = useQuery({
    queryKey: ['directWalk', from && getOriginKey(from), to && getOriginKey(to), streets?.etag],
    queryFn: () => (from && to ? loadDirectWalk(from, to, streets?.router) : null),
    select: (walk) => walk && { ...walk, seconds: scaleWalkSeconds(walk.seconds, pace) },
    gcTime: 0,
  });
  return { walk: data ?? null, isPending };
}
