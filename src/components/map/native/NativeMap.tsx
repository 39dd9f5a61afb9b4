import {
  Camera,
  Images,
  Map as MapLibreMap,
  type CameraRef,
  type MapRef,
  type PressEvent,
} from '@maplibre/maplibre-react-native';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';
import { DETAIL_MIN_ZOOM } from '@/services/map/labelLayers';
import { MAX_ZOOM, MIN_ZOOM } from '@/services/map/camera';
import type { MapViewProps } from '@/services/map/mapDependencies';
import { MAP_IMAGES } from '@/services/map/mapImages';
import { findPressTarget } from '@/services/map/pressTarget';
import { FallbackLabels } from './FallbackLabels';
import { OverlaySource } from './OverlaySource';
import { useHasGlyphFailure } from './useHasGlyphFailure';

export function NativeMap({ ref, ...props }: MapViewProps) {
  const { baseStyle, overlays, labels, initialCamera, onReady, onPress } = props;
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [isDetailZoom, setIsDetailZoom] = useState(false);
  const hasGlyphs = !useHasGlyphFailure() && baseStyle.glyphs !== undefined;
  const insets = useSafeAreaInsets();
  // On Android, MapLibre adds the safe area to the compass position itself.
  const appliedTopInset = Platform.OS === 'android' ? insets.top : 0;
  const drawnOverlays = overlays.filter((overlay) => hasGlyphs || overlay.id !== 'labels');

  useImperativeHandle(ref, () => ({
    moveCamera: ({ bounds, padding }, duration) =>
      cameraRef.current?.fitBounds(bounds, { padding, duration, bearing: 0, easing: 'ease' }),
  }));

  async function handlePress({ point, lngLat: [lon, lat] }: PressEvent) {
    const layers = drawnOverlays.flatMap((overlay) => overlay.layers.map((layer) => layer.id));
    const target = await findPressTarget({
      screenPoint: point,
      coordinates: { lat, lon },
      queryFeatures: (box) => mapRef.current?.queryRenderedFeatures(box, { layers }) ?? [],
    });
    onPress(target);
  }

  return (
    <MapLibreMap
      ref={mapRef}
      testID="native-map"
      mapStyle={baseStyle}
      // A SurfaceView ignores the opacity and transforms of screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      touchPitch={false}
      compass
      compassHiddenFacingNorth
      compassPosition={{ top: initialCamera.padding.top - appliedTopInset, right: spacing.md }}
      onDidFinishLoadingStyle={onReady}
      onRegionDidChange={({ nativeEvent }) => setIsDetailZoom(nativeEvent.zoom >= DETAIL_MIN_ZOOM)}
      onPress={({ nativeEvent }) => void handlePress(nativeEvent)}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialCamera}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      <Images images={MAP_IMAGES} />
      {drawnOverlays.map((overlay) => (
        <OverlaySource key={overlay.id} {...overlay} />
      ))}
      {!hasGlyphs && (
        <FallbackLabels labels={labels} isDetailZoom={isDetailZoom} onPress={onPress} />
      )}
    </MapLibreMap>
  );
}
