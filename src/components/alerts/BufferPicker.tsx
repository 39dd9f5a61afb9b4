import { MAX_BUFFER_SECONDS } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { spacing } from '@/constants/theme';

const BUFFER_MINUTES = Array.from({ length: MAX_BUFFER_SECONDS / 60 + 1 }, (_, index) => index);

interface BufferPickerProps {
  bufferSeconds: number;
  onChange: (bufferSeconds: number) => void;
}

export function BufferPicker({ bufferSeconds, onChange }: BufferPickerProps) {
  const { t } = useTranslation();
  const label = t('alerts.setup.buffer');
  const options = BUFFER_MINUTES.map((minutes) => ({
    value: minutes * 60,
    label: String(minutes),
    spokenLabel: t('common.duration.spokenMinutes', { count: minutes }),
  }));

  return (
    <View style={styles.picker}>
      <AppText variant="labelStrong">{label}</AppText>
      <SegmentedControl label={label} options={options} value={bufferSeconds} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
});
