import type { Arrival, RideTime } from '../models';
import type { Network } from '../network';
import { getSegmentSeconds } from './segmentSeconds';
import { projectTrainRuns } from './trainRuns';

export interface ProjectedArrival {
  trainId: string;
  arrivalMs: number;
  destinationId: string;
  isHeld?: boolean;
  source: 'listed' | 'projected';
}

export interface ProjectArrivalsInput {
  network: Network;
  /** The caller removes stale arrivals first. */
  arrivals: Arrival[];
  stationId: string;
  directionId: string;
  rideTimes?: RideTime[];
}

/**
 * The trains that can be boarded at `stationId`, soonest first: those that the station lists, and
 * those listed upstream that run through it. Empty for an unknown station or direction.
 */
export function projectArrivals(input: ProjectArrivalsInput): ProjectedArrival[] {
  const { network, arrivals, stationId, directionId, rideTimes = [] } = input;
  const direction = network.directions.find(({ id }) => id === directionId);
  if (!direction) return [];

  const stationIndex = direction.stationIds.indexOf(stationId);
  return projectTrainRuns(direction, arrivals, getSegmentSeconds(direction, rideTimes))
    .flatMap(({ trainId, destinationId, stops }): ProjectedArrival[] => {
      const stop = stops.find((candidate) => candidate.stationIndex === stationIndex);
      if (!stop) return [];
      const { arrivalMs, source, arrival } = stop;
      return [{ trainId, arrivalMs, destinationId, isHeld: arrival.isHeld, source }];
    })
    .sort((left, right) => left.arrivalMs - right.arrivalMs);
}
