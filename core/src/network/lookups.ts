import type { Direction, Station } from '../models';
import type { Network, NetworkLine } from './networkTypes';

const indexCache = new WeakMap<object, Map<string, number>>();

function findById<Item extends { id: string }>(items: Item[], id: string): Item | undefined {
  let indexById = indexCache.get(items);
  if (!indexById) {
    indexById = new Map(items.map((item, index) => [item.id, index]));
    indexCache.set(items, indexById);
  }
  const index = indexById.get(id);
  return index === undefined ? undefined : items[index];
}

function getById<Item extends { id: string }>(items: Item[], id: string, idName: string): Item {
  const item = findById(items, id);
  if (!item) throw new Error(`${idName} must exist in the network, received "${id}"`);
  return item;
}

export function findStation(network: Network, stationId: string): Station | undefined {
  return findById(network.stations, stationId);
}

export function findLine(network: Network, lineId: string): NetworkLine | undefined {
  return findById(network.lines, lineId);
}

export function findDirection(network: Network, directionId: string): Direction | undefined {
  return findById(network.directions, directionId);
}

export function getStation(network: Network, stationId: string): Station {
  return getById(network.stations, stationId, 'stationId');
}

export function getLine(network: Network, lineId: string): NetworkLine {
  return getById(network.lines, lineId, 'lineId');
}

export function getDirection(network: Network, directionId: string): Direction {
  return getById(network.directions, directionId, 'directionId');
}

export function getBoardableDirections(network: Network, stationId: string): Direction[] {
  return network.directions.filter(
    ({ stationIds, terminusStationId }) =>
      terminusStationId !== stationId && stationIds.includes(stationId),
  );
}

/** The scheduled ride time; negative when `toStationId` comes before `fromStationId`. */
export function calculateRideSeconds(
  direction: Direction,
  fromStationId: string,
  toStationId: string,
): number {
  return (
    calculateOffsetSeconds(direction, toStationId) -
    calculateOffsetSeconds(direction, fromStationId)
  );
}

function calculateOffsetSeconds(direction: Direction, stationId: string): number {
  const stationIndex = direction.stationIds.indexOf(stationId);
  if (stationIndex === -1) {
    throw new Error(`stationId must be on direction ${direction.id}, received "${stationId}"`);
  }
  return direction.segmentSeconds.slice(0, stationIndex).reduce((sum, seconds) => sum + seconds, 0);
}
