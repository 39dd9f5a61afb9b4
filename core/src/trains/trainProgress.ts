import { getArrivalDisplayState, type ArrivalDisplayState } from '../arrivals';
import type { Direction, TrainPosition } from '../models';

/** Segment times run from arrival to arrival, so each starts with a stop of about this length. */
const DWELL_SECONDS = 20;

/** What to show for the train's arrival at `toStationId`. */
export function getNextStopState(position: TrainPosition, nowMs: number): ArrivalDisplayState {
  const arrival = { ...position, stationId: position.toStationId, fetchedAt: position.observedAt };
  return getArrivalDisplayState(arrival, nowMs);
}

export function getNextStopTimeMs(position: TrainPosition): number {
  return Date.parse(position.observedAt) + position.etaSeconds * 1000;
}

/** Converts the elapsed fraction of a segment's time to the covered fraction of its length. */
function calculateLengthFraction(timeFraction: number, segmentSeconds: number): number {
  const dwellFraction = Math.min(0.5, DWELL_SECONDS / segmentSeconds);
  return Math.max(0, (timeFraction - dwellFraction) / (1 - dwellFraction));
}

function estimateProgress(position: TrainPosition, segmentSeconds: number, etaSeconds: number) {
  // At progress 0, the part of the ETA beyond the segment time is a wait at `fromStationId`.
  const travelSeconds =
    position.progress > 0 ? position.etaSeconds : Math.min(position.etaSeconds, segmentSeconds);
  if (position.isHeld || etaSeconds >= travelSeconds) return position.progress;
  return 1 - (1 - position.progress) * (etaSeconds / travelSeconds);
}

/** Continues from `toStationId` on scheduled times, no further than the train's destination. */
function extrapolateOffset(direction: Direction, position: TrainPosition, elapsedSeconds: number) {
  const destinationIndex = direction.stationIds.indexOf(position.destinationId);
  let stationIndex = direction.stationIds.indexOf(position.toStationId);
  let remainingSeconds = elapsedSeconds;
  for (; stationIndex < destinationIndex; stationIndex++) {
    const segmentSeconds = direction.segmentSeconds[stationIndex]!;
    if (remainingSeconds < segmentSeconds) {
      const timeFraction = remainingSeconds / segmentSeconds;
      return stationIndex + calculateLengthFraction(timeFraction, segmentSeconds);
    }
    remainingSeconds -= segmentSeconds;
  }
  return stationIndex;
}

/**
 * Where the train is expected at `atMs`, as a track offset: a fractional index into
 * `direction.stationIds`, so that 2.5 is halfway between the third and fourth stations.
 */
export function estimateTrackOffset(
  direction: Direction,
  position: TrainPosition,
  atMs: number,
): number {
  const etaSeconds = (getNextStopTimeMs(position) - atMs) / 1000;
  if (etaSeconds <= 0 && !position.isHeld) {
    return extrapolateOffset(direction, position, -etaSeconds);
  }
  const segmentIndex = direction.stationIds.indexOf(position.fromStationId);
  const segmentSeconds = direction.segmentSeconds[segmentIndex]!;
  const progress = estimateProgress(position, segmentSeconds, etaSeconds);
  return segmentIndex + calculateLengthFraction(progress, segmentSeconds);
}
