import type { Network } from '@bora/core';
import type { LineProfile } from './operatorProfile';
import { buildRotations, type Trip } from './timetable';

/** A late train still needs this long to turn round. */
export const MIN_TURNAROUND_SECONDS = 90;
/** The first part of each segment time, which the train spends at the platform. */
export const DWELL_SECONDS = 20;

export interface Train {
  id: string;
  /** The id of the train that takes over the next trip when this one is withdrawn. */
  replacementId: string;
  lineId: string;
  trip: Trip;
  nextTrip: Trip;
  /** The timetabled departure of `nextTrip`. */
  nextDepartureMs: number;
  /** Index in `trip.stationIds` of the last station reached. */
  stopIndex: number;
  /** When the train reached that station; null when it entered service there. */
  arrivedAtMs: number | null;
  /** Time spent on the current segment or turnaround, holds and delays excluded. */
  elapsedSeconds: number;
  /** The real length of the current segment or turnaround. */
  durationSeconds: number;
  /** Remaining standstill that predictions do not know. */
  holdSeconds: number;
  /** Remaining standstill that predictions include. */
  delaySeconds: number;
  withdrawalStopIndex: number | null;
  isWithdrawn: boolean;
}

export function isTurningRound(train: Train): boolean {
  return train.stopIndex === train.trip.stationIds.length - 1;
}

/** Queues all the line's trains at one terminal, to leave one by one from `firstDepartureMs`. */
export function createFleet(
  network: Network,
  profile: LineProfile,
  options: { firstDepartureMs: number; slowdownFactor: number },
): Train[] {
  const departures = buildRotations(network, profile, options.slowdownFactor).flatMap(
    (rotation, rotationIndex) =>
      Array.from({ length: rotation.trainCount }, (_, index) => ({
        rotation,
        offsetSeconds: rotationIndex * profile.headwaySeconds + index * rotation.intervalSeconds,
      })),
  );
  const formatTrainId = (trainNumber: number) =>
    String(trainNumber).padStart(profile.trainNumberLength, '0') + profile.lineId;

  return departures.map(({ rotation, offsetSeconds }, index) => ({
    id: formatTrainId(index + 1),
    replacementId: formatTrainId(departures.length + index + 1),
    lineId: profile.lineId,
    trip: rotation.inboundTrip,
    nextTrip: rotation.outboundTrip,
    nextDepartureMs: options.firstDepartureMs + offsetSeconds * 1000,
    stopIndex: rotation.inboundTrip.stationIds.length - 1,
    arrivedAtMs: null,
    elapsedSeconds: 0,
    durationSeconds: offsetSeconds,
    holdSeconds: 0,
    delaySeconds: 0,
    withdrawalStopIndex: null,
    isWithdrawn: false,
  }));
}
