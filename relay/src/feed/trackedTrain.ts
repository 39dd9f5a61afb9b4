import { calculateRideSeconds } from '@bora/core';
import type { Prediction } from '../operator/parseWaitingTimes';
import type { Platform } from '../operator/platformRow';
import { updateHoldState, type HoldState } from './holdState';
import { findPreviousLiveIndex, type PlatformTable } from './platformTable';
import type { TrainObservation } from './trainObservation';

/** A longer interval between two observations of a train is a feed gap. */
const MAX_OBSERVATION_INTERVAL_MS = 30_000;
/** A stop that leaves the feed earlier than this before its arrival was dropped, not passed. */
const EARLY_PASSAGE_TOLERANCE_MS = 30_000;
/** The operator's segment times exceed the scheduled ones by up to 55 s. */
const SEGMENT_TOLERANCE_SECONDS = 60;

export interface Passage extends Platform {
  arrivalMs: number;
  /** The last time at which the feed had the train at the platform. */
  departureMs: number;
}

export interface TrackedTrain extends TrainObservation {
  /** The start of the current series of observations without a feed gap. */
  trackedSinceMs: number;
  /** The arrival at `nextStop`. Unlike `nextStop.arrivalMs`, it stays fixed during the dwell. */
  nextArrivalMs: number;
  lastPassage: Passage | undefined;
  /** True when `nextStop` is the departure that follows a turnaround. */
  isTurning: boolean;
  hold: HoldState;
}

export function isNextPlatform(from: Platform, to: Platform): boolean {
  return from.direction === to.direction && from.stationIndex + 1 === to.stationIndex;
}

/** True when the station after `passage` is the one from which `departure` runs back. */
export function isTurnaroundAfter(passage: Platform, departure: Platform): boolean {
  return (
    passage.direction !== departure.direction &&
    passage.direction.stationIds[passage.stationIndex + 1] ===
      departure.direction.stationIds[departure.stationIndex]
  );
}

function findPassage(previous: TrackedTrain, observation: TrainObservation): Passage | undefined {
  const { direction, stationIndex } = previous.nextStop;
  const { nextStop, observedMs } = observation;
  const isBackwards = nextStop.direction === direction && nextStop.stationIndex < stationIndex;
  const isTooEarly = previous.nextArrivalMs > observedMs + EARLY_PASSAGE_TOLERANCE_MS;
  if (isBackwards || isTooEarly) return undefined;

  const arrivalMs = Math.min(previous.nextArrivalMs, observedMs);
  const departureMs = Math.min(previous.nextStop.arrivalMs, observedMs);
  return { direction, stationIndex, arrivalMs, departureMs };
}

function isDeparture(stop: Prediction, lastPassage: Passage | undefined, table: PlatformTable) {
  const { direction, stationIndex, etaSeconds } = stop;
  const stationId = direction.stationIds[stationIndex]!;
  if (stationIndex === 0) return true;
  if (stationId === direction.terminusStationId || lastPassage?.direction === direction)
    return false;
  if (lastPassage && isTurnaroundAfter(lastPassage, stop)) return true;

  // With no history, the sign is an ETA too long for the track on which the train could be.
  const previousStationId = direction.stationIds[findPreviousLiveIndex(table, stop)]!;
  const rideSeconds = calculateRideSeconds(direction, previousStationId, stationId);
  return etaSeconds > rideSeconds + SEGMENT_TOLERANCE_SECONDS;
}

function trackNextStop(
  previous: TrackedTrain | undefined,
  observation: TrainObservation,
  table: PlatformTable,
): Pick<TrackedTrain, 'nextArrivalMs' | 'lastPassage' | 'isTurning'> {
  const { direction, stationIndex, etaSeconds, arrivalMs } = observation.nextStop;
  if (
    previous?.nextStop.direction === direction &&
    previous.nextStop.stationIndex === stationIndex
  ) {
    const nextArrivalMs = etaSeconds > 0 ? arrivalMs : Math.min(previous.nextArrivalMs, arrivalMs);
    return { nextArrivalMs, lastPassage: previous.lastPassage, isTurning: previous.isTurning };
  }

  const lastPassage = previous && findPassage(previous, observation);
  const isTurning = isDeparture(observation.nextStop, lastPassage, table);
  return { nextArrivalMs: arrivalMs, lastPassage, isTurning };
}

/** Adds to `observation` what only a series of polls can show. */
export function trackTrain(
  previous: TrackedTrain | undefined,
  observation: TrainObservation,
  table: PlatformTable,
): TrackedTrain {
  const { observedMs } = observation;
  const isContinuous = previous && observedMs - previous.observedMs <= MAX_OBSERVATION_INTERVAL_MS;
  return {
    trackedSinceMs: isContinuous ? previous.trackedSinceMs : observedMs,
    hold: updateHoldState(isContinuous ? previous.hold : undefined, observation),
    ...observation,
    ...trackNextStop(previous, observation, table),
  };
}
