import { runTransaction } from '../database';
import type { PushPlatform, PushSender } from '../push/pushGateways';
import {
  claimDueAlerts,
  saveAlertChanges,
  type AlertChange,
  type ClaimedAlert,
} from './alertQueue';
import type { AlertsContext } from './alertsContext';
import { deliverPush } from './deliverPush';
import { publishRetries } from './retryChannel';
import type { PushFailure, RetrySchedule } from './retrySchedule';

const BATCH_ROW_COUNT = 100;

interface DispatchResult extends AlertChange {
  /** Present when the push is to be retried. */
  failure?: PushFailure;
}

/**
 * Returns a function that claims one batch of `platform`'s due alerts, sends it concurrently and
 * commits. It resolves to whether the batch was full, and several workers may call it at once.
 */
export function createAlertDispatcher(
  { pool, evaluateNow, getNowMs, logger }: AlertsContext,
  platform: PushPlatform,
  gateway: PushSender,
  retrySchedule: RetrySchedule,
): () => Promise<boolean> {
  async function dispatchAlert(previous: ClaimedAlert): Promise<DispatchResult> {
    const decision = evaluateNow(previous);
    const { alert } = decision;
    if (decision.action === 'wait') return { previous, next: alert };
    if (decision.action === 'miss') return { previous, next: { ...alert, state: 'missed' } };

    const result = await deliverPush(gateway, previous.pushToken, decision.payload);
    if (result.status === 'delivered') return { previous, next: { ...alert, state: 'fired' } };

    logger.warn({ platform, ...result }, 'Push was not delivered');
    if (result.status === 'rejected') return { previous, next: { ...alert, state: 'failed' } };

    const expiresAtMs = Date.parse(decision.payload.expiresAt);
    const failure = { alertId: alert.id, expiresAtMs, retryAfterMs: result.retryAfterMs };
    return { previous, next: alert, failure };
  }

  return () =>
    runTransaction(pool, async (transaction) => {
      const claimedAlerts = await claimDueAlerts(transaction, {
        platform,
        nowMs: getNowMs(),
        excludedIds: retrySchedule.listDeferredIds(getNowMs()),
        maxRowCount: BATCH_ROW_COUNT,
      });
      const results = await Promise.all(claimedAlerts.map(dispatchAlert));
      // Backoff starts when the batch ends, so that each row is unlocked for all of it.
      const retries = results.flatMap(({ failure }) =>
        failure ? retrySchedule.recordFailure(failure, getNowMs()) : [],
      );
      await saveAlertChanges(transaction, results);
      await publishRetries(transaction, platform, retries);
      return claimedAlerts.length === BATCH_ROW_COUNT;
    });
}
