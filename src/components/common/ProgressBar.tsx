import { StyleSheet, View } from 'react-native';
import { corners } from '@/constants/theme';
import { useAppTheme } from '@/contexts/ThemeContext';

interface ProgressBarProps {
  /** Between 0 and 1. */
  progress: number;
  /** Defaults to the accent; the track is the same colour, faded. */
  fillColor?: string;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({ progress, fillColor }: ProgressBarProps) {
  const { colors } = useAppTheme();
  const backgroundColor = fillColor ?? colors.accent;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.track, { backgroundColor }]} />
      <View style={[styles.fill, { backgroundColor, width: `${progress * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...corners.pill, height: 5, overflow: 'hidden' },
  track: { position: 'absolute', inset: 0, opacity: 0.28 },
  fill: { ...corners.pill, height: '100%' },
});
