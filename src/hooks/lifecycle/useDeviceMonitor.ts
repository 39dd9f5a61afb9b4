import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { tickClock } from '@/stores/clockStore';
import { useDeviceStore } from '@/stores/deviceStore';

/** Mirrors connectivity and the app's foreground state into the device store. */
export function useDeviceMonitor(): void {
  useEffect(() => {
    // NetInfo's reachability probe calls Google. The polls already tell if the relay is reachable.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => {
      const isOnline = isConnected !== false;
      useDeviceStore.setState({ isOnline });
      onlineManager.setOnline(isOnline);
    });
  }, []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      tickClock();
      useDeviceStore.setState({ isForeground: appState !== 'background' });
    });
    return () => subscription.remove();
  }, []);
}
