import { arrivalsSnapshotSchema, statusSnapshotSchema } from '@bora/core';
import { z } from 'zod';
import type { SnapshotName, Snapshots } from '@/services/feed/snapshotService';
import { getClockOffsetMs } from '@/services/relay/serverClock';
import { createPersistedStore } from './createPersistedStore';

const snapshotsSchema = z
  .object({ arrivals: arrivalsSnapshotSchema, status: statusSnapshotSchema })
  .partial();

/** What the first frame after launch shows, and all that an offline launch has. */
export const useSnapshotCacheStore = createPersistedStore<{
  snapshots: Partial<Snapshots>;
  clockOffsetMs: number;
}>({
  name: 'snapshotCache',
  version: 1,
  schema: z.object({ snapshots: snapshotsSchema, clockOffsetMs: z.number() }),
  createInitialState: () => ({ snapshots: {}, clockOffsetMs: 0 }),
});

export function cacheSnapshot<Name extends SnapshotName>(name: Name, snapshot: Snapshots[Name]) {
  if (!(name in snapshotsSchema.shape)) return;
  useSnapshotCacheStore.setState(({ snapshots }) => ({
    snapshots: { ...snapshots, [name]: snapshot },
    clockOffsetMs: getClockOffsetMs(),
  }));
}
