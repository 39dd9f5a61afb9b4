import type { Coordinates } from '../../geo/distance';
import type { Router, Station, StationRoute, WalkingRoute } from '../../models';
import { loadNetwork } from '../../network';
import type { StreetDataset } from '../dataset/parseStreetDataset';
import { encodePolyline } from '../polyline';
import {
  calculatePlanarDistance,
  calculatePlanarLength,
  createPlanarProjection,
  type PlanarProjection,
} from '../projection';
import { WALKING_SPEED_METERS_PER_SECOND } from '../walkingSpeed';
import { createEdgeSnapper } from './edgeSnapper';
import { calculateLevelCost, type Path } from './partialEdges';
import { startPathSearch, type Destination } from './pathFinder';
import { createShortestPathTree } from './shortestPathTree';
import { estimateDescentSeconds, findStationEntrances, projectPlatform } from './stationAccess';
import { COST_PER_METER } from './streetGraph';

const MAX_WALK_METERS = 100_000;
/** The bound of the station search: just over an hour on foot. */
const MAX_STATION_WALK_METERS = 5000;

/** `networkStations` decide which station an entrance belongs to, whichever ones a query lists. */
export function createStreetRouter(
  { graph, entrances, origin }: StreetDataset,
  networkStations: Station[] = loadNetwork().stations,
): Router {
  const projection = createPlanarProjection(origin);
  const snapToEdge = createEdgeSnapper(graph);
  const tree = createShortestPathTree(graph);
  const destinationCache = new WeakMap<Station, Destination>();

  function buildStationDestination(station: Station): Destination {
    const point = projectPlatform(projection, station);
    const ownEntrances = findStationEntrances({ station, networkStations, entrances, projection });
    const accessPoints = ownEntrances.flatMap(({ x, y, streetName }) => {
      const snap = snapToEdge({ x, y });
      return snap ? [{ snap, name: streetName }] : [];
    });
    if (accessPoints.length > 0) return { point, accessPoints };

    const snap = snapToEdge(point);
    return { point, accessPoints: snap ? [{ snap }] : [] };
  }

  function getStationDestination(station: Station): Destination {
    const destination = destinationCache.get(station) ?? buildStationDestination(station);
    destinationCache.set(station, destination);
    return destination;
  }

  function findWalkingRoute(from: Coordinates, to: Coordinates): WalkingRoute | null {
    const fromSnap = snapToEdge(projection.projectPoint(from));
    const toSnap = snapToEdge(projection.projectPoint(to));
    if (!fromSnap || !toSnap) return null;

    const findPath = startPathSearch(graph, tree, fromSnap);
    const destination = { point: toSnap.queryPoint, accessPoints: [{ snap: toSnap }] };
    const path = findPath(destination, calculateLevelCost(MAX_WALK_METERS));
    return path && buildWalkingRoute(projection, path);
  }

  function findStationRoutes(from: Coordinates, stations: Station[]): StationRoute[] {
    const fromPoint = projection.projectPoint(from);
    const fromSnap = snapToEdge(fromPoint);
    if (!fromSnap) return [];

    const findPath = startPathSearch(graph, tree, fromSnap);
    return stations.flatMap((station) => {
      const platform = projectPlatform(projection, station);
      if (calculatePlanarDistance(fromPoint, platform) > MAX_STATION_WALK_METERS) return [];
      const destination = getStationDestination(station);
      const path = findPath(destination, calculateLevelCost(MAX_STATION_WALK_METERS));
      if (!path) return [];

      const route = buildWalkingRoute(projection, path);
      return {
        ...route,
        durationSeconds: route.durationSeconds + estimateDescentSeconds(station),
        stationId: station.id,
        entranceName: path.accessPoint.name,
      };
    });
  }

  return {
    calculateWalkingRoute: (from, to) => Promise.resolve(findWalkingRoute(from, to)),
    calculateStationRoutes: (from, stations) => Promise.resolve(findStationRoutes(from, stations)),
  };
}

function buildWalkingRoute(projection: PlanarProjection, { cost, points }: Path): WalkingRoute {
  const distinctPoints = points.filter(
    ({ x, y }, index) => index === 0 || x !== points[index - 1]!.x || y !== points[index - 1]!.y,
  );
  // A GeoJSON LineString needs two positions, even for a walk of zero length.
  const linePoints = distinctPoints.length > 1 ? distinctPoints : points.slice(0, 2);
  return {
    distanceMeters: calculatePlanarLength(linePoints),
    durationSeconds: Math.round(cost / COST_PER_METER / WALKING_SPEED_METERS_PER_SECOND),
    polyline: encodePolyline(linePoints.map(projection.unprojectPoint)),
  };
}
