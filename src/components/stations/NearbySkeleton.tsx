import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { spacing } from '@/constants/theme';
import { Skeleton } from '@/components/common/Skeleton';

const TITLE_WIDTHS = [110, 84, 132];
const DIRECTION_WIDTHS = [120, 88];

export function NearbySkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('stations.findingNearby')} style={styles.cards}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <Card key={titleWidth} style={styles.card}>
          <Skeleton width={titleWidth} height={18} />
          {DIRECTION_WIDTHS.map((directionWidth) => (
            <View key={directionWidth} style={styles.row}>
              <Skeleton width={30} height={22} />
              <View style={styles.direction}>
                <Skeleton width={directionWidth} height={14} />
              </View>
              <Skeleton width={44} height={14} />
            </View>
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  card: { gap: spacing.sm, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  direction: { flex: 1 },
});
