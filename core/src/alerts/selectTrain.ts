import type { ProjectedArrival } from '../arrivals';
import { calculateLeaveTime, calculateTrainArrivalTime, type LeadTime } from './leaveTime';
import type { PlatformConditions } from './platformConditions';

/** An arrival that differs from the stored one by less than this counts as the same time. */
export const SHIFT_THRESHOLD_MS = 30_000;
/** Below the shortest round trip, so that a train's next run is never taken for a delay. */
const MAX_SHIFT_MS = 20 * 60_000;

export interface AlertTiming extends LeadTime {
  /** Null until the alert binds to a real train. */
  trainId: string | null;
  leaveAtMs: number;
}

export type TrainSelection =
  { kind: 'confirmed'; train: ProjectedArrival } | { kind: 'unconfirmed' } | { kind: 'passed' };

/** Positive when `train` arrives later than the stored `leaveAtMs` assumes. */
export function calculateShiftMs(alert: AlertTiming, train: ProjectedArrival): number {
  return calculateLeaveTime(train.arrivalMs, alert) - alert.leaveAtMs;
}

function findNearestThroughTrain(
  alert: AlertTiming,
  { trains, terminusStationId, headwayMs }: PlatformConditions,
  nowMs: number,
): ProjectedArrival | undefined {
  const getDistanceMs = (train: ProjectedArrival) => Math.abs(calculateShiftMs(alert, train));
  const isReachable = (train: ProjectedArrival) =>
    calculateLeaveTime(train.arrivalMs, alert) >= nowMs ||
    getDistanceMs(train) < SHIFT_THRESHOLD_MS;

  // While the data ends before an estimate, a train not yet seen may be nearer than an early one.
  const isBeyondData =
    alert.trainId === null && trains.every((train) => calculateShiftMs(alert, train) < 0);
  const maxAdvanceMs = isBeyondData ? headwayMs / 2 : MAX_SHIFT_MS;

  return trains
    .filter((train) => train.trainId !== alert.trainId && train.destinationId === terminusStationId)
    .filter((train) => isReachable(train) && calculateShiftMs(alert, train) >= -maxAdvanceMs)
    .sort((left, right) => getDistanceMs(left) - getDistanceMs(right))[0];
}

/** Decides which train `alert` follows now. */
export function selectTrain(
  alert: AlertTiming,
  conditions: PlatformConditions,
  nowMs: number,
): TrainSelection {
  if (alert.trainId !== null) {
    const boundTrain = conditions.trains.find(
      (train) =>
        train.trainId === alert.trainId && Math.abs(calculateShiftMs(alert, train)) <= MAX_SHIFT_MS,
    );
    if (boundTrain) return { kind: 'confirmed', train: boundTrain };

    // A platform that lists nothing is a gap in the feed, and says nothing about the train.
    if (!conditions.trains.some(({ source }) => source === 'listed'))
      return { kind: 'unconfirmed' };

    const predictedArrivalMs = calculateTrainArrivalTime(alert.leaveAtMs, alert);
    if (predictedArrivalMs - nowMs <= SHIFT_THRESHOLD_MS) return { kind: 'passed' };
  }

  const train = findNearestThroughTrain(alert, conditions, nowMs);
  return train ? { kind: 'confirmed', train } : { kind: 'unconfirmed' };
}
