let clockOffsetMs = 0;

/** The current time on the relay's clock. Every comparison with feed or alert times uses it. */
export function getNowMs(): number {
  return Date.now() + clockOffsetMs;
}

export function getClockOffsetMs(): number {
  return clockOffsetMs;
}

export function setClockOffsetMs(offsetMs: number): void {
  clockOffsetMs = offsetMs;
}

/**
 * The relay read `serverTimeMs` between `sentAtMs` and `receivedAtMs`, which bounds the offset.
 * Clamping to those bounds corrects a wrong device clock without adding network jitter.
 */
export function recordServerTime(serverTimeMs: number, sentAtMs: number, receivedAtMs: number) {
  const minOffsetMs = serverTimeMs - receivedAtMs;
  const maxOffsetMs = serverTimeMs - sentAtMs;
  clockOffsetMs = Math.min(Math.max(clockOffsetMs, minOffsetMs), maxOffsetMs);
}
