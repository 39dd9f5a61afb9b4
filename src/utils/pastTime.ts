import { formatClockTime, getLocalEpochDay } from '@bora/core';
import type { TFunction } from 'i18next';

/** "07:58", "07:58 yesterday" or "07:58, 3 days ago" */
export function formatPastTime(t: TFunction, timeMs: number, nowMs: number): string {
  const time = formatClockTime(timeMs);
  const dayCount = getLocalEpochDay(nowMs) - getLocalEpochDay(timeMs);
  return dayCount > 0 ? t('status.pastTime', { time, count: dayCount }) : time;
}
