import {
  getStation,
  MAX_WALK_SECONDS,
  scaleWalkSeconds,
  type Coordinates,
  type Station,
  type WalkEstimate,
} from '@bora/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { network } from '@/constants/network';
import {
  estimateApproximateWalk,
  findNearbyStations,
  getOriginKey,
  loadWalks,
} from '@/services/walks/walkService';
import { useSettingsStore } from '@/stores/settingsStore';
import { useStreetsStore } from '@/stores/streetsStore';
import { walkCache } from '@/stores/walkCacheStore';

interface WalksResult {
  /** Shortest first, at the rider's pace. */
  walks: WalkEstimate[];
  /** True for the moment in which `walks` is still empty or belongs to the previous origin. */
  isPending: boolean;
}

function useWalks(origin: Coordinates | null, stations: Station[]): WalksResult {
  const streets = useStreetsStore((state) => state.streets);
  const pace = useSettingsStore((settings) => settings.walkingPace);
  const stationIds = stations.map((station) => station.id).sort();

  const { data, isPending, isPlaceholderData } = useQuery({
    queryKey: ['walks', origin && getOriginKey(origin), stationIds, streets?.etag],
    queryFn: () => (origin ? loadWalks(origin, stations, streets?.router, walkCache) : []),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const hasOrigin = origin !== null;
  const walks = useMemo(
    () =>
      (hasOrigin && data ? data : [])
        .map((walk) => ({ ...walk, seconds: scaleWalkSeconds(walk.seconds, pace) }))
        .filter((walk) => walk.seconds <= MAX_WALK_SECONDS)
        .sort((left, right) => left.seconds - right.seconds),
    [hasOrigin, data, pace],
  );
  return { walks, isPending: hasOrigin && (isPending || isPlaceholderData) };
}

/** Walks to every station within walking range; none when `origin` is far from the network. */
export function useNearbyWalks(origin: Coordinates | null): WalksResult {
  return useWalks(origin, origin ? findNearbyStations(origin) : []);
}

/** The walk to one station; null without an origin or beyond `MAX_WALK_SECONDS`. */
export function useStationWalk(origin: Coordinates | null, stationId: string) {
  const station = getStation(network, stationId);
  const isWalkable = origin && estimateApproximateWalk(origin, station).seconds <= MAX_WALK_SECONDS;
  const { walks, isPending } = useWalks(origin, isWalkable ? [station] : []);
  return { walk: walks.find((walk) => walk.stationId === stationId) ?? null, isPending };
}
