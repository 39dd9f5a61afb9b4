import { formatClockTime, type LeadTime } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Divider } from '@/components/common/Divider';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconCircle } from '@/components/common/IconCircle';
import { spacing } from '@/constants/theme';
import { formatDuration, formatWalkDuration } from '@/utils/labels';

interface AlertStepsProps extends LeadTime {
  isWalkApproximate?: boolean;
  trainId: string | null;
  arrivalMs: number;
}

interface StepProps {
  icon: IconName;
  value: string;
  label: string;
}

/** How the leave time adds up: the walk, the buffer, then the train. */
export function AlertSteps(props: AlertStepsProps) {
  const { walkSeconds, isWalkApproximate, bufferSeconds, trainId, arrivalMs } = props;
  const { t } = useTranslation();
  const walk = { seconds: walkSeconds, isApproximate: isWalkApproximate };
  const chevron = (
    <Icon name="chevron-forward" color="secondaryText" size={14} style={styles.chevron} />
  );

  return (
    <>
      <Divider />
      <View style={styles.steps}>
        <Step icon="walk" value={formatWalkDuration(t, walk)} label={t('alerts.timing.walk')} />
        {chevron}
        <Step
          icon="hourglass-outline"
          value={formatDuration(t, bufferSeconds)}
          label={t('alerts.timing.buffer')}
        />
        {chevron}
        <Step
          icon="subway"
          value={formatClockTime(arrivalMs)}
          label={t(trainId === null ? 'alerts.timing.estimatedTrain' : 'alerts.timing.train')}
        />
      </View>
    </>
  );
}

function Step({ icon, value, label }: StepProps) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.step}>
      <IconCircle icon={icon} />
      <AppText variant="bodyStrong" style={styles.value}>
        {value}
      </AppText>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  step: { flexGrow: 1, minWidth: 72, alignItems: 'center' },
  chevron: { marginTop: 11 },
  value: { marginTop: spacing.xs, textAlign: 'center' },
});
