import Ionicons from '@expo/vector-icons/Ionicons';
import type { StyleProp, TextStyle } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useAppTheme } from '@/contexts/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text', style }: IconProps) {
  const { colors } = useAppTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
