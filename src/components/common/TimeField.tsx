import { getNextOccurrenceMs } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useDependencies, type TimePickerProps } from '@/contexts/DependenciesContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getNowMs } from '@/services/relay/serverClock';
import { isTomorrow } from '@/utils/relativeTime';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A list row that picks a Lisbon time within the next 24 hours. */
export function TimeField({ label, valueMs, onChange }: TimePickerProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { TimePicker } = useDependencies();

  const picker = (
    <TimePicker
      label={label}
      valueMs={valueMs}
      onChange={(timeOfDayMs) => onChange(getNextOccurrenceMs(timeOfDayMs, getNowMs()))}
    />
  );

  return (
    <>
      <ListRow
        leading={<Icon name="time-outline" color="accent" />}
        title={label}
        subtitle={t(isTomorrow(valueMs, getNowMs()) ? 'common.tomorrow' : 'common.today')}
        trailing={!isLargeText && picker}
      />
      {isLargeText && <View style={styles.stackedPicker}>{picker}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  stackedPicker: { alignItems: 'center', paddingBottom: spacing.md },
});
