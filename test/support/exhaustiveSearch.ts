import {
  estimateNextDepartureMs,
  getBoardableDirections,
  getHeadwaySeconds,
  getSegmentSeconds,
  projectArrivals,
  type Direction,
  type ProjectedArrival,
  type TransitData,
  type TripQuery,
} from '@bora/core';

const TRANSFER_MS = 180_000;

/**
 * The planner's oracle: tries every path that visits no station twice, with no pruning, and returns
 * the earliest end time. It knows closed lines and last trains, but not disrupted lines.
 */
export function createExhaustiveSearch(data: TransitData) {
  const { network, lines, rideTimes = [] } = data;
  const closedLineIds = lines.filter(({ state }) => state === 'closed').map(({ id }) => id);
  const trainCache: Record<string, ProjectedArrival[]> = {};
  const arrivalTimesCache: Record<string, Record<string, number>> = {};

  function findBoardingMs(
    direction: Direction,
    stationId: string,
    toIndex: number,
    readyMs: number,
  ) {
    const directionId = direction.id;
    const trains = (trainCache[stationId + directionId] ??= projectArrivals({
      ...data,
      stationId,
      directionId,
    }));
    for (const { arrivalMs, destinationId } of trains) {
      if (arrivalMs >= readyMs && direction.stationIds.includes(destinationId, toIndex))
        return arrivalMs;
    }
    const lastLiveMs = trains.at(-1)?.arrivalMs ?? 0;
    const halfHeadwayMs =
      (getHeadwaySeconds(network, stationId, directionId, lastLiveMs) ?? 0) * 500;
    const earliestMs = Math.max(readyMs, lastLiveMs + halfHeadwayMs);
    const isOpen = getHeadwaySeconds(network, stationId, directionId, earliestMs) !== null;
    return isOpen ? estimateNextDepartureMs(network, stationId, directionId, earliestMs) : Infinity;
  }

  function findArrivalTimes({ accessWalks, departAtMs }: TripQuery) {
    const arrivalMsByStationId: Record<string, number> = {};

    function extendPath(path: string[], readyMs: number, previousLineId?: string) {
      const stationId = path.at(-1)!;
      for (const direction of getBoardableDirections(network, stationId)) {
        const { lineId, stationIds } = direction;
        if (lineId === previousLineId || closedLineIds.includes(lineId)) continue;

        const segmentSeconds = getSegmentSeconds(direction, rideTimes);
        const nextPath = [...path];
        let rideMs = 0;
        for (let index = stationIds.indexOf(stationId) + 1; index < stationIds.length; index++) {
          if (path.includes(stationIds[index])) break;
          nextPath.push(stationIds[index]);
          rideMs += segmentSeconds[index - 1] * 1000;
          const arrivalMs = findBoardingMs(direction, stationId, index, readyMs) + rideMs;
          if (arrivalMs === Infinity) break;
          const bestArrivalMs = arrivalMsByStationId[stationIds[index]] ?? Infinity;
          arrivalMsByStationId[stationIds[index]] = Math.min(bestArrivalMs, arrivalMs);
          extendPath(nextPath, arrivalMs + TRANSFER_MS, lineId);
        }
      }
    }

    for (const walk of accessWalks) extendPath([walk.stationId], departAtMs + walk.seconds * 1000);
    return arrivalMsByStationId;
  }

  return function findEarliestEndMs(query: TripQuery): number {
    const originKey = JSON.stringify([query.accessWalks, query.departAtMs]);
    const arrivalTimes = (arrivalTimesCache[originKey] ??= findArrivalTimes(query));
    return Math.min(
      ...query.egressWalks.map(
        (walk) => (arrivalTimes[walk.stationId] ?? Infinity) + walk.seconds * 1000,
      ),
    );
  };
}
