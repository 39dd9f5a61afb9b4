import { getSegmentSeconds, projectTrainRuns } from '../arrivals';
import { groupBy } from '../collections/groupBy';
import type { Arrival, DepartureSource, Direction, Line, LineState, RideTime } from '../models';
import type { Network } from '../network';

export interface TransitData {
  network: Network;
  /** A line that is absent counts as normal. */
  lines: Line[];
  /** The caller removes stale arrivals first. With none, every train comes from the schedule. */
  arrivals: Arrival[];
  rideTimes?: RideTime[];
}

export interface Departure {
  trainId: string | null;
  /** When the train reaches the boarding platform. */
  arrivalMs: number;
  destinationId: string;
  source: DepartureSource;
  isHeld?: boolean;
}

/** What is running in one direction, indexed for searching. */
export interface DirectionService {
  network: Network;
  direction: Direction;
  lineState: LineState;
  rideTimes: RideTime[];
  /** By station index: the ride time from the first station, measured where possible. */
  offsetSeconds: number[];
  /** By station index: the listed and projected trains, soonest first. */
  liveDepartures: Departure[][];
}

export function buildDirectionService(data: TransitData, direction: Direction): DirectionService {
  const rideTimes = data.rideTimes?.filter(({ directionId }) => directionId === direction.id) ?? [];
  const segmentSeconds = getSegmentSeconds(direction, rideTimes);
  const offsetSeconds = [0];
  for (const seconds of segmentSeconds) offsetSeconds.push(offsetSeconds.at(-1)! + seconds);

  const liveDepartures = direction.stationIds.map((): Departure[] => []);
  const runs = projectTrainRuns(direction, data.arrivals, segmentSeconds);
  for (const { trainId, destinationId, stops } of runs) {
    for (const { stationIndex, arrivalMs, source, arrival } of stops) {
      const { isHeld } = arrival;
      liveDepartures[stationIndex]!.push({ trainId, arrivalMs, destinationId, source, isHeld });
    }
  }
  for (const departures of liveDepartures) {
    departures.sort((left, right) => left.arrivalMs - right.arrivalMs);
  }

  const lineState = data.lines.find(({ id }) => id === direction.lineId)?.state ?? 'normal';
  return { network: data.network, direction, lineState, rideTimes, offsetSeconds, liveDepartures };
}

/** Groups the snapshots first, so that the cost is linear in the size of the network. */
export function buildDirectionServices(data: TransitData): DirectionService[] {
  const arrivalGroups = groupBy(data.arrivals, ({ directionId }) => directionId);
  const rideTimeGroups = groupBy(data.rideTimes ?? [], ({ directionId }) => directionId);
  return data.network.directions.map((direction) => {
    const arrivals = arrivalGroups.get(direction.id) ?? [];
    const rideTimes = rideTimeGroups.get(direction.id);
    return buildDirectionService({ ...data, arrivals, rideTimes }, direction);
  });
}
