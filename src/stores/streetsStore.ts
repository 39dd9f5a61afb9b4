import { DAY_MS } from '@bora/core';
import { create } from 'zustand';
import {
  loadStoredStreets,
  revalidateStreets,
  type DatasetDependencies,
} from '@/services/streets/datasetService';
import type { LoadedStreets } from '@/services/streets/streetServices';

const REVALIDATION_INTERVAL_MS = DAY_MS;

interface StreetsState {
  /** Null until a dataset is loaded. A failed refresh leaves the loaded one in use. */
  streets: LoadedStreets | null;
  refreshStatus: 'idle' | 'running' | 'failed';
  /** Between 0 and 1. */
  downloadProgress: number;
  revalidatedAtMs: number;
}

export const useStreetsStore = create<StreetsState>()(() => ({
  streets: null,
  refreshStatus: 'idle',
  downloadProgress: 0,
  revalidatedAtMs: 0,
}));

/** Loads the stored dataset if none is loaded, then revalidates it at most once a day. */
export async function refreshStreets(dependencies: DatasetDependencies): Promise<void> {
  const { getState, setState } = useStreetsStore;
  const isDue = Date.now() - getState().revalidatedAtMs >= REVALIDATION_INTERVAL_MS;
  if (!isDue || getState().refreshStatus === 'running') return;

  setState({ refreshStatus: 'running', downloadProgress: 0 });
  if (!getState().streets) setState({ streets: await loadStoredStreets(dependencies) });
  try {
    const streets = await revalidateStreets(dependencies, getState().streets, (downloadProgress) =>
      setState({ downloadProgress }),
    );
    setState({ streets, refreshStatus: 'idle', revalidatedAtMs: Date.now() });
  } catch {
    setState({ refreshStatus: 'failed' });
  }
}
