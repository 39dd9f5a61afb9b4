import { getLocalEpochDay, HOUR_MS } from '@bora/core';

/** A time that is further ahead reads better as a clock time than as `m:ss`. */
export function isWithinCountdownRange(timeMs: number, nowMs: number): boolean {
  return timeMs - nowMs < HOUR_MS;
}

export function isTomorrow(timeMs: number, nowMs: number): boolean {
  return getLocalEpochDay(timeMs) > getLocalEpochDay(nowMs);
}

export function calculateRemainingSeconds(timeMs: number, nowMs: number): number {
  return Math.max(0, Math.round((timeMs - nowMs) / 1000));
}
