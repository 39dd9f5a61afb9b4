import { Circle, Text } from 'react-native-svg';
import type { MapColors } from '@/constants/mapColors';
import type { DiagramStation } from '@/services/map/diagram/diagramGeometry';
import { DIAGRAM_FONT_SIZE } from '@/services/map/diagram/diagramLayout';
import { LINE_HEIGHT_EMS } from '@/services/map/labelGeometry';

const BASELINE_EMS = 0.9;

const CIRCLE_SIZES = {
  stop: { r: 2.6, strokeWidth: 0.6, strokeOpacity: 0.45 },
  interchange: { r: 6.5, strokeWidth: 2.5 },
};

const TEXT_ANCHORS = {
  left: { textAnchor: 'start', widthFraction: 0 },
  center: { textAnchor: 'middle', widthFraction: 0.5 },
  right: { textAnchor: 'end', widthFraction: 1 },
} as const;

interface DiagramStationMarkProps {
  station: DiagramStation;
  colors: MapColors;
}

export function DiagramStationMark({ station, colors }: DiagramStationMarkProps) {
  const { x, y, kind, isMajor, textLines, textAlign, labelBox } = station;
  const { textAnchor, widthFraction } = TEXT_ANCHORS[textAlign];

  return (
    <>
      <Circle
        cx={x}
        cy={y}
        {...CIRCLE_SIZES[kind]}
        fill={colors.stationFill}
        stroke={colors.stationStroke}
      />
      {textLines.map((text, lineIndex) => (
        <Text
          key={text}
          x={labelBox.x + labelBox.width * widthFraction}
          y={labelBox.y + (BASELINE_EMS + lineIndex * LINE_HEIGHT_EMS) * DIAGRAM_FONT_SIZE}
          textAnchor={textAnchor}
          fontSize={DIAGRAM_FONT_SIZE}
          fontWeight={isMajor ? '700' : '400'}
          fill={colors.label}
        >
          {text}
        </Text>
      ))}
    </>
  );
}
