import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { mapColors } from '@/constants/mapColors';
import type { Theme } from '@/constants/theme';
import { useDiagramViewport } from '@/hooks/map/useDiagramViewport';
import { useTrainAnimation } from '@/hooks/map/useTrainAnimation';
import { useStyleSheet } from '@/hooks/useStyleSheet';
import { buildDiagramGeometry } from '@/services/map/diagram/diagramGeometry';
import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH } from '@/services/map/diagram/diagramLayout';
import { findDiagramTarget } from '@/services/map/diagram/diagramPressTarget';
import { getNowMs } from '@/services/relay/serverClock';
import type { NetworkViewProps } from '../networkViewProps';
import { StatusBarScrim } from '../StatusBarScrim';
import { DiagramArtwork } from './DiagramArtwork';
import { DiagramStationButtons } from './DiagramStationButtons';
import { DiagramTrain } from './DiagramTrain';

export function NetworkDiagram({
  topInset,
  bottomInset,
  selectedTrainId,
  onPress,
}: NetworkViewProps) {
  const styles = useStyleSheet(buildStyles);
  const { width, height } = useSafeAreaFrame();
  const [geometry] = useState(buildDiagramGeometry);
  const paths = useSharedValue(geometry.paths);
  const { motions, frameTimeMs } = useTrainAnimation();

  const frame = { x: 0, y: topInset, width, height: height - topInset - bottomInset };
  const { gesture, transformStyle, isZoomed } = useDiagramViewport(frame, (point, radius) =>
    onPress(findDiagramTarget(geometry, motions, { point, radius, nowMs: getNowMs() })),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.page}>
        <Animated.View testID="diagram" style={[styles.canvas, transformStyle]}>
          <View style={styles.water} />
          <DiagramArtwork geometry={geometry} isZoomed={isZoomed} />
          <DiagramStationButtons stations={geometry.stations} />
          {motions.map((motion) => (
            <DiagramTrain
              key={motion.markerId}
              motion={motion}
              paths={paths}
              frameTimeMs={frameTimeMs}
              isSelected={motion.position.trainId === selectedTrainId}
            />
          ))}
        </Animated.View>
        <StatusBarScrim color={styles.page.backgroundColor} />
      </View>
    </GestureDetector>
  );
}

const buildStyles = ({ colors, scheme }: Theme) =>
  StyleSheet.create({
    page: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.page },
    canvas: { width: DIAGRAM_WIDTH, height: DIAGRAM_HEIGHT, transformOrigin: 'left top' },
    // Continues the river to the bottom of any screen.
    water: {
      position: 'absolute',
      top: DIAGRAM_HEIGHT - 2,
      width: DIAGRAM_WIDTH,
      height: DIAGRAM_HEIGHT,
      backgroundColor: mapColors[scheme].water,
    },
  });
