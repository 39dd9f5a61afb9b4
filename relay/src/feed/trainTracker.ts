import type { Arrival, Direction, RideTime, TrainPosition } from '@bora/core';
import type { Prediction } from '../operator/parseWaitingTimes';
import { buildDirectionArrivals } from './arrivals';
import { buildPlatformTable, type PlatformTable } from './platformTable';
import { deriveTrainPosition } from './positions';
import { createRideTimeWindow, findRideSample } from './rideTimes';
import { trackTrain, type TrackedTrain } from './trackedTrain';
import { listTrainObservations } from './trainObservation';

interface Traffic {
  arrivals: Arrival[];
  positions: TrainPosition[];
  rideTimes: RideTime[];
}

/** Returns a function that derives the traffic from each poll's predictions and earlier ones. */
export function createTrainTracker() {
  const rideTimeWindow = createRideTimeWindow();
  let trains = new Map<string, TrackedTrain>();

  function updateTrains(table: PlatformTable): void {
    const previousTrains = trains;
    trains = new Map();
    for (const observation of listTrainObservations(table)) {
      const previous = previousTrains.get(observation.trainId);
      const train = trackTrain(previous, observation, table);
      trains.set(train.trainId, train);

      const sample = findRideSample(previous, train);
      if (sample) rideTimeWindow.addSample(sample);
    }
  }

  return function trackTrains(predictions: Prediction[], nowMs: number): Traffic {
    const table = buildPlatformTable(predictions);
    updateTrains(table);
    rideTimeWindow.removeExpiredSamples(nowMs);

    const arrivals: Arrival[] = [];
    const arrivalsByDirection = new Map<Direction, Arrival[]>();
    for (const [direction, platforms] of table) {
      const directionArrivals = buildDirectionArrivals(direction, platforms, trains);
      arrivalsByDirection.set(direction, directionArrivals);
      arrivals.push(...directionArrivals);
    }
    return {
      arrivals,
      positions: Array.from(trains.values(), (train) =>
        deriveTrainPosition(train, table, arrivalsByDirection.get(train.nextStop.direction)!),
      ),
      rideTimes: rideTimeWindow.getRideTimes(),
    };
  };
}
