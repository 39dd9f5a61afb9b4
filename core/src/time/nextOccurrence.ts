import { DateTime } from 'luxon';
import { NETWORK_TIME_ZONE } from './localTime';

function getLocalTime(epochMs: number): DateTime {
  return DateTime.fromMillis(epochMs, { zone: NETWORK_TIME_ZONE });
}

/** The first minute, from the current one on, that has the Lisbon clock time of `timeOfDayMs`. */
export function getNextOccurrenceMs(timeOfDayMs: number, nowMs: number): number {
  const { hour, minute } = getLocalTime(timeOfDayMs);
  const currentMinute = getLocalTime(nowMs).startOf('minute');
  const sameDayTime = currentMinute.set({ hour, minute });
  if (sameDayTime >= currentMinute) return sameDayTime.toMillis();
  return currentMinute.plus({ days: 1 }).set({ hour, minute }).toMillis();
}
