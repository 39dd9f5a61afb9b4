import { projectTrainRuns, type Arrival, type Direction } from '@bora/core';
import type { Prediction } from '../operator/parseWaitingTimes';
import type { TrackedTrain } from './trackedTrain';

const MAX_ARRIVALS_PER_PLATFORM = 3;

function buildArrival(prediction: Prediction, isHeld: boolean): Arrival {
  const { direction, stationIndex, trainId, etaSeconds, observedAt } = prediction;
  return {
    stationId: direction.stationIds[stationIndex]!,
    directionId: direction.id,
    trainId,
    etaSeconds,
    fetchedAt: observedAt,
    destinationId: direction.terminusStationId,
    isHeld: isHeld || undefined,
  };
}

/** The boardable arrivals of one direction in station order, with short turns labelled. */
export function buildDirectionArrivals(
  direction: Direction,
  platforms: Prediction[][],
  trains: Map<string, TrackedTrain>,
): Arrival[] {
  const boardablePlatforms = platforms.slice(0, -1);
  const arrivals: Arrival[] = [];
  for (const predictions of boardablePlatforms) {
    const boardablePredictions = predictions.filter(({ isLeavingService }) => !isLeavingService);
    for (const prediction of boardablePredictions.slice(0, MAX_ARRIVALS_PER_PLATFORM)) {
      arrivals.push(buildArrival(prediction, trains.get(prediction.trainId)!.hold.isHeld));
    }
  }
  for (const { stops, destinationId } of projectTrainRuns(direction, arrivals)) {
    for (const { arrival } of stops) arrival.destinationId = destinationId;
  }
  return arrivals;
}
