import type { Arrival, Direction } from '../models';

/** Half of the shortest round trip: times of one train that differ by more are different runs. */
export const SAME_RUN_TOLERANCE_MS = 14 * 60_000;
/** A station that omits a train, yet lists one this much later, is that train's last station. */
const SHORT_TURN_MARGIN_MS = 60_000;

export interface RunStop {
  /** Index into the direction's `stationIds`. */
  stationIndex: number;
  arrivalMs: number;
  source: 'listed' | 'projected';
  /** The arrival that lists this stop, or from which it is projected. */
  arrival: Arrival;
  fetchedAtMs: number;
}

/** One train's trip in one direction. */
export interface TrainRun {
  trainId: string;
  destinationId: string;
  /** The stops at which the train can be boarded, in travel order. */
  stops: RunStop[];
}

interface DirectionStops {
  stationIds: string[];
  segmentSeconds: number[];
  /** The listed stops of each station, by station index. */
  listedStops: RunStop[][];
}

function groupListedStops(direction: Direction, arrivals: Arrival[]): RunStop[][] {
  const listedStops = direction.stationIds.map((): RunStop[] => []);
  for (const arrival of arrivals) {
    if (arrival.directionId !== direction.id) continue;
    const stationIndex = direction.stationIds.indexOf(arrival.stationId);
    const fetchedAtMs = Date.parse(arrival.fetchedAt);
    const arrivalMs = fetchedAtMs + arrival.etaSeconds * 1000;
    const stop: RunStop = { stationIndex, arrivalMs, source: 'listed', arrival, fetchedAtMs };
    listedStops[stationIndex]?.push(stop);
  }
  return listedStops;
}

/** The train's stop after `stop`: the listed one, else a projection by the segment time. */
function getNextStop(stop: RunStop, { segmentSeconds, listedStops }: DirectionStops): RunStop {
  const { arrival, fetchedAtMs } = stop;
  const stationIndex = stop.stationIndex + 1;
  const arrivalMs = stop.arrivalMs + segmentSeconds[stop.stationIndex]! * 1000;
  const listedStop = listedStops[stationIndex]!.find(
    (candidate) =>
      candidate.arrival.trainId === arrival.trainId &&
      Math.abs(candidate.arrivalMs - arrivalMs) <= SAME_RUN_TOLERANCE_MS,
  );
  return listedStop ?? { stationIndex, arrivalMs, source: 'projected', arrival, fetchedAtMs };
}

function isListedBefore(trainId: string, laterStop: RunStop, listedStops: RunStop[][]): boolean {
  return listedStops[laterStop.stationIndex]!.some(
    (stop) => stop.arrival.trainId === trainId && stop.arrivalMs < laterStop.arrivalMs,
  );
}

/**
 * The operator does not label short turns, so one is inferred from a station that lists a
 * following train in place of this one. A preceding train is no evidence however late it is
 * listed, because trains do not overtake.
 */
function isShortTurn(projectedStop: RunStop, lastListedStop: RunStop, listedStops: RunStop[][]) {
  return listedStops[projectedStop.stationIndex]!.some(
    (stop) =>
      stop.arrivalMs > projectedStop.arrivalMs + SHORT_TURN_MARGIN_MS &&
      // A row computed after the projected arrival omits the train because it has passed.
      stop.fetchedAtMs < projectedStop.arrivalMs &&
      !isListedBefore(stop.arrival.trainId, lastListedStop, listedStops),
  );
}

function projectRun(firstStop: RunStop, directionStops: DirectionStops): TrainRun {
  const { stationIds, listedStops } = directionStops;
  const stops: RunStop[] = [];
  let lastListedStop = firstStop;
  let stop = firstStop;
  while (
    stop.stationIndex < stationIds.length - 1 &&
    stationIds[stop.stationIndex] !== stop.arrival.destinationId
  ) {
    if (stop.source === 'listed') lastListedStop = stop;
    else if (isShortTurn(stop, lastListedStop, listedStops)) break;
    stops.push(stop);
    stop = getNextStop(stop, directionStops);
  }
  const destinationId = stationIds[stop.stationIndex]!;
  return { trainId: firstStop.arrival.trainId, destinationId, stops };
}

/**
 * Joins the arrivals of `direction` into runs and extends each by `segmentSeconds` as far as the
 * train's last station, never through a turnaround.
 */
export function projectTrainRuns(
  direction: Direction,
  arrivals: Arrival[],
  segmentSeconds = direction.segmentSeconds,
): TrainRun[] {
  const { stationIds } = direction;
  const listedStops = groupListedStops(direction, arrivals);
  const visitedStops = new Set<RunStop>();
  const runs: TrainRun[] = [];
  for (const stationStops of listedStops) {
    for (const firstStop of stationStops) {
      if (visitedStops.has(firstStop)) continue;
      const run = projectRun(firstStop, { stationIds, segmentSeconds, listedStops });
      for (const stop of run.stops) visitedStops.add(stop);
      runs.push(run);
    }
  }
  return runs;
}
