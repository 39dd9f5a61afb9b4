import type { PlanarPoint } from '@bora/core';
import { G, Polyline } from 'react-native-svg';
import { mapColors } from '@/constants/mapColors';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useLineState } from '@/hooks/feed/useLineState';
import { DIAGRAM_STROKE_WIDTH } from '@/services/map/diagram/diagramLayout';
import { getLineColor } from '@/services/map/overlayFeatures';

interface DiagramLineProps {
  lineId: string;
  points: PlanarPoint[];
}

/** As on the map, a disrupted line is dashed, and a closed one is dashed and grey. */
export function DiagramLine({ lineId, points }: DiagramLineProps) {
  const { scheme, colors } = useAppTheme();
  const state = useLineState(lineId) ?? 'normal';
  const svgPoints = points.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <G fill="none" strokeLinejoin="round">
      <Polyline
        points={svgPoints}
        stroke={getLineColor(lineId, state, mapColors[scheme])}
        strokeWidth={DIAGRAM_STROKE_WIDTH}
        strokeLinecap="round"
      />
      {state !== 'normal' && (
        <Polyline
          testID={`diagram-dashes-${lineId}`}
          points={svgPoints}
          stroke={colors.page}
          strokeWidth={DIAGRAM_STROKE_WIDTH + 0.5}
          strokeDasharray={[4, 8]}
          strokeOpacity={0.7}
        />
      )}
    </G>
  );
}
