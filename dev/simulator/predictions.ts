import { DWELL_SECONDS, isTurningRound, MIN_TURNAROUND_SECONDS, type Train } from './fleet';
import type { Trip } from './timetable';

export interface Prediction {
  train: Train;
  arrivalMs: number;
}

/** Unsorted predictions by direction id, then by station id. */
export type PredictionIndex = Map<string, Map<string, Prediction[]>>;

function getOrInsert<Value>(map: Map<string, Value>, key: string, create: () => Value): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = create();
    map.set(key, value);
  }
  return value;
}

export function getPlatformPredictions(
  index: PredictionIndex,
  directionId: string,
  stationId: string,
): Prediction[] {
  const byStationId = getOrInsert(index, directionId, () => new Map<string, Prediction[]>());
  return getOrInsert(byStationId, stationId, () => []);
}

function predictTrain(index: PredictionIndex, train: Train, nowMs: number): void {
  function addPrediction(trip: Trip, stopIndex: number, arrivalMs: number): void {
    // A short turn ends at a platform that has no row.
    if (trip.isShortTurn && stopIndex === trip.stationIds.length - 1) return;
    const stationId = trip.stationIds[stopIndex]!;
    getPlatformPredictions(index, trip.directionId, stationId).push({ train, arrivalMs });
  }

  /** Predicts `trip` from `firstStopIndex` on; returns the earliest start of the following trip. */
  function predictTrip(trip: Trip, firstStopIndex: number, firstArrivalMs: number): number {
    let arrivalMs = firstArrivalMs;
    for (let stopIndex = firstStopIndex; stopIndex < trip.stationIds.length; stopIndex++) {
      addPrediction(trip, stopIndex, arrivalMs);
      arrivalMs += (trip.segmentSeconds[stopIndex] ?? 0) * 1000;
    }
    return arrivalMs + MIN_TURNAROUND_SECONDS * 1000;
  }

  const { trip, nextTrip, stopIndex, nextDepartureMs } = train;
  if (train.arrivedAtMs !== null && train.elapsedSeconds < DWELL_SECONDS) {
    addPrediction(trip, stopIndex, train.arrivedAtMs);
  }

  const remainingFraction = 1 - train.elapsedSeconds / train.durationSeconds;
  const scheduledSeconds = trip.segmentSeconds[stopIndex] ?? train.durationSeconds;
  const nextStopMs = nowMs + (train.delaySeconds + remainingFraction * scheduledSeconds) * 1000;
  const nextTripStartMs = isTurningRound(train)
    ? nextStopMs
    : Math.max(predictTrip(trip, stopIndex + 1, nextStopMs), nextDepartureMs);
  const earliestReturnMs = predictTrip(nextTrip, 0, nextTripStartMs);
  predictTrip(trip, 0, Math.max(earliestReturnMs, nextDepartureMs + nextTrip.slotSeconds * 1000));
}

/**
 * Predicts as the operator does: scheduled times from each train's current position, through its
 * turnarounds. Holds, withdrawals and slow running show only as they happen.
 */
export function predictArrivals(trains: Train[], nowMs: number): PredictionIndex {
  const index: PredictionIndex = new Map();
  for (const train of trains) predictTrain(index, train, nowMs);
  return index;
}
