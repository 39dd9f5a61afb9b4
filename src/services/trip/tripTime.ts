export type TripTime = { mode: 'now' } | { mode: 'departAt' | 'arriveBy'; timeMs: number };

export const TRIP_TIME_MODES = ['now', 'departAt', 'arriveBy'] as const;

const QUARTER_HOUR_MS = 15 * 60_000;
const DEFAULT_LEAD_MS = { departAt: QUARTER_HOUR_MS, arriveBy: 3 * QUARTER_HOUR_MS };

/** Keeps the rider's time while it is still ahead; otherwise suggests a quarter hour. */
export function changeTimeMode(time: TripTime, mode: TripTime['mode'], nowMs: number): TripTime {
  if (mode === 'now') return { mode };
  if (time.mode !== 'now' && time.timeMs > nowMs) return { mode, timeMs: time.timeMs };
  const quarterIndex = Math.ceil((nowMs + DEFAULT_LEAD_MS[mode]) / QUARTER_HOUR_MS);
  return { mode, timeMs: quarterIndex * QUARTER_HOUR_MS };
}
