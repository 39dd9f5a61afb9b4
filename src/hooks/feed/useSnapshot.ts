import { queryOptions, useQuery } from '@tanstack/react-query';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { fetchSnapshot, type SnapshotName, type Snapshots } from '@/services/feed/snapshotService';
import { isConnectionError } from '@/services/relay/relayClient';
import { correctClockDrift } from '@/stores/clockStore';
import { useDeviceStore } from '@/stores/deviceStore';
import { cacheSnapshot, useSnapshotCacheStore } from '@/stores/snapshotCacheStore';

export const POLL_INTERVALS_MS: Record<SnapshotName, number> = {
  arrivals: 15_000,
  positions: 10_000,
  status: 15_000,
  rideTimes: 60_000,
};

/** Moving between screens within this time does not fetch again. */
const STALE_TIME_MS = 3000;

export const SNAPSHOT_QUERY_KEY = ['snapshot'];

export function getSnapshotQueryKey(name: SnapshotName) {
  return [...SNAPSHOT_QUERY_KEY, name];
}

function useSnapshotOptions<Name extends SnapshotName>(name: Name) {
  const { relayClient } = useDependencies();
  return queryOptions<Snapshots[Name]>({
    queryKey: getSnapshotQueryKey(name),
    async queryFn() {
      const wasOffline = !useDeviceStore.getState().isOnline;
      const snapshot = await fetchSnapshot(relayClient, name);
      if (wasOffline) useDeviceStore.setState({ isOnline: true });
      correctClockDrift();
      cacheSnapshot(name, snapshot);
      return snapshot;
    },
    // The first request after a resume often meets a connection that the system has closed.
    retry: (failureCount, error) => failureCount === 0 && isConnectionError(error),
    retryDelay: 0,
    initialData: () => useSnapshotCacheStore.getState().snapshots[name],
    initialDataUpdatedAt: 0,
    staleTime: STALE_TIME_MS,
    gcTime: Infinity,
  });
}

/** Polls while the screen is active, without re-rendering it. Returns a manual refresh. */
export function useSnapshotPolling(name: SnapshotName): () => Promise<unknown> {
  const { refetch } = useQuery({
    ...useSnapshotOptions(name),
    enabled: useIsScreenActive(),
    refetchInterval: POLL_INTERVALS_MS[name],
    notifyOnChangeProps: [],
  });
  return refetch;
}

/**
 * Reads the latest snapshot, which may be old: see `useFeedState`. With `select`, the component
 * re-renders only when the selected data changes by deep comparison.
 */
export function useSnapshot<Name extends SnapshotName, Selection = Snapshots[Name]>(
  name: Name,
  select?: (snapshot: Snapshots[Name]) => Selection,
): Selection | undefined {
  return useQuery({ ...useSnapshotOptions(name), enabled: false, select }).data;
}
