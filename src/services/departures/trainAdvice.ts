import {
  calculateDistanceMeters,
  DEFAULT_BUFFER_SECONDS,
  getBoardableDirections,
  getLeaveAdvice,
  getStation,
  projectArrivals,
  type Arrival,
  type LeaveAdvice,
  type Line,
  type Origin,
  type ProjectedArrival,
} from '@bora/core';
import { network } from '@/constants/network';

/** Half a platform's length, plus the error of a good location fix. */
const STATION_RADIUS_METERS = 75;

/** One row of a direction's departures. */
export interface ListedTrain extends Pick<
  Arrival,
  'stationId' | 'directionId' | 'trainId' | 'destinationId'
> {
  arrivalMs: number;
  /** The remaining travel time of a train that is not moving, else null. */
  heldSeconds: number | null;
  /** Null when the rider's walk allows no advice on when to leave. */
  walkSeconds: number | null;
  isLive: boolean;
}

/** A typed address says where walks start, not where the rider is. */
export function isAtStation(origin: Origin, stationId: string): boolean {
  const distanceMeters = calculateDistanceMeters(origin, getStation(network, stationId));
  return origin.mode === 'gps' && distanceMeters <= STATION_RADIUS_METERS;
}

export function getTrainAdvice(arrivalMs: number, walkSeconds: number, nowMs: number): LeaveAdvice {
  return getLeaveAdvice(arrivalMs, { walkSeconds, bufferSeconds: DEFAULT_BUFFER_SECONDS }, nowMs);
}

/** Null unless both the train's time and the rider's walk can be relied on. */
export function getListedTrainAdvice(train: ListedTrain, nowMs: number): LeaveAdvice | null {
  const { isLive, heldSeconds, walkSeconds, arrivalMs } = train;
  if (!isLive || heldSeconds !== null || walkSeconds === null) return null;
  return getTrainAdvice(arrivalMs, walkSeconds, nowMs);
}

/** The moving trains of open lines, listed here or upstream, in all directions, soonest first. */
export function listBoardableTrains(
  stationId: string,
  liveArrivals: Arrival[],
  lines: Pick<Line, 'id' | 'state'>[],
): ProjectedArrival[] {
  return getBoardableDirections(network, stationId)
    .filter(({ lineId }) => lines.find((line) => line.id === lineId)?.state !== 'closed')
    .flatMap(({ id: directionId }) =>
      projectArrivals({ network, arrivals: liveArrivals, stationId, directionId }),
    )
    .filter((train) => !train.isHeld)
    .sort((left, right) => left.arrivalMs - right.arrivalMs);
}

export function findReachableTrain(
  trains: ProjectedArrival[],
  walkSeconds: number,
  nowMs: number,
): ProjectedArrival | undefined {
  return trains.find(
    ({ arrivalMs }) => getTrainAdvice(arrivalMs, walkSeconds, nowMs).kind !== 'unreachable',
  );
}
