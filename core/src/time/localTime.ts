import { IANAZone } from 'luxon';

export const NETWORK_TIME_ZONE = 'Europe/Lisbon';
export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

const offsetMsByEpochHour = new Map<number, number>();

/** Cached because zone look-ups are slow on Hermes. Lisbon's offset changes only on the hour. */
export function getUtcOffsetMs(epochMs: number): number {
  const epochHour = Math.floor(epochMs / HOUR_MS);
  let offsetMs = offsetMsByEpochHour.get(epochHour);
  if (offsetMs === undefined) {
    offsetMs = IANAZone.create(NETWORK_TIME_ZONE).offset(epochHour * HOUR_MS) * 60_000;
    offsetMsByEpochHour.set(epochHour, offsetMs);
  }
  return offsetMs;
}

/** Formats `epochMs` as `hh:mm` in Lisbon, whatever the device's time zone. */
export function formatClockTime(epochMs: number): string {
  const wallClock = new Date(epochMs + getUtcOffsetMs(epochMs));
  return [wallClock.getUTCHours(), wallClock.getUTCMinutes()]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

/** The Lisbon calendar date at `epochMs`, as days since 1970-01-01. */
export function getLocalEpochDay(epochMs: number): number {
  return Math.floor((epochMs + getUtcOffsetMs(epochMs)) / DAY_MS);
}

/** GTFS times count from local noon minus 12 h, which is not midnight when the clocks change. */
export function getServiceDayStartMs(epochDay: number): number {
  const utcMidnightMs = epochDay * DAY_MS;
  return utcMidnightMs - getUtcOffsetMs(utcMidnightMs + 12 * HOUR_MS);
}
