import { notifyManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { getFeedState, type FeedState } from '@/services/feed/feedState';
import type { SnapshotName, Snapshots } from '@/services/feed/snapshotService';
import { useClockStore } from '@/stores/clockStore';
import { useDeviceStore } from '@/stores/deviceStore';
import { getSnapshotQueryKey } from './useSnapshot';

export type TimestampedSnapshotName = Exclude<SnapshotName, 'rideTimes'>;

function subscribeToConditions(queryClient: QueryClient, listener: () => void): () => void {
  const unsubscribeFunctions = [
    useClockStore.subscribe(listener),
    useDeviceStore.subscribe(listener),
    queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === 'updated') notifyManager.schedule(listener);
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

function readFeedState(queryClient: QueryClient, name: TimestampedSnapshotName): FeedState {
  const query = queryClient.getQueryState<Snapshots[typeof name]>(getSnapshotQueryKey(name));
  const settledAtMs = query ? Math.max(query.dataUpdatedAt, query.errorUpdatedAt) : 0;
  const { isOnline, isForeground } = useDeviceStore.getState();
  return getFeedState({
    isOnline,
    isForeground,
    snapshot: query?.data,
    pollGapMs: Date.now() - settledAtMs,
    nowMs: useClockStore.getState().nowMs,
  });
}

/** Whether the snapshot may be shown as live. Re-renders only when the state changes. */
export function useFeedState(name: TimestampedSnapshotName): FeedState {
  const queryClient = useQueryClient();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToConditions(queryClient, listener),
    [queryClient],
  );
  return useSyncExternalStore(subscribe, () => readFeedState(queryClient, name));
}
