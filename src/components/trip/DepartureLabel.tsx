import { formatCountdown, type RouteSummary } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import type { ColorName } from '@/constants/theme';
import { useClockValue } from '@/hooks/useClockValue';
import { getDepartureStatus, type DepartureStatus } from '@/services/trip/departureStatus';
import { floorToMinute, formatLeadDuration, formatSpokenDuration } from '@/utils/labels';
import { formatDepartureStatus } from './routeLabels';

const STATUS_COLORS: Record<DepartureStatus['kind'], ColorName> = {
  leaveIn: 'success',
  leaveNow: 'success',
  leaveAt: 'text',
  trainAt: 'text',
  departed: 'secondaryText',
};

interface DepartureLabelProps {
  summary: RouteSummary;
  isLive: boolean;
  /** The large label counts down in m:ss, the small one in minutes. */
  size: 'small' | 'large';
}

export function DepartureLabel({ summary, isLive, size }: DepartureLabelProps) {
  const { t } = useTranslation();
  const formatSeconds = (seconds: number) =>
    size === 'large' ? formatCountdown(seconds) : formatLeadDuration(t, seconds);

  const { kind, text, spokenText } = useClockValue((nowMs) => {
    const status = getDepartureStatus(summary, isLive, nowMs);
    return {
      kind: status.kind,
      text: formatDepartureStatus(t, status, formatSeconds),
      spokenText: formatDepartureStatus(t, status, (seconds) =>
        formatSpokenDuration(t, floorToMinute(seconds)),
      ),
    };
  });

  return (
    <AppText
      aria-label={spokenText}
      variant={size === 'large' ? 'heading' : 'labelStrong'}
      color={STATUS_COLORS[kind]}
      style={styles.label}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { fontVariant: ['tabular-nums'] } });
