import type { Leg, Route, RouteSummary, WalkLeg } from '@bora/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { spacing } from '@/constants/theme';
import { formatDuration, formatWalkDuration, getStationName } from '@/utils/labels';
import { RideStep } from './RideStep';
import { joinDetails } from './routeLabels';
import { TimelineRow } from './TimelineRow';

const MIN_DISPLAYED_WAIT_SECONDS = 30;
const NO_BREAK_SPACE = '\u00A0';

interface RouteTimelineProps {
  route: Route;
  summary: RouteSummary;
  fromLabel: string;
  toLabel: string;
}

function formatWait(t: TFunction, seconds: number): string {
  if (seconds < MIN_DISPLAYED_WAIT_SECONDS) return '';
  const text = t('trip.detail.wait', { duration: formatDuration(t, seconds) });
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

function formatWalk(t: TFunction, { walk }: WalkLeg): string {
  return t('trip.route.walk', { duration: formatWalkDuration(t, walk) });
}

function formatTransfer(t: TFunction, transferLeg: Leg, waitLeg: Leg | undefined): string {
  const transfer = t('trip.detail.transfer', { duration: formatDuration(t, transferLeg.seconds) });
  return joinDetails([transfer, formatWait(t, waitLeg?.seconds ?? 0)]);
}

export function RouteTimeline({ route, summary, fromLabel, toLabel }: RouteTimelineProps) {
  const { t } = useTranslation();
  const { accessLeg, egressLeg, firstRide, leaveAtMs } = summary;
  const firstWaitSeconds = (firstRide.startMs - leaveAtMs) / 1000 - accessLeg.seconds;

  return (
    <Card style={styles.card}>
      {accessLeg.seconds > 0 && (
        <TimelineRow timeMs={leaveAtMs} title={fromLabel}>
          <StepText
            text={joinDetails([formatWalk(t, accessLeg), formatWait(t, firstWaitSeconds)])}
          />
          <EntranceText kind="entrance" leg={accessLeg} />
        </TimelineRow>
      )}
      {route.legs.map((leg, legIndex) => {
        if (leg.type === 'ride') return <RideStep key={legIndex} ride={leg} />;
        if (leg.type !== 'transfer') return null;
        return (
          <TimelineRow key={legIndex} timeMs={leg.startMs} title={getStationName(leg.fromId)}>
            <StepText text={formatTransfer(t, leg, route.legs[legIndex + 1])} />
          </TimelineRow>
        );
      })}
      {egressLeg.seconds > 0 && (
        <TimelineRow timeMs={egressLeg.startMs} title={getStationName(egressLeg.fromId)}>
          <StepText text={formatWalk(t, egressLeg)} />
          <EntranceText kind="exit" leg={egressLeg} />
        </TimelineRow>
      )}
      <TimelineRow timeMs={route.endMs} title={toLabel} />
    </Card>
  );
}

function StepText({ text }: { text: string }) {
  return (
    <AppText variant="label" color="secondaryText">
      {text}
    </AppText>
  );
}

function EntranceText({ kind, leg }: { kind: 'entrance' | 'exit'; leg: WalkLeg }) {
  const { t } = useTranslation();
  const name = leg.walk.entranceName;
  if (!name) return null;
  return (
    <AppText variant="caption" color="secondaryText">
      {t(`trip.detail.${kind}`, { name })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
