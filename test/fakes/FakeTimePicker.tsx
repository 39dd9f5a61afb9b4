import { formatClockTime } from '@bora/core';
import { TextInput } from 'react-native';

/** Tests pick a time by typing `hh:mm`, which is Lisbon time in winter. */
export function FakeTimePicker({ label, valueMs, onChange }) {
  return (
    <TextInput
      aria-label={label}
      value={formatClockTime(valueMs)}
      onChangeText={(clockTime) => onChange(Date.parse(`2027-01-01T${clockTime}:00Z`))}
    />
  );
}
