import { createConditionsLookup, evaluateAlert } from '@bora/core';
import { readActiveAlertPages, saveAlertChanges } from './alertQueue';
import type { AlertsContext } from './alertsContext';

/** Listed and projected arrivals end well before this, so later alerts cannot change. */
const LIVE_HORIZON_MS = 90 * 60 * 1000;

/** Makes every alert that is not yet due follow its train. The dispatcher handles due ones. */
export async function rescheduleAlerts(context: AlertsContext): Promise<void> {
  const { pool, network, getSnapshot, getNowMs } = context;
  const nowMs = getNowMs();
  const getConditions = createConditionsLookup(network, getSnapshot(), nowMs);

  for await (const alerts of readActiveAlertPages(pool, nowMs, nowMs + LIVE_HORIZON_MS)) {
    const changes = alerts.map((alert) => ({
      previous: alert,
      next: evaluateAlert(alert, getConditions(alert), nowMs).alert,
    }));
    await saveAlertChanges(pool, changes);
  }
}
