import { useIsFocused } from '@react-navigation/native';
import { useDeviceStore } from '@/stores/deviceStore';

/** The one condition for polling and animation: the screen is focused and the app is open. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useDeviceStore((device) => device.isForeground);
  return isFocused && isForeground;
}
