import { SAME_RUN_TOLERANCE_MS, type Direction } from '@bora/core';
import type { Prediction } from '../operator/parseWaitingTimes';

/** For each direction, the predictions of each station by station index, soonest first. */
export type PlatformTable = Map<Direction, Prediction[][]>;

export function compareArrivalTimes(left: Prediction, right: Prediction): number {
  return left.arrivalMs - right.arrivalMs;
}

/** Some terminals have two rows for one direction: the newest observation of a train is kept. */
function mergePrediction(platformPredictions: Prediction[], prediction: Prediction): void {
  const duplicateIndex = platformPredictions.findIndex(
    ({ trainId, arrivalMs }) =>
      trainId === prediction.trainId &&
      Math.abs(arrivalMs - prediction.arrivalMs) <= SAME_RUN_TOLERANCE_MS,
  );
  if (duplicateIndex === -1) {
    platformPredictions.push(prediction);
  } else if (prediction.observedMs > platformPredictions[duplicateIndex]!.observedMs) {
    platformPredictions[duplicateIndex] = prediction;
  }
}

export function buildPlatformTable(predictions: Prediction[]): PlatformTable {
  const table: PlatformTable = new Map();
  for (const prediction of predictions) {
    const { direction, stationIndex } = prediction;
    const platforms = table.get(direction) ?? direction.stationIds.map(() => []);
    table.set(direction, platforms);
    mergePrediction(platforms[stationIndex]!, prediction);
  }
  for (const platforms of table.values()) {
    for (const platformPredictions of platforms) platformPredictions.sort(compareArrivalTimes);
  }
  return table;
}

/**
 * The index of the nearest station before the prediction's that has a live row, else 0. A train
 * that is first listed at `prediction` has passed that station, or starts after it.
 */
export function findPreviousLiveIndex(table: PlatformTable, prediction: Prediction): number {
  const previousPlatforms = table.get(prediction.direction)!.slice(0, prediction.stationIndex);
  return Math.max(
    0,
    previousPlatforms.findLastIndex(({ length }) => length > 0),
  );
}
