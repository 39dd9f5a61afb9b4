import { useMemo } from 'react';
import { useOrigin } from '@/hooks/origin/useOrigin';
import { useNearbyWalks } from '@/hooks/origin/useWalks';
import { buildStationListItems, type StationListItem } from '@/services/stations/stationListItems';
import { useFavoritesStore } from '@/stores/favoritesStore';
import { useIsLocating } from './useIsLocating';

export function useStationListItems(query: string): StationListItem[] {
  const favorites = useFavoritesStore((state) => state.favorites);
  const origin = useOrigin();
  const isLocating = useIsLocating();
  const { walks: nearbyWalks, isPending } = useNearbyWalks(origin);
  const settledState = origin ? 'known' : 'missing';
  const originState = isLocating || isPending ? 'pending' : settledState;

  return useMemo(() => {
    const favoriteIds = favorites.map((favorite) => favorite.stationId);
    return buildStationListItems({ query, favoriteIds, originState, nearbyWalks });
  }, [query, favorites, originState, nearbyWalks]);
}
