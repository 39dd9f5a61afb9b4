import type { Arrival, Direction, TrainPosition } from '@bora/core';
import { findPreviousLiveIndex, type PlatformTable } from './platformTable';
import { isNextPlatform, isTurnaroundAfter, type TrackedTrain } from './trackedTrain';

/** Segment times run from arrival to arrival, and so include a dwell of up to this length. */
const MAX_ORDINARY_DWELL_MS = 30_000;

interface Location {
  direction: Direction;
  segmentIndex: number;
  /** Time from `observedMs` to the end of the segment. */
  etaSeconds: number;
  observedMs: number;
}

/** The last segment before a turnaround has no row, so it is completed in its scheduled time. */
function locateOnLastSegment(train: TrackedTrain): Location | undefined {
  const { lastPassage, nextStop, observedMs } = train;
  if (!lastPassage || !isTurnaroundAfter(lastPassage, nextStop)) return undefined;

  const { direction, stationIndex, arrivalMs, departureMs } = lastPassage;
  const startMs = Math.max(arrivalMs, departureMs - MAX_ORDINARY_DWELL_MS);
  const scheduledEndMs = startMs + direction.segmentSeconds[stationIndex]! * 1000;
  const etaSeconds = (Math.min(scheduledEndMs, nextStop.arrivalMs) - observedMs) / 1000;
  if (etaSeconds <= 0) return undefined;
  return { direction, segmentIndex: stationIndex, etaSeconds, observedMs };
}

function locateAtDeparture({ nextStop, followingStop, observedMs }: TrackedTrain): Location {
  const { direction, stationIndex } = nextStop;
  const endMs =
    followingStop && isNextPlatform(nextStop, followingStop)
      ? followingStop.arrivalMs
      : nextStop.arrivalMs + direction.segmentSeconds[stationIndex]! * 1000;
  const etaSeconds = (endMs - observedMs) / 1000;
  return { direction, segmentIndex: stationIndex, etaSeconds, observedMs };
}

/** The segment into the next listed stop, or an earlier one when stations between have no row. */
function locateBeforeNextStop({ nextStop }: TrackedTrain, table: PlatformTable): Location {
  const { direction, observedMs } = nextStop;
  const firstSegmentIndex = findPreviousLiveIndex(table, nextStop);
  let segmentIndex = nextStop.stationIndex - 1;
  let { etaSeconds } = nextStop;
  while (segmentIndex > firstSegmentIndex && etaSeconds > direction.segmentSeconds[segmentIndex]!) {
    etaSeconds -= direction.segmentSeconds[segmentIndex]!;
    segmentIndex -= 1;
  }
  return { direction, segmentIndex, etaSeconds, observedMs };
}

/** A train whose ETA exceeds the segment time has not yet left the segment's first station. */
function calculateProgress({ direction, segmentIndex, etaSeconds }: Location): number {
  const segmentSeconds = direction.segmentSeconds[segmentIndex]!;
  return etaSeconds >= segmentSeconds ? 0 : Number((1 - etaSeconds / segmentSeconds).toFixed(3));
}

function findDestinationId({ trainId, nextStop }: TrackedTrain, arrivals: Arrival[]): string {
  const stationId = nextStop.direction.stationIds[nextStop.stationIndex];
  const arrival = arrivals.find(
    (candidate) => candidate.trainId === trainId && candidate.stationId === stationId,
  );
  return arrival?.destinationId ?? nextStop.direction.terminusStationId;
}

function buildPosition(train: TrackedTrain, location: Location, destinationId: string) {
  const { direction, segmentIndex } = location;
  return {
    trainId: train.trainId,
    lineId: direction.lineId,
    directionId: direction.id,
    fromStationId: direction.stationIds[segmentIndex]!,
    toStationId: direction.stationIds[segmentIndex + 1]!,
    progress: calculateProgress(location),
    observedAt: new Date(location.observedMs).toISOString(),
    etaSeconds: location.etaSeconds,
    destinationId,
    isHeld: train.hold.isHeld || undefined,
  };
}

/** `arrivals` are those of the direction of the train's next stop. */
export function deriveTrainPosition(
  train: TrackedTrain,
  table: PlatformTable,
  arrivals: Arrival[],
): TrainPosition {
  const lastSegment = locateOnLastSegment(train);
  if (lastSegment) {
    const lastStationId = lastSegment.direction.stationIds[lastSegment.segmentIndex + 1]!;
    return buildPosition(train, lastSegment, lastStationId);
  }

  const destinationId = findDestinationId(train, arrivals);
  return train.isTurning
    ? { ...buildPosition(train, locateAtDeparture(train), destinationId), progress: 0 }
    : buildPosition(train, locateBeforeNextStop(train, table), destinationId);
}
