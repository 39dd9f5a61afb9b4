import {
  calculateDistanceMeters,
  estimateStraightLineRoute,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
  type Router,
  type Station,
  type StationRoute,
  type WalkEstimate,
} from '@bora/core';
import { network } from '@/constants/network';

const ORIGIN_GRID_METERS = 50;
const WALKING_RANGE_METERS = 1500;
/** Where stations are sparse, this many are still offered, up to the extended range. */
const MIN_NEARBY_STATION_COUNT = 3;
const EXTENDED_RANGE_METERS = 3000;

export interface WalkCache {
  readWalks(originKey: string): WalkEstimate[];
  addWalks(walks: WalkEstimate[]): void;
}

/** Identifies the 50 m grid cell that contains the coordinates. */
export function getOriginKey({ lat, lon }: Coordinates): string {
  const latStep = ORIGIN_GRID_METERS / METERS_PER_DEGREE;
  const rowIndex = Math.round(lat / latStep);
  const lonStep = latStep / Math.cos(rowIndex * latStep * RADIANS_PER_DEGREE);
  return `${rowIndex}:${Math.round(lon / lonStep)}`;
}

function listStationsByDistance(origin: Coordinates) {
  return network.stations
    .map((station) => ({ station, meters: calculateDistanceMeters(origin, station) }))
    .sort((left, right) => left.meters - right.meters);
}

export function findNearestStation(origin: Coordinates): Station | undefined {
  return listStationsByDistance(origin)[0]?.station;
}

/** Empty when `origin` is far from the network. */
export function findNearbyStations(origin: Coordinates): Station[] {
  return listStationsByDistance(origin)
    .filter(
      ({ meters }, rank) =>
        meters <= (rank < MIN_NEARBY_STATION_COUNT ? EXTENDED_RANGE_METERS : WALKING_RANGE_METERS),
    )
    .map(({ station }) => station);
}

function createWalk(origin: Coordinates, route: StationRoute): WalkEstimate {
  return {
    originKey: getOriginKey(origin),
    stationId: route.stationId,
    seconds: Math.round(route.durationSeconds),
    polyline: route.polyline,
    entranceName: route.entranceName,
    computedAt: new Date().toISOString(),
  };
}

export function estimateApproximateWalk(origin: Coordinates, station: Station): WalkEstimate {
  const platform = { lat: station.platformLat, lon: station.platformLon };
  const route = { ...estimateStraightLineRoute(origin, platform), stationId: station.id };
  return { ...createWalk(origin, route), isApproximate: true };
}

/** One walk per station: cached, else routed and then cached, else approximate and not cached. */
export async function loadWalks(
  origin: Coordinates,
  stations: Station[],
  router: Router | undefined,
  cache: WalkCache,
): Promise<WalkEstimate[]> {
  const walks = new Map(
    cache.readWalks(getOriginKey(origin)).map((walk) => [walk.stationId, walk]),
  );
  const uncachedStations = stations.filter((station) => !walks.has(station.id));

  if (router && uncachedStations.length > 0) {
    const routes = await router.calculateStationRoutes(origin, uncachedStations).catch(() => []);
    const routedWalks = routes.map((route) => createWalk(origin, route));
    cache.addWalks(routedWalks);
    for (const walk of routedWalks) walks.set(walk.stationId, walk);
  }
  return stations.map(
    (station) => walks.get(station.id) ?? estimateApproximateWalk(origin, station),
  );
}
