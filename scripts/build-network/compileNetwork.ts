import type { Direction, Network, NetworkLine, Station } from '@bora/core';
import { compileDirections } from './compileDirections';
import { compileDaySchedule } from './compileSchedule';
import type { RouteRow, StopRow } from './gtfsSchemas';
import type { NetworkOverrides } from './overrides';
import type { Timetable } from './readTimetable';

const SHORT_NAME_LENGTH = 2;

function compileLine(route: RouteRow, overrides: NetworkOverrides): NetworkLine {
  const name = route.route_long_name ?? route.route_short_name;
  if (!name) throw new Error(`${route.location}: route_long_name or route_short_name is required`);

  const feedColours = { colour: route.route_color, textColour: route.route_text_color };
  const { colour, textColour } = overrides.lineColours[route.route_id] ?? feedColours;
  if (!colour) {
    throw new Error(
      `${route.location}: route_id "${route.route_id}" needs lineColours in overrides.ts, or a route_color`,
    );
  }
  return {
    id: route.route_id,
    name,
    shortName: route.route_short_name ?? name.slice(0, SHORT_NAME_LENGTH),
    colour,
    textColour,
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

export function compileNetwork({ routes, trips }: Timetable, overrides: NetworkOverrides): Network {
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
