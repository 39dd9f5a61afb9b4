import type { ProjectedArrival } from '../arrivals';
import type { PushKind, PushPayload } from '../models';
import { calculateTrainArrivalTime } from './leaveTime';
import type { PlatformConditions } from './platformConditions';
import {
  calculateExpiryMs,
  calculateShiftMs,
  selectTrain,
  SHIFT_THRESHOLD_MS,
  type AlertTiming,
} from './selectTrain';

export interface ActiveAlert extends AlertTiming {
  id: string;
  stationId: string;
  directionId: string;
  state: 'scheduled' | 'updated';
}

/** `alert` is the object that was passed in, unless its train or time changed. */
export type AlertDecision =
  | { action: 'wait'; alert: ActiveAlert }
  | { action: 'deliver'; alert: ActiveAlert; payload: PushPayload }
  | { action: 'miss'; alert: ActiveAlert };

function followTrain(alert: ActiveAlert, train: ProjectedArrival): ActiveAlert {
  const { trainId } = train;
  const shiftMs = Math.round(calculateShiftMs(alert, train));
  if (Math.abs(shiftMs) >= SHIFT_THRESHOLD_MS) {
    return { ...alert, trainId, leaveAtMs: alert.leaveAtMs + shiftMs, state: 'updated' };
  }
  return trainId === alert.trainId ? alert : { ...alert, trainId };
}

function decideByTime(alert: ActiveAlert, kind: PushKind, nowMs: number): AlertDecision {
  if (nowMs < alert.leaveAtMs) return { action: 'wait', alert };

  const expiresAtMs = calculateExpiryMs(alert);
  if (nowMs > expiresAtMs) return { action: 'miss', alert };

  const payload = {
    alertId: alert.id,
    kind,
    stationId: alert.stationId,
    directionId: alert.directionId,
    trainArrivalAt: new Date(calculateTrainArrivalTime(alert.leaveAtMs, alert)).toISOString(),
    expiresAt: new Date(expiresAtMs).toISOString(),
  };
  return { action: 'deliver', alert, payload };
}

/** Decides what happens to an active alert at `nowMs`. */
export function evaluateAlert(
  alert: ActiveAlert,
  conditions: PlatformConditions | null,
  nowMs: number,
): AlertDecision {
  if (!conditions) return { action: 'miss', alert };
  // Trains on a closed line stand still: following one would postpone the warning indefinitely.
  if (conditions.lineState === 'closed') return decideByTime(alert, 'line_closed', nowMs);

  const isDisrupted = conditions.lineState === 'disrupted';
  const selection = selectTrain(alert, conditions, nowMs);
  if (selection.kind === 'passed') return { action: 'miss', alert };
  if (selection.kind === 'confirmed') {
    const followedAlert = followTrain(alert, selection.train);
    // An older snapshot may predate the poll from which another replica postponed this alert.
    if (followedAlert === alert || conditions.snapshotAgeMs < SHIFT_THRESHOLD_MS) {
      return decideByTime(followedAlert, isDisrupted ? 'leave_disrupted' : 'leave_now', nowMs);
    }
  }
  return decideByTime(alert, isDisrupted ? 'leave_disrupted' : 'leave_unconfirmed', nowMs);
}
