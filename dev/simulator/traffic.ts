import type { Network } from '@bora/core';
import { createFleet, DWELL_SECONDS, isTurningRound, type Train } from './fleet';
import { DEFAULT_VARIABILITY, isStoppedAtSignal, moveTrain, type Variability } from './movement';
import { LINE_PROFILES } from './operatorProfile';
import { createRandom } from './random';

const TICK_MS = 1000;
/** Longer than any round trip, so that the fleet has spread over the network by `startMs`. */
const WARM_UP_MS = 3 * 60 * 60 * 1000;

export interface TrafficOptions {
  network: Network;
  seed: number;
  startMs: number;
  variability?: Variability;
  /** `{ C: 1.25 }` runs line C 25 % slower than the schedule, which predictions still use. */
  slowdownFactorByLineId?: Record<string, number>;
}

/** Ground truth: a stop as it really happened. */
export interface TrainStop {
  trainId: string;
  stationId: string;
  directionId: string;
  /** The last station of the trip as planned. */
  destinationId: string;
  /** The instant that the feed predicts; at a trip's first station, its departure time. */
  arrivalMs: number;
  /** When the doors close; null when the trip ends here or the train is withdrawn here. */
  departureMs: number | null;
}

function describeStop(train: Train, arrivalMs: number): TrainStop {
  const isLastStop = train.isWithdrawn || isTurningRound(train);
  return {
    trainId: train.id,
    stationId: train.trip.stationIds[train.stopIndex]!,
    directionId: train.trip.directionId,
    destinationId: train.trip.stationIds.at(-1)!,
    arrivalMs,
    departureMs: isLastStop ? null : arrivalMs + (train.holdSeconds + DWELL_SECONDS) * 1000,
  };
}

/** Moves every train in whole seconds, so the result does not depend on how time is advanced. */
export function createTraffic(options: TrafficOptions) {
  const {
    network,
    startMs,
    variability = DEFAULT_VARIABILITY,
    slowdownFactorByLineId = {},
  } = options;
  const model = { ...variability, slowdownFactorByLineId, random: createRandom(options.seed) };
  let nowMs = Math.floor(startMs / TICK_MS) * TICK_MS - WARM_UP_MS;
  const trains = LINE_PROFILES.flatMap((profile) =>
    createFleet(network, profile, {
      firstDepartureMs: nowMs,
      slowdownFactor: slowdownFactorByLineId[profile.lineId] ?? 1,
    }),
  );

  function advanceTo(targetMs: number, isLineOpen: (lineId: string) => boolean): TrainStop[] {
    const stops: TrainStop[] = [];
    while (nowMs + TICK_MS <= targetMs) {
      nowMs += TICK_MS;
      for (const train of trains) {
        if (isStoppedAtSignal(train, trains)) continue;
        const wasWithdrawn = train.isWithdrawn;
        const hasReachedStop = moveTrain(train, nowMs, model);
        if (hasReachedStop && !wasWithdrawn && isLineOpen(train.lineId)) {
          stops.push(describeStop(train, nowMs));
        }
      }
    }
    return stops;
  }

  advanceTo(startMs, () => false);
  return { trains, advanceTo, getNowMs: () => nowMs };
}
