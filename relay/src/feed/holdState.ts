import type { TrainObservation } from './trainObservation';

/** Longer than an ordinary dwell, and reached within seven 5 s polls. */
const HELD_THRESHOLD_MS = 25_000;
const ETA_JITTER_SECONDS = 2;

export interface HoldState {
  etaSeconds: number;
  /** When the ETA was first observed at `etaSeconds`. */
  sinceMs: number;
  isHeld: boolean;
}

/** A train is held while newly computed rows repeat its ETA. */
export function updateHoldState(
  previous: HoldState | undefined,
  { nextStop, followingStop = nextStop }: TrainObservation,
): HoldState {
  // The ETA stays at 0 during any dwell, so the following stop shows whether the train is held.
  const { etaSeconds, observedMs } = nextStop.etaSeconds > 0 ? nextStop : followingStop;
  if (!previous || Math.abs(etaSeconds - previous.etaSeconds) > ETA_JITTER_SECONDS) {
    return { etaSeconds, sinceMs: observedMs, isHeld: false };
  }
  return { ...previous, isHeld: observedMs - previous.sinceMs >= HELD_THRESHOLD_MS };
}
