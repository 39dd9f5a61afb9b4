import {
  calculateLeaveTime,
  getLeaveAdvice,
  MAX_ALERT_LEAD_MS,
  type LeadTime,
  type WalkEstimate,
} from '@bora/core';
import {
  resolveTrainChoice,
  type ChosenTrain,
  type TrainChoiceProblem,
  type TrainChoiceQuery,
} from './trainChoice';

export type WalkProblem = 'locating' | 'noOrigin' | 'tooFarToWalk';

export interface AlertSchedule extends LeadTime, ChosenTrain {
  leaveAtMs: number;
  isWalkApproximate?: boolean;
}

/** Flat, so that a clock tick that changes nothing compares as equal. */
export type AlertPlan =
  | ({ kind: 'ready' } & AlertSchedule)
  /** `leaveNow` is reachable, but not with the whole buffer. */
  | ({ kind: 'leaveNow' | 'unreachable' | 'tooFarAhead' } & AlertSchedule)
  | { kind: WalkProblem }
  | TrainChoiceProblem;

export interface AlertPlanQuery extends Omit<TrainChoiceQuery, 'leadTime'> {
  walk: Pick<WalkEstimate, 'seconds' | 'isApproximate'> | WalkProblem;
  bufferSeconds: number;
}

/** The alert that the rider's choices give at `nowMs`, or the reason why they give none. */
export function planAlert(query: AlertPlanQuery): AlertPlan {
  const { walk, bufferSeconds, nowMs } = query;
  if (typeof walk === 'string') return { kind: walk };

  const leadTime = { walkSeconds: walk.seconds, bufferSeconds };
  const result = resolveTrainChoice({ ...query, leadTime });
  if (result.kind !== 'found') return result;

  const { train } = result;
  const leaveAtMs = calculateLeaveTime(train.arrivalMs, leadTime);
  const schedule = { ...train, ...leadTime, leaveAtMs, isWalkApproximate: walk.isApproximate };
  if (leaveAtMs - nowMs > MAX_ALERT_LEAD_MS) return { kind: 'tooFarAhead', ...schedule };

  const advice = getLeaveAdvice(train.arrivalMs, leadTime, nowMs);
  return { kind: advice.kind === 'leaveLater' ? 'ready' : advice.kind, ...schedule };
}
