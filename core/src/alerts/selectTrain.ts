import type { ProjectedArrival } from '../arrivals';
import { calculateLeaveTime, calculateTrainArrivalTime, type LeadTime } from './leaveTime';
import type { PlatformConditions } from './platformConditions';

/** An arrival that differs from the stored one by less than this counts as the same time. */
export const SHIFT_THRESHOLD_MS = 30_000;
/** Below the shortest round trip, so that a train's next run is never taken for a delay. */
const MAX_SHIFT_MS = 20 * 60_000;
/** Gives an alert with no buffer the time to be delivered. */
const MIN_DELIVERY_WINDOW_SECONDS = 15;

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

/** The last instant at which the push is still of use. */
export function calculateExpiryMs({ leaveAtMs, bufferSeconds }: AlertTiming): number {
  return leaveAtMs + Math.max(bufferSeconds, MIN_DELIVERY_WINDOW_SECONDS) * 1000;
}

/** True when `train` has not yet arrived, but is so early that following it would expire `alert`. */
function hasBecomeUnreachable(alert: AlertTiming, train: ProjectedArrival, nowMs: number): boolean {
  const remainingMs = calculateExpiryMs(alert) - nowMs;
  const advanceMs = -calculateShiftMs(alert, train);
  const isArriving = train.arrivalMs - nowMs <= SHIFT_THRESHOLD_MS;
  return (
    !isArriving && remainingMs >= 0 && advanceMs >= SHIFT_THRESHOLD_MS && advanceMs > remainingMs
  );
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

function selectNearestTrain(
  alert: AlertTiming,
  conditions: PlatformConditions,
  nowMs: number,
): TrainSelection {
  const train = findNearestThroughTrain(alert, conditions, nowMs);
  return train ? { kind: 'confirmed', train } : { kind: 'unconfirmed' };
}

/** Decides which train `alert` follows now. */
export function selectTrain(
  alert: AlertTiming,
  conditions: PlatformConditions,
  nowMs: number,
): TrainSelection {
  const expectedEtaMs = calculateTrainArrivalTime(alert.leaveAtMs, alert) - nowMs;
  if (alert.trainId === null) {
    const hasExpired = nowMs > calculateExpiryMs(alert);
    return hasExpired ? { kind: 'passed' } : selectNearestTrain(alert, conditions, nowMs);
  }

  const boundTrain = conditions.trains.find(
    (train) =>
      train.trainId === alert.trainId && Math.abs(calculateShiftMs(alert, train)) <= MAX_SHIFT_MS,
  );
  if (boundTrain) {
    const replacement = hasBecomeUnreachable(alert, boundTrain, nowMs)
      ? findNearestThroughTrain(alert, conditions, nowMs)
      : undefined;
    return { kind: 'confirmed', train: replacement ?? boundTrain };
  }

  // A platform that lists nothing is a gap in the feed, and says nothing about the train.
  if (!conditions.trains.some(({ source }) => source === 'listed')) return { kind: 'unconfirmed' };
  if (expectedEtaMs <= SHIFT_THRESHOLD_MS) return { kind: 'passed' };
  return selectNearestTrain(alert, conditions, nowMs);
}
