import { favoriteSchema } from '@bora/core';
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

export const useFavoritesStore = createPersistedStore({
  name: 'favorites',
  version: 1,
  schema: z.object({ favorites: z.array(favoriteSchema) }),
  createInitialState: () => ({ favorites: [] }),
});
