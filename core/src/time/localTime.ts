import { DateTime } from 'luxon';

export const NETWORK_TIME_ZONE = 'Europe/Lisbon';

/** Formats `epochMs` as `hh:mm` in Lisbon, whatever the device's time zone. */
export function formatClockTime(epochMs: number): string {
  return DateTime.fromMillis(epochMs, { zone: NETWORK_TIME_ZONE, locale: 'en' }).toFormat('HH:mm');
}
