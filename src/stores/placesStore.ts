import { z } from 'zod';
import { placeSchema } from '@/services/places/place';
import { createPersistedStore } from './createPersistedStore';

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
