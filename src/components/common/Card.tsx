import { StyleSheet, View, type ViewProps } from 'react-native';
import { corners, shadows, type Theme } from '@/constants/theme';
import { useStyleSheet } from '@/hooks/useStyleSheet';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyleSheet(buildStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { ...corners.card, ...shadows.card, backgroundColor: colors.surface },
  });
