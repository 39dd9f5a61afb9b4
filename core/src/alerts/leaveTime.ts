import type { AlertState } from '../models';

export interface LeadTime {
  walkSeconds: number;
  bufferSeconds: number;
}

export type LeaveAdvice =
  | { kind: 'unreachable' }
  /** Reachable, but not with the whole buffer. */
  | { kind: 'leaveNow' }
  | { kind: 'leaveLater'; seconds: number };

export function calculateLeaveTime(trainArrivalMs: number, leadTime: LeadTime): number {
  return trainArrivalMs - (leadTime.walkSeconds + leadTime.bufferSeconds) * 1000;
}

/** The inverse of `calculateLeaveTime`. */
export function calculateTrainArrivalTime(leaveAtMs: number, leadTime: LeadTime): number {
  return leaveAtMs + (leadTime.walkSeconds + leadTime.bufferSeconds) * 1000;
}

export function getLeaveAdvice(
  trainArrivalMs: number,
  leadTime: LeadTime,
  nowMs: number,
): LeaveAdvice {
  if (nowMs + leadTime.walkSeconds * 1000 > trainArrivalMs) return { kind: 'unreachable' };
  const seconds = Math.round((calculateLeaveTime(trainArrivalMs, leadTime) - nowMs) / 1000);
  return seconds > 0 ? { kind: 'leaveLater', seconds } : { kind: 'leaveNow' };
}

export function isAlertActive(alert: { state: AlertState }): boolean {
  return alert.state === 'scheduled' || alert.state === 'updated';
}
