import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { SNAPSHOT_QUERY_KEY } from '@/hooks/feed/useSnapshot';
import { tickClock } from '@/stores/clockStore';
import { useDeviceStore } from '@/stores/deviceStore';

/** NetInfo can miss a reconnection in the background, so polls continue and overrule it. */
function watchConnectivity(queryClient: QueryClient): () => void {
  let isOnline = true;

  async function handleChange({ isConnected }: NetInfoState) {
    isOnline = isConnected !== false;
    if (isOnline && !useDeviceStore.getState().isOnline) {
      await queryClient.refetchQueries({ queryKey: SNAPSHOT_QUERY_KEY, type: 'active' });
    }
    useDeviceStore.setState({ isOnline });
  }

  // NetInfo's reachability probe calls Google. The polls already tell if the relay is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => void handleChange(state));
}

function watchAppState(queryClient: QueryClient): () => void {
  function handleChange(appState: AppStateStatus) {
    const isForeground = appState !== 'background';
    tickClock();
    useDeviceStore.setState({ isForeground });
    // The refetch on resume would otherwise wait for a request whose connection has closed.
    if (!isForeground) void queryClient.cancelQueries({ queryKey: SNAPSHOT_QUERY_KEY });
  }

  // When Android recreates its activity, the app remounts with the stores of the previous mount.
  handleChange(AppState.currentState);
  const subscription = AppState.addEventListener('change', handleChange);
  return () => subscription.remove();
}

/** Mirrors connectivity and the app's foreground state into the device store. */
export function useDeviceMonitor(): void {
  const queryClient = useQueryClient();
  useEffect(() => watchConnectivity(queryClient), [queryClient]);
  useEffect(() => watchAppState(queryClient), [queryClient]);
}
