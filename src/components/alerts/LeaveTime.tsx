import { formatClockTime, formatCountdown } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useFeedState } from '@/hooks/feed/useFeedState';
import { useClockValue } from '@/hooks/useClockValue';
import type { AlertSchedule } from '@/services/alerts/alertPlan';
import {
  calculateRemainingSeconds,
  isTomorrow,
  isWithinCountdownRange,
} from '@/utils/relativeTime';
import { formatDuration, formatSpokenDuration } from '@/utils/labels';

type LeaveTimeProps = Pick<AlertSchedule, 'leaveAtMs' | 'timeSource'>;

export function LeaveTime({ leaveAtMs, timeSource }: LeaveTimeProps) {
  const { t } = useTranslation();
  const isFeedLive = useFeedState('arrivals') === 'live';
  const isStale = timeSource === 'lastKnown' || (timeSource === 'live' && !isFeedLive);

  return (
    <View style={styles.column}>
      <View accessible style={styles.column}>
        <AppText variant="label" color="secondaryText">
          {t(timeSource === 'estimate' ? 'alerts.leaveAtAbout' : 'alerts.leaveAt')}
        </AppText>
        <AppText variant="countdownXl" color={isStale ? 'secondaryText' : 'text'}>
          {formatClockTime(leaveAtMs)}
        </AppText>
      </View>
      {isStale ? (
        <AppText color="secondaryText">{t('alerts.timing.lastKnown')}</AppText>
      ) : (
        <RemainingTime leaveAtMs={leaveAtMs} timeSource={timeSource} />
      )}
    </View>
  );
}

/** Counts seconds only for a live train: an estimate is not that precise. */
function RemainingTime({ leaveAtMs, timeSource }: LeaveTimeProps) {
  const { t } = useTranslation();
  const { text, spokenText } = useClockValue((nowMs) => {
    const seconds = calculateRemainingSeconds(leaveAtMs, nowMs);
    if (seconds === 0) return { text: t('alerts.leaveNow') };

    const isSoon = isWithinCountdownRange(leaveAtMs, nowMs);
    const key = !isSoon && isTomorrow(leaveAtMs, nowMs) ? 'tomorrowInDuration' : 'inDuration';
    const duration =
      isSoon && timeSource === 'live' ? formatCountdown(seconds) : formatDuration(t, seconds);
    return {
      text: t(`alerts.timing.${key}`, { duration }),
      spokenText: t(`alerts.timing.${key}`, { duration: formatSpokenDuration(t, seconds) }),
    };
  });

  return (
    <AppText
      variant="bodyStrong"
      color={timeSource === 'live' ? 'success' : 'secondaryText'}
      aria-label={spokenText}
      style={styles.remainingTime}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  remainingTime: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
