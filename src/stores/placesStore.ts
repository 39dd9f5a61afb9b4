import { z } from 'zod';
import { placeSchema, type Place } from '@/services/places/place';
import { createPersistedStore } from './createPersistedStore';

const MAX_RECENT_PLACE_COUNT = 6;

export type SavedPlaceName = 'home' | 'work';

export const usePlacesStore = createPersistedStore({
  name: 'places',
  version: 1,
  schema: z.object({
    home: placeSchema.nullable(),
    work: placeSchema.nullable(),
    recentPlaces: z.array(placeSchema),
  }),
  createInitialState: () => ({ home: null, work: null, recentPlaces: [] }),
});

export function setSavedPlace(name: SavedPlaceName, place: Place | null): void {
  usePlacesStore.setState({ [name]: place });
}

export function addRecentPlace(place: Place): void {
  usePlacesStore.setState(({ recentPlaces }) => {
    const otherPlaces = recentPlaces.filter(
      ({ lat, lon }) => lat !== place.lat || lon !== place.lon,
    );
    return { recentPlaces: [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT) };
  });
}

export function clearRecentPlaces(): void {
  usePlacesStore.setState({ recentPlaces: [] });
}
