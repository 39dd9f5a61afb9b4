import { groupBy } from '@bora/core';
import type { Prediction } from '../operator/parseWaitingTimes';
import { compareArrivalTimes, type PlatformTable } from './platformTable';

/** Rows of one reply differ by up to 10 s. An older row may list a stop that the train has left. */
const PASSED_STOP_TOLERANCE_MS = 15_000;

/** What one reply says about one train. */
export interface TrainObservation {
  trainId: string;
  /** The time of the newest row that lists the train. */
  observedMs: number;
  /** The stop that the train approaches, or at which it stands with ETA 0. */
  nextStop: Prediction;
  followingStop: Prediction | undefined;
}

function groupByTrainId(table: PlatformTable): Map<string, Prediction[]> {
  // Not `flat`, which is several times slower in V8.
  const predictions: Prediction[] = [];
  for (const platforms of table.values()) {
    for (const platformPredictions of platforms) predictions.push(...platformPredictions);
  }
  return groupBy(predictions, ({ trainId }) => trainId);
}

export function listTrainObservations(table: PlatformTable): TrainObservation[] {
  return Array.from(groupByTrainId(table), ([trainId, predictions]) => {
    const observedMs = Math.max(...predictions.map((prediction) => prediction.observedMs));
    // Never empty: the newest row's arrival is at or after `observedMs`.
    const [nextStop, followingStop] = predictions
      .filter(({ arrivalMs }) => arrivalMs >= observedMs - PASSED_STOP_TOLERANCE_MS)
      .sort(compareArrivalTimes);
    return { trainId, observedMs, nextStop: nextStop!, followingStop };
  });
}
