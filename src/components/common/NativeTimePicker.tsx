import { formatClockTime, NETWORK_TIME_ZONE } from '@bora/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import type { TimePickerProps } from '@/contexts/DependenciesContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { PillButton } from './PillButton';

/** The system's time picker: inline on iOS, a dialog behind a button on Android. */
export function NativeTimePicker({ label, valueMs, onChange }: TimePickerProps) {
  const { scheme } = useAppTheme();
  const pickerProps = {
    mode: 'time' as const,
    value: new Date(valueMs),
    timeZoneName: NETWORK_TIME_ZONE,
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };

  if (Platform.OS === 'android') {
    const clockTime = formatClockTime(valueMs);
    return (
      <PillButton
        variant="secondary"
        label={clockTime}
        aria-label={`${label}, ${clockTime}`}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      themeVariant={scheme}
      accessibilityLabel={label}
    />
  );
}
