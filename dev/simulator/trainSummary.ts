import { isTurningRound, type Train } from './fleet';
import { predictArrivals } from './predictions';

/** The train's next arrival at each station in each direction. */
function listUpcomingStops(train: Train, nowMs: number) {
  return [...predictArrivals([train], nowMs)].flatMap(([directionId, predictionsByStationId]) =>
    [...predictionsByStationId].map(([stationId, [prediction]]) => ({
      directionId,
      stationId,
      etaSeconds: Math.max(0, Math.round((prediction!.arrivalMs - nowMs) / 1000)),
    })),
  );
}

/** A train as the control page shows it. */
export function describeTrain(train: Train, nowMs: number) {
  const trip = isTurningRound(train) ? train.nextTrip : train.trip;
  return {
    trainId: train.id,
    lineId: train.lineId,
    directionId: trip.directionId,
    nextStationId: trip.stationIds[isTurningRound(train) ? 0 : train.stopIndex + 1]!,
    destinationId: trip.stationIds.at(-1)!,
    isHeld: train.holdSeconds > 0,
    delaySeconds: train.delaySeconds,
    upcomingStops: listUpcomingStops(train, nowMs),
  };
}
