import { DAY_MS, walkEstimateSchema, type WalkEstimate } from '@bora/core';
import { z } from 'zod';
import type { WalkCache } from '@/services/walks/walkService';
import { createPersistedStore } from './createPersistedStore';

const WALK_LIFETIME_MS = DAY_MS;
export const MAX_CACHED_WALK_COUNT = 200;

export const useWalkCacheStore = createPersistedStore({
  name: 'walkCache',
  version: 1,
  schema: z.object({ walks: z.array(walkEstimateSchema) }),
  createInitialState: () => ({ walks: [] }),
});

function getUnexpiredWalks(): WalkEstimate[] {
  const { walks } = useWalkCacheStore.getState();
  return walks.filter((walk) => Date.now() - Date.parse(walk.computedAt) < WALK_LIFETIME_MS);
}

export const walkCache: WalkCache = {
  readWalks: (originKey) => getUnexpiredWalks().filter((walk) => walk.originKey === originKey),
  addWalks(newWalks) {
    const walks = [...getUnexpiredWalks(), ...newWalks].slice(-MAX_CACHED_WALK_COUNT);
    useWalkCacheStore.setState({ walks });
  },
};
