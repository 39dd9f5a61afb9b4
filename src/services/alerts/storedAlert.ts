import {
  calculateTrainArrivalTime,
  DAY_MS,
  getLeaveAdvice,
  isAlertActive,
  leaveAlertSchema,
  SHIFT_THRESHOLD_MS,
  type AlertState,
  type LeaveAdvice,
} from '@bora/core';
import { z } from 'zod';
import { placeSchema } from '@/services/places/place';
import type { TrainStop } from './trainStop';

/** The relay's alert, plus the fields that never leave the phone. */
export const storedAlertSchema = leaveAlertSchema.extend({
  walkSeconds: z.number(),
  isWalkApproximate: z.boolean().optional(),
  /** Absent when the walk starts at the rider's origin. */
  walkOrigin: placeSchema.optional(),
  routeId: z.string().nullable(),
  createdAt: z.iso.datetime(),
  /** The rider has cancelled the alert, and the relay has not confirmed it yet. */
  isCancelPending: z.boolean().optional(),
});
export type StoredAlert = z.infer<typeof storedAlertSchema>;

export type AlertStatus = AlertState | 'estimated' | 'cancelPending';

export function getTrainStop(alert: StoredAlert): TrainStop {
  const { stationId, directionId, trainId } = alert;
  const arrivalMs = calculateTrainArrivalTime(Date.parse(alert.leaveAt), alert);
  return { stationId, directionId, trainId, arrivalMs };
}

/** Active on the relay, and not cancelled by the rider. */
export function isAlertEnabled(alert: StoredAlert): boolean {
  return isAlertActive(alert) && !alert.isCancelPending;
}

/** The relay deletes its copy after the same 24 h. */
export function isAlertExpired(alert: StoredAlert, nowMs: number): boolean {
  return nowMs - Date.parse(alert.leaveAt) > DAY_MS;
}

export function getAlertStatus(alert: StoredAlert): AlertStatus {
  if (alert.isCancelPending) return 'cancelPending';
  return alert.state === 'scheduled' && alert.trainId === null ? 'estimated' : alert.state;
}

/** Agrees with the notification, which ignores a delay below the relay's shift threshold. */
export function getFiredAlertAdvice(
  alert: StoredAlert,
  arrivalMs: number,
  nowMs: number,
): LeaveAdvice {
  const advice = getLeaveAdvice(arrivalMs, alert, nowMs);
  const isDue = advice.kind === 'leaveLater' && advice.seconds * 1000 < SHIFT_THRESHOLD_MS;
  return isDue ? { kind: 'leaveNow' } : advice;
}
