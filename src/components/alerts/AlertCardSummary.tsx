import { formatClockTime, formatCountdown } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/theme';
import { useClockValue } from '@/hooks/useClockValue';
import { isCountdownShown, type AlertCardState } from '@/services/alerts/alertCardState';
import { calculateRemainingSeconds } from '@/utils/relativeTime';
import type { StoredAlert } from '@/services/alerts/storedAlert';
import {
  formatSpokenDuration,
  formatWalkDuration,
  getStationName,
  getTerminusName,
} from '@/utils/labels';

interface PhaseProps {
  state: AlertCardState;
  color: string;
}

interface AlertCardSummaryProps extends PhaseProps {
  alert: StoredAlert;
  onPress: () => void;
}

export function AlertCardSummary({ alert, state, color, onPress }: AlertCardSummaryProps) {
  const { t } = useTranslation();
  const hasCountdown = isCountdownShown(state);
  const spokenTime = useClockValue((nowMs) =>
    hasCountdown
      ? formatSpokenDuration(t, calculateRemainingSeconds(state.endMs, nowMs))
      : formatClockTime(state.endMs),
  );
  const trainText = t('alerts.card.train', {
    time: formatClockTime(state.arrivalMs),
    terminus: getTerminusName(alert.directionId),
  });
  const walk = { seconds: alert.walkSeconds, isApproximate: alert.isWalkApproximate };
  const walkText = t('alerts.card.walk', {
    station: getStationName(alert.stationId),
    duration: formatWalkDuration(t, walk),
  });

  return (
    <Touchable
      aria-label={`${t(`alerts.card.${state.headline}`)} ${spokenTime}, ${trainText}, ${walkText}`}
      onPress={onPress}
      style={styles.summary}
    >
      <View style={styles.row}>
        {hasCountdown ? (
          <PhaseCountdown state={state} color={color} />
        ) : (
          <AppText variant="countdownMd" style={[styles.clockTime, { color }]}>
            {formatClockTime(state.endMs)}
          </AppText>
        )}
        <View style={styles.details}>
          <AppText variant="bodyStrong" style={{ color }}>
            {trainText}
          </AppText>
          <AppText variant="label" style={{ color }}>
            {walkText}
          </AppText>
        </View>
      </View>
      {hasCountdown && <PhaseProgress state={state} color={color} />}
    </Touchable>
  );
}

function PhaseCountdown({ state, color }: PhaseProps) {
  const seconds = useClockValue((nowMs) => calculateRemainingSeconds(state.endMs, nowMs));
  return (
    <AppText variant="countdownLg" style={{ color }}>
      {formatCountdown(seconds)}
    </AppText>
  );
}

function PhaseProgress({ state: { startMs, endMs }, color }: PhaseProps) {
  const progress = useClockValue((nowMs) =>
    nowMs > startMs ? Math.min(1, (nowMs - startMs) / (endMs - startMs)) : 0,
  );
  return <ProgressBar progress={progress} fillColor={color} />;
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  clockTime: { fontWeight: '400' },
  details: { flexShrink: 1 },
});
