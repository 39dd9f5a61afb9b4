import type { Direction, Network, NetworkLine, Station } from '@bora/core';
import { compileDirections } from './compileDirections';
import { compileDaySchedule } from './compileSchedule';
import type { RouteRow, StopRow } from './gtfsSchemas';
import type { GtfsFiles } from './gtfsTable';
import type { NetworkOverrides } from './overrides';
import { readTimetable } from './readTimetable';

function compileLine(route: RouteRow, overrides: NetworkOverrides): NetworkLine {
  const colours = overrides.lineColours[route.route_id];
  if (!colours) {
    throw new Error(
      `${route.location}: route_id "${route.route_id}" needs lineColours in overrides.ts`,
    );
  }
  return {
    id: route.route_id,
    name: route.route_long_name,
    shortName: route.route_short_name,
    ...colours,
    state: 'normal',
    noticeIds: [],
  };
}

function compileStation(
  stop: StopRow,
  allDirections: Direction[],
  overrides: NetworkOverrides,
): Station {
  const id = stop.stop_id;
  const directions = allDirections.filter(({ stationIds }) => stationIds.includes(id));
  return {
    id,
    name: overrides.stationNames[id] ?? stop.stop_name,
    lat: stop.stop_lat,
    lon: stop.stop_lon,
    lineIds: [...new Set(directions.map(({ lineId }) => lineId))],
    isTerminalFor: directions
      .filter((direction) => direction.terminusStationId === id)
      .map((direction) => direction.id),
    platformLat: stop.stop_lat,
    platformLon: stop.stop_lon,
    depthMeters: overrides.stationDepthsMeters[id] ?? overrides.defaultDepthMeters,
  };
}

export function compileNetwork(files: GtfsFiles, overrides: NetworkOverrides): Network {
  const { routes, trips } = readTimetable(files);
  routes.sort((left, right) => left.route_id.localeCompare(right.route_id, 'en'));
  const directionTrips = routes.flatMap((route) => compileDirections(route, trips));
  const directions = directionTrips.map(({ direction }) => direction);
  const servedStops = new Set(
    trips.flatMap((trip) => trip.stopTimes.map(({ station }) => station)),
  );

  return {
    lines: routes.map((route) => compileLine(route, overrides)),
    stations: [...servedStops]
      .map((stop) => compileStation(stop, directions, overrides))
      .sort((left, right) => left.name.localeCompare(right.name, 'pt')),
    directions,
    holidays: overrides.holidays,
    schedules: {
      weekday: compileDaySchedule(directionTrips, 'weekday'),
      saturday: compileDaySchedule(directionTrips, 'saturday'),
      sunday: compileDaySchedule(directionTrips, 'sunday'),
    },
  };
}
