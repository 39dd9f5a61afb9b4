import { routeSchema } from '@bora/core';
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

export const useRoutesStore = createPersistedStore({
  name: 'routes',
  version: 1,
  schema: z.object({ routes: z.array(routeSchema) }),
  createInitialState: () => ({ routes: [] }),
});
