import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { limitPadding, type CameraTarget } from '@/services/map/camera';
import type { MapViewHandle, MapViewProps } from '@/services/map/mapDependencies';

const CAMERA_ANIMATION_MS = 600;

export interface CameraRequest extends CameraTarget {
  /** The camera moves only when this changes, so other updates never undo the rider's panning. */
  key: string;
}

/** Moves the camera only on a loaded, focused map: fitting bounds on any other can crash iOS. */
export function useMapCamera(
  request: CameraRequest,
): Pick<MapViewProps, 'ref' | 'initialCamera' | 'onReady'> {
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const durationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const [isReady, setIsReady] = useState(false);
  const [initialCamera] = useState(() => limitPadding(request, height));
  const mapRef = useRef<MapViewHandle>(null);
  const appliedKeyRef = useRef(request.key);

  useEffect(() => {
    if (!isReady || !isFocused || request.key === appliedKeyRef.current) return;
    appliedKeyRef.current = request.key;
    mapRef.current?.moveCamera(limitPadding(request, height), durationMs);
  }, [isReady, isFocused, request, height, durationMs]);

  return { ref: mapRef, initialCamera, onReady: () => setIsReady(true) };
}
