import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { recordWriteResult } from './deviceStore';

const monitoredStorage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value).then(
      () => recordWriteResult(key, true),
      () => recordWriteResult(key, false),
    ),
};

interface PersistedStoreOptions<State> {
  name: string;
  version: number;
  schema: z.ZodType<State>;
  createInitialState: () => NoInfer<State>;
}

/** A store saved under `bora.<name>`. A stored value that fails `schema` resets this store only. */
export function createPersistedStore<State>(options: PersistedStoreOptions<State>) {
  const { name, version, schema, createInitialState } = options;
  const store = create<State>()(
    persist(createInitialState, {
      name: `bora.${name}`,
      version,
      storage: createJSONStorage(() => monitoredStorage),
      skipHydration: true,
      merge: (storedState, initialState) => schema.safeParse(storedState).data ?? initialState,
    }),
  );

  return Object.assign(store, {
    resetState: () => void store.setState(createInitialState(), true),
    saveState: () => void store.setState(store.getState()),
  });
}
