import { readActiveAlertPages, saveAlertChanges } from './alertQueue';
import type { AlertsContext } from './alertsContext';

/** Listed and projected arrivals end before this, so later alerts cannot change. */
const LIVE_HORIZON_MS = 90 * 60 * 1000;

/** Makes every alert that is not yet due follow its train. The dispatcher handles due ones. */
export async function rescheduleAlerts(context: AlertsContext): Promise<void> {
  const { pool, evaluateNow, getNowMs } = context;
  const nowMs = getNowMs();
  for await (const alerts of readActiveAlertPages(pool, nowMs, nowMs + LIVE_HORIZON_MS)) {
    const changes = alerts.map((alert) => ({ previous: alert, next: evaluateNow(alert).alert }));
    await saveAlertChanges(pool, changes);
  }
}
