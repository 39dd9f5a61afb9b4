import { useMemo } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import { mapColors } from '@/constants/mapColors';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useSnapshot } from '@/hooks/feed/useSnapshot';
import { useOrigin } from '@/hooks/origin/useOrigin';
import type { MapOverlay } from '@/services/map/mapDependencies';
import {
  buildGeometryFeatures,
  buildLineFeatures,
  buildPinFeatures,
  NO_FEATURES,
  type MapPin,
} from '@/services/map/overlayFeatures';
import { buildOverlayLayers, OVERLAY_IDS } from '@/services/map/overlayLayers';
import type { MapGeometry } from '@/services/map/trackGeometry';
import { useRiderFeatures } from './useRiderFeatures';

export interface MapContent {
  geometry: MapGeometry;
  pins: MapPin[];
  /** A route keeps its line colours: it may be for a time when a line now closed has reopened. */
  isRoute?: boolean;
  trainFeatures?: DerivedValue<string>;
  selectedTrainId?: string | null;
}

/** `content` with the state of the lines and the rider's dot, in the current theme. */
export function useMapOverlays(content: MapContent): MapOverlay[] {
  const { geometry, pins, isRoute, trainFeatures, selectedTrainId = null } = content;
  const colors = mapColors[useAppTheme().scheme];
  const lines = useSnapshot('status', (status) => (isRoute ? [] : status.lines));
  const origin = useOrigin();

  const geometryFeatures = useMemo(() => buildGeometryFeatures(geometry), [geometry]);
  const lineFeatures = useMemo(
    () => buildLineFeatures(geometry.tracks, lines ?? [], colors),
    [geometry, lines, colors],
  );
  const riderFeatures = useRiderFeatures(origin?.mode === 'gps' ? origin : null);
  const layers = useMemo(
    () => buildOverlayLayers(colors, selectedTrainId),
    [colors, selectedTrainId],
  );

  const data = {
    ...geometryFeatures,
    lines: lineFeatures,
    trains: trainFeatures ?? NO_FEATURES,
    rider: riderFeatures,
    pins: buildPinFeatures(pins),
  };
  return OVERLAY_IDS.map((id) => ({ id, data: data[id], layers: layers[id] }));
}
