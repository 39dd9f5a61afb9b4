import type { LineState } from '@bora/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { spacing } from '@/constants/theme';
import { useLineFrequency, useLineTrainCount } from '@/hooks/status/useLineService';
import { formatNoTrainsReason } from '@/services/departures/departureLabels';
import type { LineFrequency } from '@/services/status/lineFrequency';
import { formatDuration, formatSpokenDuration } from '@/utils/labels';

interface LineServiceRowProps {
  lineId: string;
  lineState: LineState | undefined;
}

export function LineServiceRow({ lineId, lineState }: LineServiceRowProps) {
  return (
    <View accessible style={styles.row}>
      <FrequencyLabel lineId={lineId} lineState={lineState} />
      {lineState !== 'closed' && <TrainCountLabel lineId={lineId} />}
    </View>
  );
}

function FrequencyLabel({ lineId, lineState }: LineServiceRowProps) {
  const { t } = useTranslation();
  const frequency = useLineFrequency(lineId, lineState);
  return (
    <AppText
      aria-label={formatFrequency(t, frequency, formatSpokenDuration)}
      variant="label"
      color="secondaryText"
    >
      {formatFrequency(t, frequency, formatDuration)}
    </AppText>
  );
}

function TrainCountLabel({ lineId }: { lineId: string }) {
  const { t } = useTranslation();
  const count = useLineTrainCount(lineId);
  if (count === undefined) return null;
  return (
    <AppText variant="label" color="secondaryText">
      {count > 0 ? t('status.trainCount', { count }) : t('status.noTrains')}
    </AppText>
  );
}

function formatFrequency(
  t: TFunction,
  frequency: LineFrequency,
  formatHeadway: typeof formatDuration,
): string {
  switch (frequency.kind) {
    case 'measured':
    case 'scheduled':
      return t(`status.frequency.${frequency.kind}`, {
        duration: formatHeadway(t, frequency.headwaySeconds),
      });
    case 'noService':
      return t('status.frequency.noService');
    default:
      return formatNoTrainsReason(t, frequency);
  }
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
