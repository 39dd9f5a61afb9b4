import { calculateDistanceMeters, calculateMedian, type Direction } from '@bora/core';
import type { RouteRow } from './gtfsSchemas';
import type { Trip } from './readTimetable';

/** Far longer than any metro segment: beyond it, coordinates are swapped, zero or mistyped. */
const MAX_SEGMENT_METERS = 20_000;

export interface DirectionTrips {
  direction: Direction;
  trips: Trip[];
}

function listStationIds(trip: Trip): string[] {
  return trip.stopTimes.map(({ station }) => station.stop_id);
}

function validateCoordinates({ stopTimes }: Trip): void {
  for (const [index, { station: to }] of stopTimes.slice(1).entries()) {
    const from = stopTimes[index]!.station;
    const distanceMeters = calculateDistanceMeters(
      { lat: from.stop_lat, lon: from.stop_lon },
      { lat: to.stop_lat, lon: to.stop_lon },
    );
    if (distanceMeters <= MAX_SEGMENT_METERS) continue;
    throw new Error(
      `${from.location} or ${to.location}: stop_lat and stop_lon put adjacent stations ${Math.round(distanceMeters / 1000)} km apart`,
    );
  }
}

/** The longest trip's stations, western end first: direction_id flips between feed versions. */
function findStationOrder(route: RouteRow, trips: Trip[]): string[] {
  const [longestTrip] = trips.toSorted(
    (left, right) => right.stopTimes.length - left.stopTimes.length,
  );
  if (!longestTrip) {
    throw new Error(
      `${route.location}: route_id "${route.route_id}" has no trip in the latest period of calendar.txt`,
    );
  }
  validateCoordinates(longestTrip);
  const longitudes = longestTrip.stopTimes.map(({ station }) => station.stop_lon);
  const stationIds = listStationIds(longestTrip);
  return longitudes[0]! <= longitudes.at(-1)! ? stationIds : stationIds.reverse();
}

function isInStationOrder(trip: Trip, stationIds: string[]): boolean {
  const stationIndexes = listStationIds(trip).map((stationId) => stationIds.indexOf(stationId));
  return stationIndexes.every(
    (stationIndex, stopIndex) => stationIndex > (stationIndexes[stopIndex - 1] ?? -1),
  );
}

export function findArrivalSeconds(trip: Trip, stationId: string): number | undefined {
  return trip.stopTimes.find(({ station }) => station.stop_id === stationId)?.arrivalSeconds;
}

/** The median from arrival to arrival, so a segment includes the dwell at its first station. */
function calculateSegmentSeconds(trips: Trip[], fromId: string, toId: string): number {
  const samples = trips.flatMap((trip) => {
    const fromSeconds = findArrivalSeconds(trip, fromId);
    const toSeconds = findArrivalSeconds(trip, toId);
    return fromSeconds === undefined || toSeconds === undefined ? [] : [toSeconds - fromSeconds];
  });
  if (samples.length === 0) {
    throw new Error(`stop_times.txt: no trip runs from stop_id "${fromId}" to "${toId}"`);
  }
  return Math.round(calculateMedian(samples));
}

function compileDirection(lineId: string, stationIds: string[], lineTrips: Trip[]): DirectionTrips {
  const trips = lineTrips.filter((trip) => isInStationOrder(trip, stationIds));
  const terminusStationId = stationIds.at(-1)!;
  const segmentSeconds = stationIds
    .slice(1)
    .map((toId, index) => calculateSegmentSeconds(trips, stationIds[index]!, toId));
  const id = `${lineId}-${terminusStationId}`;
  return { direction: { id, lineId, terminusStationId, stationIds, segmentSeconds }, trips };
}

/** The two directions of `route`, each with the trips that run in it. */
export function compileDirections(route: RouteRow, allTrips: Trip[]): DirectionTrips[] {
  const trips = allTrips.filter((trip) => trip.route_id === route.route_id);
  const stationIds = findStationOrder(route, trips);
  const stationOrders = [stationIds, stationIds.toReversed()];

  for (const trip of trips) {
    if (stationOrders.some((order) => isInStationOrder(trip, order))) continue;
    throw new Error(
      `${trip.location}: trip_id "${trip.trip_id}" does not follow the station order ${stationIds.join(' ')}; branches and loops are not supported`,
    );
  }
  return stationOrders.map((order) => compileDirection(route.route_id, order, trips));
}
