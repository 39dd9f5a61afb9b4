import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import type { Theme } from '@/constants/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useStyleSheet } from '@/hooks/useStyleSheet';

/** Liquid Glass where the system has it, a blur otherwise, and a near-opaque fill on Android. */
export function TranslucentPanel({ style, ...viewProps }: ViewProps) {
  const { scheme } = useAppTheme();
  const styles = useStyleSheet(buildStyles);

  if (Platform.OS === 'android') {
    return <View style={[styles.panel, styles.opaque, style]} {...viewProps} />;
  }
  if (isLiquidGlassAvailable()) {
    return <GlassView colorScheme={scheme} style={[styles.panel, style]} {...viewProps} />;
  }
  return (
    <View style={[styles.panel, styles.clipped, style]} {...viewProps}>
      <BlurView tint={scheme} intensity={40} style={styles.layer} />
      <View style={[styles.layer, styles.fill]} />
      {viewProps.children}
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panel: {
      backgroundColor: colors.glass,
      borderColor: colors.border,
      borderWidth: StyleSheet.hairlineWidth,
    },
    opaque: { backgroundColor: colors.opaqueGlass },
    clipped: { overflow: 'hidden', backgroundColor: 'transparent' },
    layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    fill: { backgroundColor: colors.glass },
  });
