import type { Arrival } from '../models';

export const ARRIVING_THRESHOLD_SECONDS = 30;
/** A prediction older than this is never shown or used as live. */
export const MAX_OBSERVATION_AGE_MS = 90_000;
/** The feed is down when its last successful poll is older than this. */
export const FEED_DOWN_THRESHOLD_MS = 60_000;

export type ArrivalDisplayState =
  | { kind: 'countdown'; seconds: number }
  | { kind: 'arriving' }
  | { kind: 'held'; seconds: number }
  | { kind: 'stale'; arrivalMs: number }
  | { kind: 'departed' };

export function getArrivalTimeMs(arrival: Arrival): number {
  return Date.parse(arrival.fetchedAt) + arrival.etaSeconds * 1000;
}

export function isArrivalFresh(arrival: Arrival, nowMs: number): boolean {
  return nowMs - Date.parse(arrival.fetchedAt) <= MAX_OBSERVATION_AGE_MS;
}

export function isSnapshotFresh(snapshot: { updatedAt: string | null }, nowMs: number): boolean {
  return (
    snapshot.updatedAt !== null && nowMs - Date.parse(snapshot.updatedAt) <= FEED_DOWN_THRESHOLD_MS
  );
}

export function getArrivalDisplayState(arrival: Arrival, nowMs: number): ArrivalDisplayState {
  const arrivalMs = getArrivalTimeMs(arrival);
  if (!isArrivalFresh(arrival, nowMs)) return { kind: 'stale', arrivalMs };
  if (arrival.isHeld) return { kind: 'held', seconds: arrival.etaSeconds };
  if (arrivalMs < nowMs) return { kind: 'departed' };

  const seconds = Math.round((arrivalMs - nowMs) / 1000);
  return seconds < ARRIVING_THRESHOLD_SECONDS
    ? { kind: 'arriving' }
    : { kind: 'countdown', seconds };
}

/** Formats `seconds` as `m:ss`. */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
