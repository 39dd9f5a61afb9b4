import { formatClockTime } from '@bora/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconCircle } from '@/components/common/IconCircle';
import { spacing, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/alerts/useAnnouncement';
import type { AlertPlan } from '@/services/alerts/alertPlan';
import { playErrorHaptic } from '@/services/haptics/hapticsService';
import { AlertSteps } from './AlertSteps';
import { LeaveTime } from './LeaveTime';

type PlanProblem = Exclude<AlertPlan, { kind: 'ready' }>;

const PROBLEM_ICONS: Record<PlanProblem['kind'], { icon: IconName; tone: Tone }> = {
  unreachable: { icon: 'time', tone: 'error' },
  leaveNow: { icon: 'time', tone: 'error' },
  locating: { icon: 'walk', tone: 'info' },
  noOrigin: { icon: 'navigate', tone: 'info' },
  tooFarToWalk: { icon: 'map', tone: 'warning' },
  noTrains: { icon: 'remove-circle', tone: 'warning' },
  outsideServiceHours: { icon: 'moon', tone: 'info' },
  tooFarAhead: { icon: 'calendar', tone: 'warning' },
};

/** The leave time and how it adds up, or the reason why there is none. */
export function AlertPlanCard({ plan }: { plan: AlertPlan }) {
  return (
    <Card style={styles.card}>
      {plan.kind === 'ready' ? <LeaveTime {...plan} /> : <ProblemMessage problem={plan} />}
      {'leaveAtMs' in plan && <AlertSteps {...plan} />}
    </Card>
  );
}

function ProblemMessage({ problem }: { problem: PlanProblem }) {
  const { t } = useTranslation();
  const { icon, tone } = PROBLEM_ICONS[problem.kind];
  const title = t(`alerts.problems.${problem.kind}.title`);
  const message =
    problem.kind === 'outsideServiceHours'
      ? t('alerts.problems.outsideServiceHours.message', {
          firstTrain: formatClockTime(problem.firstTrainMs),
          lastTrain: formatClockTime(problem.lastTrainMs),
        })
      : t(`alerts.problems.${problem.kind}.message`);

  useAnnouncement(problem.kind === 'locating' ? null : title);
  useEffect(() => {
    if (tone === 'error') playErrorHaptic();
  }, [tone]);

  return (
    <View accessible role="alert" style={styles.problem}>
      <IconCircle icon={icon} tone={tone} size={44} />
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="label" color="secondaryText" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  problem: { alignItems: 'center', gap: spacing.xs },
  text: { textAlign: 'center' },
});
