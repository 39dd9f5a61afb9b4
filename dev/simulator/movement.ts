import { DWELL_SECONDS, isTurningRound, MIN_TURNAROUND_SECONDS, type Train } from './fleet';
import type { Random } from './random';

const MIN_HOLD_SECONDS = 30;
const MAX_HOLD_SECONDS = 120;
/** How long before a station a train stops to queue behind another. */
const SIGNAL_DISTANCE_SECONDS = 20;

export interface Variability {
  segmentDeviationSeconds: number;
  /** Per stop. */
  holdProbability: number;
  /** Per trip. */
  withdrawalProbability: number;
}

export const DEFAULT_VARIABILITY: Variability = {
  segmentDeviationSeconds: 8,
  holdProbability: 0.02,
  withdrawalProbability: 0.01,
};

/** Trains run exactly to schedule. */
export const NO_VARIABILITY: Variability = {
  segmentDeviationSeconds: 0,
  holdProbability: 0,
  withdrawalProbability: 0,
};

export interface MovementModel extends Variability {
  random: Random;
  slowdownFactorByLineId: Record<string, number>;
}

function startNextTrip(train: Train, { random, withdrawalProbability }: MovementModel): void {
  [train.trip, train.nextTrip] = [train.nextTrip, train.trip];
  train.nextDepartureMs += train.trip.slotSeconds * 1000;
  train.stopIndex = 0;
  train.withdrawalStopIndex =
    random.drawUniform() < withdrawalProbability
      ? random.drawInteger(1, train.trip.stationIds.length - 2)
      : null;
}

function startSegment(train: Train, scheduledSeconds: number, model: MovementModel): void {
  const { random } = model;
  const meanSeconds = scheduledSeconds * (model.slowdownFactorByLineId[train.lineId] ?? 1);
  const drawnSeconds = Math.round(random.drawNormal(meanSeconds, model.segmentDeviationSeconds));
  train.durationSeconds = Math.max(DWELL_SECONDS + 1, drawnSeconds);
  if (random.drawUniform() < model.holdProbability) {
    train.holdSeconds = random.drawInteger(MIN_HOLD_SECONDS, MAX_HOLD_SECONDS);
  }
  if (train.stopIndex === train.withdrawalStopIndex) train.isWithdrawn = true;
}

function startTurnaround(train: Train, nowMs: number): void {
  train.durationSeconds = Math.max(MIN_TURNAROUND_SECONDS, (train.nextDepartureMs - nowMs) / 1000);
  // A withdrawn train finishes its trip unlisted, so that its replacement inherits the timetable.
  if (train.isWithdrawn) {
    [train.id, train.replacementId] = [train.replacementId, train.id];
    train.isWithdrawn = false;
    train.arrivedAtMs = null;
  }
}

function reachNextStop(train: Train, nowMs: number, model: MovementModel): void {
  if (isTurningRound(train)) startNextTrip(train, model);
  else train.stopIndex += 1;
  train.arrivedAtMs = nowMs;
  train.elapsedSeconds = 0;

  const scheduledSeconds = train.trip.segmentSeconds[train.stopIndex];
  if (scheduledSeconds === undefined) startTurnaround(train, nowMs);
  else startSegment(train, scheduledSeconds, model);
}

/** True while another train is at the next station, or on the segment after it. */
export function isStoppedAtSignal(train: Train, trains: Train[]): boolean {
  const remainingSeconds = train.durationSeconds - train.elapsedSeconds;
  if (train.isWithdrawn || remainingSeconds !== SIGNAL_DISTANCE_SECONDS) return false;

  const { directionId, stationIds } = isTurningRound(train) ? train.nextTrip : train.trip;
  const nextStationId = stationIds[isTurningRound(train) ? 0 : train.stopIndex + 1];
  return trains.some(
    (other) =>
      other.trip.directionId === directionId &&
      other.trip.stationIds[other.stopIndex] === nextStationId &&
      !other.isWithdrawn &&
      !isTurningRound(other),
  );
}

/** Runs the second that ends at `nowMs`. Returns whether `train` reached a station. */
export function moveTrain(train: Train, nowMs: number, model: MovementModel): boolean {
  if (train.delaySeconds > 0) train.delaySeconds -= 1;
  else if (train.holdSeconds > 0) train.holdSeconds -= 1;
  else train.elapsedSeconds += 1;

  if (train.elapsedSeconds < train.durationSeconds) return false;
  reachNextStop(train, nowMs, model);
  return true;
}
