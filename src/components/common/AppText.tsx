import { Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, typography, type ColorName } from '@/constants/theme';
import { useAppTheme } from '@/contexts/ThemeContext';

/** Large type grows less than body text, as it does in the system's own text styles. */
const MAX_FONT_GROWTH = 18;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps) {
  const { colors } = useAppTheme();
  const textStyle = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, 1 + MAX_FONT_GROWTH / textStyle.fontSize)}
      style={[textStyle, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
