import { Marker } from '@maplibre/maplibre-react-native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { mapColors } from '@/constants/mapColors';
import type { Theme } from '@/constants/theme';
import { useStyleSheet } from '@/hooks/useStyleSheet';
import { calculateLabelOffset } from '@/services/map/labelGeometry';
import { LABEL_OFFSET_POINTS } from '@/services/map/labelLayers';
import type { MapViewProps } from '@/services/map/mapDependencies';

interface FallbackLabelsProps extends Pick<MapViewProps, 'labels' | 'onPress'> {
  isDetailZoom: boolean;
}

/** Station names as native views. Without glyphs, MapLibre Native draws no text of its own. */
export function FallbackLabels({ labels, isDetailZoom, onPress }: FallbackLabelsProps) {
  const styles = useStyleSheet(buildStyles);

  return labels
    .filter(({ group }) => (isDetailZoom ? group !== 'overview' : group === 'overview'))
    .map(({ stationId, group, lat, lon, anchor, text, textAlign }) => {
      const offset = calculateLabelOffset(anchor, LABEL_OFFSET_POINTS);
      return (
        <Marker
          key={`${group}:${stationId}`}
          lngLat={[lon, lat]}
          anchor={anchor}
          offset={[offset.x, offset.y]}
          onPress={(event) => {
            event.stopPropagation();
            onPress({ kind: 'station', stationId });
          }}
        >
          <View collapsable={false}>
            <AppText
              variant={group === 'minor' ? 'caption' : 'captionStrong'}
              maxFontSizeMultiplier={1}
              style={[styles.label, { textAlign }]}
            >
              {text}
            </AppText>
          </View>
        </Marker>
      );
    });
}

const buildStyles = ({ scheme }: Theme) =>
  StyleSheet.create({
    label: { lineHeight: 14, textShadowColor: mapColors[scheme].labelHalo, textShadowRadius: 2 },
  });
