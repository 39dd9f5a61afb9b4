import { LogManager } from '@maplibre/maplibre-react-native';
import { create } from 'zustand';
import { useDeviceStore } from '@/stores/deviceStore';

/** True from a failed glyph request until the phone next comes online. */
export const useHasGlyphFailure = create<boolean>(() => false);

// MapLibre Native reports this failure only in its log.
LogManager.onLog(({ message }) => {
  const isGlyphFailure = message.includes('Failed to load glyph range');
  if (isGlyphFailure) useHasGlyphFailure.setState(true);
  return isGlyphFailure;
});

useDeviceStore.subscribe((device, previousDevice) => {
  if (device.isOnline && !previousDevice.isOnline) useHasGlyphFailure.setState(false);
});
