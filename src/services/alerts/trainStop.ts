import {
  SAME_RUN_TOLERANCE_MS,
  TRAIN_MATCH_TOLERANCE_MS,
  type PlatformConditions,
  type ProjectedArrival,
} from '@bora/core';

/** One train at one platform. `trainId` is null when `arrivalMs` comes from headways. */
export interface TrainStop {
  stationId: string;
  directionId: string;
  trainId: string | null;
  arrivalMs: number;
}

export function isSameTrainStop(left: TrainStop, right: TrainStop): boolean {
  if (left.stationId !== right.stationId || left.directionId !== right.directionId) return false;

  const differenceMs = Math.abs(left.arrivalMs - right.arrivalMs);
  return left.trainId === null || right.trainId === null
    ? differenceMs <= TRAIN_MATCH_TOLERANCE_MS
    : left.trainId === right.trainId && differenceMs <= SAME_RUN_TOLERANCE_MS;
}

/** The current prediction for `stop`; undefined when fresh data does not show its train. */
export function findLiveTrain(
  stop: TrainStop,
  conditions: PlatformConditions | null,
): ProjectedArrival | undefined {
  return conditions?.trains.find((train) => isSameTrainStop(stop, { ...stop, ...train }));
}
