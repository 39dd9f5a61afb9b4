import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { mapColors } from '@/constants/mapColors';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { DiagramGeometry } from '@/services/map/diagram/diagramGeometry';
import {
  DIAGRAM_FONT_SIZE,
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  RIVER_LAYOUT,
} from '@/services/map/diagram/diagramLayout';
import { DiagramLine } from './DiagramLine';
import { DiagramStationMark } from './DiagramStationMark';

/** A phone scales the SVG as a bitmap, so it is drawn larger while zoomed in to stay sharp. */
const ZOOMED_RESOLUTION = 2;

interface DiagramArtworkProps {
  geometry: DiagramGeometry;
  isZoomed: boolean;
}

/** Everything that does not move. Trains are separate views, so a frame never redraws this. */
export const DiagramArtwork = memo(function DiagramArtwork({
  geometry,
  isZoomed,
}: DiagramArtworkProps) {
  const { t } = useTranslation();
  const colors = mapColors[useAppTheme().scheme];
  const resolution = isZoomed ? ZOOMED_RESOLUTION : 1;
  const size = { width: DIAGRAM_WIDTH * resolution, height: DIAGRAM_HEIGHT * resolution };

  return (
    <View aria-hidden style={[styles.artwork, size, { transform: [{ scale: 1 / resolution }] }]}>
      <Svg {...size} viewBox={`0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}`}>
        <Path d={RIVER_LAYOUT.path} fill={colors.water} />
        <Text
          {...RIVER_LAYOUT.label}
          textAnchor="end"
          fontSize={DIAGRAM_FONT_SIZE}
          fontStyle="italic"
          fill={colors.waterLabel}
        >
          {t('map.river')}
        </Text>
        {geometry.lines.map((line) => (
          <DiagramLine key={line.lineId} {...line} />
        ))}
        {geometry.stations.map((station) => (
          <DiagramStationMark key={station.id} station={station} colors={colors} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  artwork: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
});
