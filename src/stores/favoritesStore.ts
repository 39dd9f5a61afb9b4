import { favoriteSchema } from '@bora/core';
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

export const useFavoritesStore = createPersistedStore({
  name: 'favorites',
  version: 1,
  schema: z.object({ favorites: z.array(favoriteSchema) }),
  createInitialState: () => ({ favorites: [] }),
});

export function toggleFavorite(stationId: string): void {
  useFavoritesStore.setState(({ favorites }) => ({
    favorites: favorites.some((favorite) => favorite.stationId === stationId)
      ? favorites.filter((favorite) => favorite.stationId !== stationId)
      : [...favorites, { stationId, addedAt: new Date().toISOString() }],
  }));
}
