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
import { createRetrySchedule } from './retrySchedule';

const BATCH_ROW_COUNT = 100;

/**
 * Returns a function that claims one batch of `platform`'s due alerts, sends it concurrently and
 * commits. It resolves to whether the batch was full, and several workers may call it at once.
 */
export function createAlertDispatcher(
  { pool, evaluateNow, getNowMs, logger }: AlertsContext,
  platform: PushPlatform,
  gateway: PushSender,
): () => Promise<boolean> {
  const retrySchedule = createRetrySchedule();

  async function dispatchAlert(claimedAlert: ClaimedAlert): Promise<AlertChange['next']> {
    const decision = evaluateNow(claimedAlert);
    const { alert } = decision;
    if (decision.action === 'wait') return alert;
    if (decision.action === 'miss') return { ...alert, state: 'missed' };

    const result = await deliverPush(gateway, claimedAlert.pushToken, decision.payload);
    if (result.status === 'delivered') return { ...alert, state: 'fired' };

    logger.warn({ platform, ...result }, 'Push was not delivered');
    if (result.status === 'rejected') return { ...alert, state: 'failed' };

    retrySchedule.recordFailure({
      alertId: alert.id,
      nowMs: getNowMs(),
      expiresAtMs: Date.parse(decision.payload.expiresAt),
      retryAfterMs: result.retryAfterMs,
    });
    return alert;
  }

  return () =>
    runTransaction(pool, async (transaction) => {
      const claimedAlerts = await claimDueAlerts(transaction, {
        platform,
        nowMs: getNowMs(),
        excludedIds: retrySchedule.listDeferredIds(getNowMs()),
        maxRowCount: BATCH_ROW_COUNT,
      });
      const changes = await Promise.all(
        claimedAlerts.map(async (alert) => ({ previous: alert, next: await dispatchAlert(alert) })),
      );
      await saveAlertChanges(transaction, changes);
      return claimedAlerts.length === BATCH_ROW_COUNT;
    });
}
