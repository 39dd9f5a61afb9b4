import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { network } from '@/constants/network';
import { useAppTheme } from '@/contexts/ThemeContext';

/** The city centre's interchanges, enlarged. The paths follow the order of `network.lines`. */
const LINE_PATHS = [
  'M-10 70 L365 445 H400',
  'M170 -10 V250 L100 320',
  'M340 -10 V366 L290 416',
  'M35 115 H400',
];
const INTERCHANGE_POINTS = [
  { cx: 35, cy: 115 },
  { cx: 170, cy: 115 },
  { cx: 340, cy: 115 },
  { cx: 170, cy: 250 },
];

export function LineArtwork() {
  const { colors } = useAppTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMin slice"
      style={StyleSheet.absoluteFill}
    >
      {LINE_PATHS.map((path, lineIndex) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={network.lines[lineIndex]?.colour}
          strokeWidth={12}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {INTERCHANGE_POINTS.map((point) => (
        <Circle
          key={`${point.cx},${point.cy}`}
          {...point}
          r={10}
          fill={colors.surface}
          stroke={colors.text}
          strokeWidth={3.5}
        />
      ))}
    </Svg>
  );
}
