import { setTimeout as sleep } from 'node:timers/promises';
import type { ArrivalsSnapshot } from '@bora/core';
import { summarizeError } from '../database';
import { PUSH_PLATFORMS } from '../push/pushGateways';
import { createAlertDispatcher } from './alertDispatcher';
import { deleteAlertsBefore } from './alertQueue';
import type { AlertsContext } from './alertsContext';
import { rescheduleAlerts } from './rescheduleAlerts';
import { listenForRetries } from './retryChannel';
import { createRetrySchedule } from './retrySchedule';

const DISPATCH_WORKERS_PER_PLATFORM = 3;
const DISPATCH_INTERVAL_MS = 200;
const SNAPSHOT_CHECK_INTERVAL_MS = 100;
const CLEANUP_INTERVAL_MS = 60_000;
const ERROR_DELAY_MS = 1000;
const RETENTION_MS = 24 * 60 * 60 * 1000;

interface Worker {
  name: string;
  intervalMs: number;
  /** Resolves to true when more work is waiting, which skips the interval. */
  runOnce: (signal: AbortSignal) => Promise<boolean>;
}

/** Each platform has its own workers, so a hung APNs delays no Android rider. */
function createDispatchWorkers(context: AlertsContext): Worker[] {
  return PUSH_PLATFORMS.flatMap((platform) => {
    const gateway = context.pushGateways[platform];
    if (!gateway) return [];

    const retrySchedule = createRetrySchedule();
    const listener: Worker = {
      name: `listen-${platform}`,
      intervalMs: ERROR_DELAY_MS,
      runOnce: (signal) => listenForRetries(context.pool, platform, retrySchedule.setRetry, signal),
    };
    const dispatcher: Worker = {
      name: `dispatch-${platform}`,
      intervalMs: DISPATCH_INTERVAL_MS,
      runOnce: createAlertDispatcher(context, platform, gateway, retrySchedule),
    };
    return [listener, ...Array.from({ length: DISPATCH_WORKERS_PER_PLATFORM }, () => dispatcher)];
  });
}

/** Runs once per successful poll, so a replica whose polls fail cannot undo another's move. */
function createRescheduleWorker(context: AlertsContext): Worker {
  let appliedArrivals: ArrivalsSnapshot | undefined;
  return {
    name: 'reschedule',
    intervalMs: SNAPSHOT_CHECK_INTERVAL_MS,
    async runOnce() {
      const { arrivals } = context.getSnapshot();
      if (arrivals !== appliedArrivals) await rescheduleAlerts(context);
      appliedArrivals = arrivals;
      return false;
    },
  };
}

function createCleanupWorker({ pool, getNowMs }: AlertsContext): Worker {
  return {
    name: 'cleanup',
    intervalMs: CLEANUP_INTERVAL_MS,
    runOnce: async () => (await deleteAlertsBefore(pool, getNowMs() - RETENTION_MS)) > 0,
  };
}

/** A failure is logged only when it differs from the previous run's: outages can last hours. */
async function runWorker(worker: Worker, { logger }: AlertsContext, signal: AbortSignal) {
  let previousFailure = '';
  while (!signal.aborted) {
    let delayMs = ERROR_DELAY_MS;
    try {
      delayMs = (await worker.runOnce(signal)) ? 0 : worker.intervalMs;
      previousFailure = '';
    } catch (error) {
      if (!signal.aborted && String(error) !== previousFailure) {
        logger.warn({ worker: worker.name, ...summarizeError(error) }, 'Alert worker failed');
      }
      previousFailure = String(error);
    }
    // `sleep` rejects only when `signal` aborts.
    await sleep(delayMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Returns a function that stops the workers and resolves once their batches have committed. */
export function startAlertWorkers(context: AlertsContext): () => Promise<void> {
  const controller = new AbortController();
  const runningWorkers = [
    ...createDispatchWorkers(context),
    createRescheduleWorker(context),
    createCleanupWorker(context),
  ].map((worker) => runWorker(worker, context, controller.signal));

  return async () => {
    controller.abort();
    await Promise.all(runningWorkers);
  };
}
