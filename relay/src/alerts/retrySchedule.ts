const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 16_000;
/** Each delay is extended by up to this fraction, so that a failed batch is not retried at once. */
const JITTER_FRACTION = 0.25;

interface RetryState {
  failureCount: number;
  retryAtMs: number;
  expiresAtMs: number;
}

interface Failure {
  alertId: string;
  nowMs: number;
  expiresAtMs: number;
  retryAfterMs?: number;
}

/** Exponential backoff per alert. It lives in memory, because the table has no column for it. */
export function createRetrySchedule() {
  const stateByAlertId = new Map<string, RetryState>();

  return {
    recordFailure({ alertId, nowMs, expiresAtMs, retryAfterMs = 0 }: Failure): void {
      const failureCount = (stateByAlertId.get(alertId)?.failureCount ?? 0) + 1;
      const backoffMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
      const delayMs = Math.max(backoffMs * (1 + Math.random() * JITTER_FRACTION), retryAfterMs);
      stateByAlertId.set(alertId, { failureCount, retryAtMs: nowMs + delayMs, expiresAtMs });
    },

    /** An expired alert is dropped from the schedule, so the next claim ends it as missed. */
    listDeferredIds(nowMs: number): string[] {
      const deferredIds = [];
      for (const [alertId, { retryAtMs, expiresAtMs }] of stateByAlertId) {
        if (nowMs > expiresAtMs) stateByAlertId.delete(alertId);
        else if (nowMs < retryAtMs) deferredIds.push(alertId);
      }
      return deferredIds;
    },
  };
}
