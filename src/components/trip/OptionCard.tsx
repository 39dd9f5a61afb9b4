import { formatClockTime } from '@bora/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { corners, shadows, spacing, type Theme } from '@/constants/theme';
import { useStyleSheet } from '@/hooks/useStyleSheet';
import { formatSpokenDuration, roundToMinutes } from '@/utils/labels';
import { calculateClockSeconds } from './routeLabels';

interface OptionCardProps {
  startMs: number;
  endMs: number;
  /** Read after the times, in place of `children`. */
  spokenDetails: string;
  hint?: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** One way to make the trip: its clock times and total minutes, above `children`. */
export function OptionCard(props: OptionCardProps) {
  const { startMs, endMs, spokenDetails, hint, isSelected, onPress, children } = props;
  const { t } = useTranslation();
  const styles = useStyleSheet(buildStyles);
  const seconds = calculateClockSeconds(startMs, endMs);
  const times = { start: formatClockTime(startMs), end: formatClockTime(endMs) };
  const spokenTimes = t('trip.route.spokenTimes', {
    ...times,
    duration: formatSpokenDuration(t, seconds),
  });

  return (
    <Touchable
      aria-label={`${spokenTimes}. ${spokenDetails}`}
      aria-selected={isSelected}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.times}>
          {t('trip.route.timeRange', times)}
        </AppText>
        <View style={styles.total}>
          <AppText variant="countdownSm">{roundToMinutes(seconds)}</AppText>
          <AppText variant="labelStrong" color="secondaryText">
            {t('trip.route.minuteUnit')}
          </AppText>
        </View>
      </View>
      {children}
    </Touchable>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      ...corners.card,
      ...shadows.card,
      gap: 6,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
    },
    selectedCard: { borderColor: colors.accent },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    times: { fontVariant: ['tabular-nums'] },
    total: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  });
