import { formatClockTime, type RouteSummary } from '@bora/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { spacing } from '@/constants/theme';
import { formatDuration, formatSpokenDuration } from '@/utils/labels';
import { calculateClockSeconds, joinDetails } from './routeLabels';

interface RouteHeaderProps {
  summary: RouteSummary;
  endMs: number;
  /** Shown opposite the total time. */
  children: ReactNode;
}

export function RouteHeader({ summary, endMs, children }: RouteHeaderProps) {
  const { t } = useTranslation();
  const { leaveAtMs, walkSeconds } = summary;
  const seconds = calculateClockSeconds(leaveAtMs, endMs);
  return (
    <View>
      <View style={styles.titleLine}>
        <AppText role="heading" variant="subtitle" aria-label={formatSpokenDuration(t, seconds)}>
          {formatDuration(t, seconds)}
        </AppText>
        {children}
      </View>
      <AppText variant="label" color="secondaryText">
        {joinDetails([
          t('trip.detail.arrive', { time: formatClockTime(endMs) }),
          walkSeconds > 0 && t('trip.detail.walking', { duration: formatDuration(t, walkSeconds) }),
        ])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
