import type { FastifyBaseLogger } from 'fastify';
import { OperatorError, OperatorRateLimitError } from '../operator/operatorError';

const MAX_LOGGED_REASON_COUNT = 10;
const DEFAULT_BACKOFF_MS = 10_000;
/** The operator's quota is per minute, and a wrong `Retry-After` must not stop the feed for long. */
const MAX_BACKOFF_MS = 60_000;

export interface PollerOptions {
  /** Resolves to the reasons for which parts of the reply were skipped. */
  pollOnce: (signal: AbortSignal) => Promise<string[]>;
  intervalMs: number;
  timeoutMs: number;
  logger: FastifyBaseLogger;
}

/** Logs an outcome only when it differs from the previous poll's: outages can last days. */
function createOutcomeLogger(logger: FastifyBaseLogger) {
  let previousFailure = '';
  let previousSkipSummary = '';

  return {
    logSuccess(skipReasons: string[]): void {
      const reason = [...new Set(skipReasons)].sort().slice(0, MAX_LOGGED_REASON_COUNT).join('; ');
      if (previousFailure) logger.info('Operator poll recovered');
      if (reason && reason !== previousSkipSummary) {
        logger.warn({ rowCount: skipReasons.length, reason }, 'Operator rows skipped');
      }
      previousFailure = '';
      previousSkipSummary = reason;
    },

    logFailure(error: unknown): void {
      if (String(error) === previousFailure) return;
      previousFailure = String(error);
      const details = error instanceof OperatorError ? { reason: error.message } : { err: error };
      logger.warn(details, 'Operator poll failed');
    },
  };
}

/** Runs `pollOnce` every `intervalMs`, never twice at a time, and backs off after a 429. */
export function createPoller({ pollOnce, intervalMs, timeoutMs, logger }: PollerOptions) {
  const outcomeLogger = createOutcomeLogger(logger);
  let pendingPoll: { controller: AbortController; completion: Promise<void> } | undefined;
  let interval: NodeJS.Timeout | undefined;
  let remainingBackoffMs = 0;
  let isStopped = false;

  async function runPoll(controller: AbortController): Promise<void> {
    const timeout = setTimeout(() => {
      controller.abort(new OperatorError(`The operator sent no reply within ${timeoutMs} ms`));
    }, timeoutMs);
    try {
      outcomeLogger.logSuccess(await pollOnce(controller.signal));
    } catch (error) {
      if (!isStopped) outcomeLogger.logFailure(error);
      if (error instanceof OperatorRateLimitError) {
        remainingBackoffMs = Math.min(error.retryAfterMs ?? DEFAULT_BACKOFF_MS, MAX_BACKOFF_MS);
      }
    } finally {
      clearTimeout(timeout);
    }
  }

  /** Starts a poll, or joins the one in progress. Never rejects. */
  function pollNow(): Promise<void> {
    if (pendingPoll) return pendingPoll.completion;
    const controller = new AbortController();
    const completion = runPoll(controller).finally(() => {
      pendingPoll = undefined;
    });
    pendingPoll = { controller, completion };
    return completion;
  }

  function pollUnlessBackingOff(): void {
    if (remainingBackoffMs > 0) remainingBackoffMs -= intervalMs;
    else void pollNow();
  }

  return {
    pollNow,

    startPolling(): void {
      interval = setInterval(pollUnlessBackingOff, intervalMs);
    },

    stopPolling(): void {
      isStopped = true;
      clearInterval(interval);
      pendingPoll?.controller.abort();
    },
  };
}
