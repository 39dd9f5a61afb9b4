import { useState } from 'react';
import { useSnapshotPolling } from '@/hooks/feed/useSnapshot';
import { useDeviceStore } from '@/stores/deviceStore';

/** Polls the line states, the positions for train counts and the arrivals for headways. */
export function useStatusPolling() {
  const refetchStatus = useSnapshotPolling('status');
  const refetchPositions = useSnapshotPolling('positions');
  const refetchArrivals = useSnapshotPolling('arrivals');
  const isOnline = useDeviceStore((device) => device.isOnline);
  const [isRefetching, setIsRefetching] = useState(false);

  function refreshStatus(): void {
    setIsRefetching(true);
    void Promise.all([refetchStatus(), refetchPositions(), refetchArrivals()]).finally(() =>
      setIsRefetching(false),
    );
  }

  // An offline refetch is paused, and does not settle until the connection returns.
  return { isRefreshing: isRefetching && isOnline, refreshStatus };
}
