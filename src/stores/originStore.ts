import { originSchema } from '@bora/core';
import { z } from 'zod';
import type { Place } from '@/services/places/place';
import { createPersistedStore } from './createPersistedStore';
import { updateSettings } from './settingsStore';

export const useOriginStore = createPersistedStore({
  name: 'origin',
  version: 1,
  schema: z.object({ addressOrigin: originSchema.nullable() }),
  createInitialState: () => ({ addressOrigin: null }),
});

export function selectAddressOrigin({ label, lat, lon }: Place): void {
  const updatedAt = new Date().toISOString();
  useOriginStore.setState({
    addressOrigin: { mode: 'address', label, lat, lon, heading: null, updatedAt },
  });
  updateSettings({ originMode: 'address' });
}
