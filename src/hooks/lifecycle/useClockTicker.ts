import { useEffect } from 'react';
import { TICK_INTERVAL_MS, tickClock } from '@/stores/clockStore';
import { useDeviceStore } from '@/stores/deviceStore';

/** Runs the app's one clock tick while the app is in the foreground. */
export function useClockTicker(): void {
  const isForeground = useDeviceStore((device) => device.isForeground);

  useEffect(() => {
    if (!isForeground) return undefined;
    const intervalId = setInterval(tickClock, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isForeground]);
}
