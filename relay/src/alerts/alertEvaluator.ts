import { createConditionsLookup, evaluateAlert } from '@bora/core';
import type { AlertsContext, AlertsOptions } from './alertsContext';

/** Conditions depend on the time too, because data goes stale. */
const MAX_CONDITIONS_AGE_MS = 1000;

/** Evaluates against the current snapshot and time, sharing projections between all workers. */
export function createAlertEvaluator(options: AlertsOptions): AlertsContext['evaluateNow'] {
  const { network, getSnapshot, getNowMs } = options;

  function buildCache(builtAtMs: number) {
    const snapshot = getSnapshot();
    const getConditions = createConditionsLookup(network, snapshot, builtAtMs);
    return { snapshot, builtAtMs, getConditions };
  }
  let cache = buildCache(getNowMs());

  return (alert) => {
    const nowMs = getNowMs();
    if (cache.snapshot !== getSnapshot() || nowMs - cache.builtAtMs > MAX_CONDITIONS_AGE_MS) {
      cache = buildCache(nowMs);
    }
    return evaluateAlert(alert, cache.getConditions(alert), nowMs);
  };
}
