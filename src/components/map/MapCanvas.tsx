import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapColors } from '@/constants/mapColors';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useMapCamera, type CameraRequest } from '@/hooks/map/useMapCamera';
import { useMapOverlays, type MapContent } from '@/hooks/map/useMapOverlays';
import { buildBaseStyle } from '@/services/map/baseStyle';
import type { PressTarget } from '@/services/map/pressTarget';
import { BasemapCredits } from './BasemapCredits';
import { StatusBarScrim } from './StatusBarScrim';

interface MapCanvasProps extends MapContent {
  /** What a screen reader says in place of the picture. */
  label: string;
  camera: CameraRequest;
  /** The height that panels cover. The credits sit above it. */
  bottomInset: number;
  onPress?: (target: PressTarget | null) => void;
}

/** A themed geographic map that fills its parent. */
export function MapCanvas({ label, camera, bottomInset, onPress, ...content }: MapCanvasProps) {
  const { MapView, basemap } = useDependencies();
  const colors = mapColors[useAppTheme().scheme];
  const baseStyle = useMemo(() => buildBaseStyle(basemap, colors), [basemap, colors]);
  const overlays = useMapOverlays(content);
  const cameraProps = useMapCamera(camera);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.land }]}>
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        <MapView
          {...cameraProps}
          baseStyle={baseStyle}
          overlays={overlays}
          labels={content.geometry.labels}
          onPress={(target) => onPress?.(target)}
        />
      </View>
      <StatusBarScrim color={colors.land} />
      {basemap && <BasemapCredits provider={basemap.provider} bottomInset={bottomInset} />}
    </View>
  );
}
