import { settingsSchema } from '@bora/core';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

const schema = settingsSchema.extend({ isOnboarded: z.boolean() });
type StoredSettings = z.infer<typeof schema>;

export const useSettingsStore = createPersistedStore({
  name: 'settings',
  version: 1,
  schema,
  createInitialState: (): StoredSettings => ({
    theme: 'system',
    originMode: 'gps',
    walkingPace: 'average',
    installId: randomUUID(),
    isOnboarded: false,
  }),
});

export function updateSettings(changes: Partial<StoredSettings>): void {
  useSettingsStore.setState(changes);
}
