import type { DayType } from '@bora/core';
import {
  frequencyRowSchema,
  routeRowSchema,
  stopRowSchema,
  stopTimeRowSchema,
  tripRowSchema,
  type RouteRow,
  type StopRow,
  type StopTimeRow,
  type TripRow,
} from './gtfsSchemas';
import { indexRows, readTable, resolveReference, type GtfsFiles } from './gtfsTable';
import { readServices } from './readServices';

/** Entrances, pathway nodes and boarding areas, which may lack a name and coordinates. */
const PATHWAY_LOCATION_TYPES = ['2', '3', '4'];

interface StopTime {
  station: StopRow;
  arrivalSeconds: number;
}

export interface Trip extends TripRow {
  dayTypes: DayType[];
  /** In travel order. */
  stopTimes: StopTime[];
}

export interface Timetable {
  routes: RouteRow[];
  /** The trips of the latest calendar period. */
  trips: Trip[];
}

/** Maps every stop id to its station: a platform's parent, or the stop itself. */
function readStationsByStopId(files: GtfsFiles): Map<string, StopRow> {
  const stops = readTable(
    files,
    'stops.txt',
    stopRowSchema,
    ({ location_type = '0' }) => !PATHWAY_LOCATION_TYPES.includes(location_type),
  );
  const stopsById = indexRows(stops, 'stop_id');
  return new Map(
    stops.map((stop) => [
      stop.stop_id,
      stop.parent_station ? resolveReference(stop, 'parent_station', stopsById) : stop,
    ]),
  );
}

function readStopTimesByTripId(files: GtfsFiles, tripIds: string[]): Map<string, StopTimeRow[]> {
  const rowsByTripId = new Map<string, StopTimeRow[]>(tripIds.map((tripId) => [tripId, []]));
  const rows = readTable(files, 'stop_times.txt', stopTimeRowSchema);
  for (const row of rows.sort((left, right) => left.stop_sequence - right.stop_sequence)) {
    resolveReference(row, 'trip_id', rowsByTripId).push(row);
  }
  return rowsByTripId;
}

function validateStopTimes(trip: TripRow, rows: StopTimeRow[]): void {
  if (rows.length < 2) {
    throw new Error(
      `${trip.location}: trip_id "${trip.trip_id}" needs at least 2 rows in stop_times.txt, found ${rows.length}`,
    );
  }
  for (const [index, row] of rows.entries()) {
    const previousRow = rows[index - 1];
    if (!previousRow) continue;
    if (row.stop_sequence === previousRow.stop_sequence) {
      throw new Error(`${row.location}: stop_sequence ${row.stop_sequence} is duplicated`);
    }
    if (row.arrival_time <= previousRow.arrival_time) {
      throw new Error(`${row.location}: arrival_time must be later than at the previous stop`);
    }
  }
}

/** Ignoring such rows would compile one train where the feed means many. */
function rejectFrequencies(files: GtfsFiles): void {
  if (!files['frequencies.txt']) return;
  const [row] = readTable(files, 'frequencies.txt', frequencyRowSchema);
  if (row) throw new Error(`${row.location}: frequency-based trips are not supported`);
}

export function readTimetable(files: GtfsFiles): Timetable {
  rejectFrequencies(files);
  const routesById = indexRows(readTable(files, 'routes.txt', routeRowSchema), 'route_id');
  const tripsById = indexRows(readTable(files, 'trips.txt', tripRowSchema), 'trip_id');
  const dayTypesByServiceId = readServices(files);
  const stationsByStopId = readStationsByStopId(files);
  const stopTimesByTripId = readStopTimesByTripId(files, [...tripsById.keys()]);
  if (routesById.size === 0) throw new Error('routes.txt: file has no rows');

  const trips = [...tripsById.values()].map((trip): Trip => {
    resolveReference(trip, 'route_id', routesById);
    const rows = resolveReference(trip, 'trip_id', stopTimesByTripId);
    validateStopTimes(trip, rows);
    return {
      ...trip,
      dayTypes: resolveReference(trip, 'service_id', dayTypesByServiceId),
      stopTimes: rows.map((row) => ({
        station: resolveReference(row, 'stop_id', stationsByStopId),
        arrivalSeconds: row.arrival_time,
      })),
    };
  });
  return {
    routes: [...routesById.values()].sort((left, right) =>
      left.route_id.localeCompare(right.route_id, 'en'),
    ),
    trips: trips.filter((trip) => trip.dayTypes.length > 0),
  };
}
