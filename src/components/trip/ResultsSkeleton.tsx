import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { corners, spacing, type Theme } from '@/constants/theme';
import { useStyleSheet } from '@/hooks/useStyleSheet';

const BAR_WIDTHS = ['40%', '80%', '60%'] as const;

export function ResultsSkeleton() {
  const { t } = useTranslation();
  const styles = useStyleSheet(buildStyles);
  return (
    <Card accessible aria-busy aria-label={t('trip.loading')} style={styles.card}>
      {BAR_WIDTHS.map((width) => (
        <View key={width} style={[styles.bar, { width }]} />
      ))}
    </Card>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md, padding: spacing.lg },
    bar: { ...corners.pill, height: 16, backgroundColor: colors.control },
  });
