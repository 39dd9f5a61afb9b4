import type { RouteSummary } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { spacing } from '@/constants/theme';

export function RideTimeNote({ source }: { source: RouteSummary['rideTimeSource'] }) {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      <Icon
        name={source === 'scheduled' ? 'calendar-outline' : 'pulse'}
        color="secondaryText"
        size={15}
      />
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        {t(`trip.detail.rideTimes.${source}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
