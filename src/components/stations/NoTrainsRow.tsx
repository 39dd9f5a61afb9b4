import type { PlatformIds } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { spacing } from '@/constants/theme';
import { useNoTrainsReason } from '@/hooks/stations/useServiceHours';
import { formatNoTrainsReason } from '@/services/departures/departureLabels';
import { MAX_TRAINS_PER_PLATFORM } from '@/services/departures/visibleArrivals';
import { Skeleton } from '@/components/common/Skeleton';

const REASON_ICONS = {
  beforeFirstTrain: 'moon-outline',
  lineClosed: 'remove-circle-outline',
  noLiveTimes: 'time-outline',
} as const;

/** Takes the place of a direction's trains, and says why there are none. */
export function NoTrainsRow(platform: PlatformIds) {
  const { t } = useTranslation();
  const reason = useNoTrainsReason(platform);
  const text = formatNoTrainsReason(t, reason);
  if (reason.kind === 'loading') return <TrainListSkeleton label={text} />;

  return (
    <>
      <View style={styles.row}>
        <Icon name={REASON_ICONS[reason.kind]} size={22} color="secondaryText" />
        <AppText variant="bodyStrong" style={styles.text}>
          {text}
        </AppText>
      </View>
      <Divider />
    </>
  );
}

function TrainListSkeleton({ label }: { label: string }) {
  return (
    <View accessible aria-busy aria-label={label}>
      {Array.from({ length: MAX_TRAINS_PER_PLATFORM }, (_, rowIndex) => (
        <View key={rowIndex}>
          <View style={styles.row}>
            <Skeleton width={72} height={20} />
            <Skeleton width="40%" height={14} />
          </View>
          <Divider startInset={spacing.lg} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1 },
});
