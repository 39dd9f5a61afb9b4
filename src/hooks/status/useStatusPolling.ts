import { useState } from 'react';
import { useSnapshotPolling } from '@/hooks/feed/useSnapshot';

/** Polls the line states, the positions for train counts and the arrivals for headways. */
export function useStatusPolling() {
  const refetchStatus = useSnapshotPolling('status');
  const refetchPositions = useSnapshotPolling('positions');
  const refetchArrivals = useSnapshotPolling('arrivals');
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshStatus(): void {
    setIsRefreshing(true);
    void Promise.all([refetchStatus(), refetchPositions(), refetchArrivals()]).finally(() =>
      setIsRefreshing(false),
    );
  }

  return { isRefreshing, refreshStatus };
}
