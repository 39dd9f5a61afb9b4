import {
  formatClockTime,
  formatCountdown,
  getArrivalDisplayState,
  getArrivalTimeMs,
  type Arrival,
  type ArrivalDisplayState,
} from '@bora/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import type { ColorName } from '@/constants/theme';
import { useClockValue } from '@/hooks/useClockValue';
import { formatSpokenDuration, getStationName } from '@/utils/labels';

const TEXT_VARIANTS = {
  compact: { countdown: 'labelStrong', word: 'labelStrong', clockTime: 'label' },
  small: { countdown: 'countdownXs', word: 'bodyStrong', clockTime: 'body' },
  medium: { countdown: 'countdownSm', word: 'subtitle', clockTime: 'body' },
  large: { countdown: 'countdownMd', word: 'subtitle', clockTime: 'body' },
} as const;

export type TimeSize = keyof typeof TEXT_VARIANTS;

interface TimeLabel {
  format: 'countdown' | 'word' | 'clockTime';
  color: ColorName;
  text: string;
  spokenText?: string;
}

interface ArrivalTimeProps {
  arrival: Arrival;
  isLive: boolean;
  size: TimeSize;
}

/** A countdown while `isLive`, else a greyed clock time. */
export function ArrivalTime({ arrival, isLive, size }: ArrivalTimeProps) {
  const { t } = useTranslation();
  const displayState = useClockValue((nowMs): ArrivalDisplayState =>
    isLive
      ? getArrivalDisplayState(arrival, nowMs)
      : { kind: 'stale', arrivalMs: getArrivalTimeMs(arrival) },
  );
  const label = buildTimeLabel(t, displayState);
  if (!label) return null;

  return (
    <AppText
      aria-label={t('stations.train.spoken', {
        destination: getStationName(arrival.destinationId),
        time: label.spokenText ?? label.text,
      })}
      variant={TEXT_VARIANTS[size][label.format]}
      color={label.color}
      style={styles.time}
    >
      {label.text}
    </AppText>
  );
}

function buildTimeLabel(t: TFunction, state: ArrivalDisplayState): TimeLabel | null {
  switch (state.kind) {
    case 'countdown':
      return {
        format: 'countdown',
        color: 'text',
        text: formatCountdown(state.seconds),
        spokenText: formatSpokenDuration(t, state.seconds),
      };
    case 'arriving':
      return { format: 'word', color: 'success', text: t('stations.train.arriving') };
    case 'held':
      return { format: 'word', color: 'warning', text: t('stations.train.held') };
    case 'stale':
      return {
        format: 'clockTime',
        color: 'secondaryText',
        text: t('common.atTime', { time: formatClockTime(state.arrivalMs) }),
      };
    case 'departed':
      return null;
  }
}

const styles = StyleSheet.create({
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
