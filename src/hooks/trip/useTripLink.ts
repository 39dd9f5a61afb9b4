import { findStation } from '@bora/core';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect } from 'react';
import { network } from '@/constants/network';
import type { TabParams } from '@/navigation/routes';
import { createStationPlace, type Place } from '@/services/places/place';
import { updateTrip } from '@/stores/tripStore';

function findStationPlace(stationId = ''): Place | null {
  const station = findStation(network, stationId);
  return station ? createStationPlace(station) : null;
}

/** Fills the trip from a link's station ids. An unknown id leaves its field at the default. */
export function useTripLink(): void {
  const { params } = useRoute<RouteProp<TabParams, 'Trip'>>();
  useEffect(() => {
    if (!params?.from && !params?.to) return;
    updateTrip({
      from: findStationPlace(params.from) ?? 'origin',
      to: findStationPlace(params.to),
      time: { mode: 'now' },
    });
  }, [params]);
}
