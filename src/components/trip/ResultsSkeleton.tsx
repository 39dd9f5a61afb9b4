import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { spacing } from '@/constants/theme';

export function ResultsSkeleton() {
  const { t } = useTranslation();
  return (
    <Card accessible aria-busy aria-label={t('trip.loading')} style={styles.card}>
      <Skeleton width="40%" />
      <Skeleton width="80%" />
      <Skeleton width="60%" />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, padding: spacing.lg } });
