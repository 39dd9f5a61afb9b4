import { StyleSheet, View } from 'react-native';
import { corners, TONE_COLORS, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconCircle({ icon, size = 36, tone = 'info' }: IconCircleProps) {
  const { colors } = useAppTheme();
  const { content, fill } = TONE_COLORS[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={content} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { ...corners.pill, alignItems: 'center', justifyContent: 'center' },
});
