import { formatClockTime, NETWORK_TIME_ZONE } from '@bora/core';
import { DateTime } from 'luxon';
import type { TimePickerProps } from '@/contexts/DependenciesContext';
import { useAppTheme } from '@/contexts/ThemeContext';

export function BrowserTimePicker({ label, valueMs, onChange }: TimePickerProps) {
  const { colors, scheme } = useAppTheme();

  function handleChange(clockTime: string) {
    const time = DateTime.fromFormat(clockTime, 'HH:mm', { zone: NETWORK_TIME_ZONE });
    if (time.isValid) onChange(time.toMillis());
  }

  return (
    <input
      type="time"
      aria-label={label}
      value={formatClockTime(valueMs)}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        height: 44,
        padding: '0 12px',
        border: 0,
        borderRadius: 10,
        font: '600 16px "Segoe UI", system-ui',
        color: colors.accent,
        background: colors.accentTint,
        colorScheme: scheme,
      }}
    />
  );
}
