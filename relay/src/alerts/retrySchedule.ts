const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 16_000;
/** Each delay is extended by up to this fraction, so that a failed batch is not retried at once. */
const JITTER_FRACTION = 0.25;

export interface Retry {
  alertId: string;
  failureCount: number;
  retryAtMs: number;
  expiresAtMs: number;
}

export interface PushFailure {
  alertId: string;
  expiresAtMs: number;
  retryAfterMs?: number;
}

export type RetrySchedule = ReturnType<typeof createRetrySchedule>;

/** Exponential backoff per alert. It lives in memory, because the table has no column for it. */
export function createRetrySchedule() {
  const retryByAlertId = new Map<string, Retry>();

  return {
    recordFailure({ alertId, expiresAtMs, retryAfterMs = 0 }: PushFailure, nowMs: number): Retry {
      const failureCount = (retryByAlertId.get(alertId)?.failureCount ?? 0) + 1;
      const backoffMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
      const delayMs = Math.max(backoffMs * (1 + Math.random() * JITTER_FRACTION), retryAfterMs);
      const retry = { alertId, failureCount, retryAtMs: nowMs + delayMs, expiresAtMs };
      retryByAlertId.set(alertId, retry);
      return retry;
    },

    /** Stores a retry that another replica scheduled. */
    setRetry: (retry: Retry) => retryByAlertId.set(retry.alertId, retry),

    /** An expired alert is dropped from the schedule, so the next claim ends it as missed. */
    listDeferredIds(nowMs: number): string[] {
      const deferredIds = [];
      for (const [alertId, { retryAtMs, expiresAtMs }] of retryByAlertId) {
        if (nowMs > expiresAtMs) retryByAlertId.delete(alertId);
        else if (nowMs < retryAtMs) deferredIds.push(alertId);
      }
      return deferredIds;
    },
  };
}
