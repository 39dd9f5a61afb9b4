import { findStation, searchStations, type WalkEstimate } from '@bora/core';
import { network } from '@/constants/network';
import { getLineStationIds } from './lineDirections';

const MAX_NEARBY_STATION_COUNT = 5;

export type StationListItem =
  | { kind: 'heading'; section: 'favorites' | 'nearby' | 'origin' | 'allStations' }
  | { kind: 'favorite'; stationId: string }
  | { kind: 'station'; stationId: string; walk: WalkEstimate | null }
  | { kind: 'lineHeader'; lineId: string }
  | { kind: 'lineStop'; lineId: string; stationId: string }
  | { kind: 'noFavorites' | 'nearbySkeleton' | 'originPrompt' | 'farOrigin' | 'noMatch' };

export interface StationListInput {
  query: string;
  favoriteIds: string[];
  originState: 'pending' | 'missing' | 'known';
  /** Shortest first. */
  nearbyWalks: WalkEstimate[];
}

function buildSearchItems({ query, nearbyWalks }: StationListInput): StationListItem[] {
  const stations = searchStations(network, query);
  if (stations.length === 0) return [{ kind: 'noMatch' }];
  return stations.map(({ id: stationId }) => ({
    kind: 'station',
    stationId,
    walk: nearbyWalks.find((walk) => walk.stationId === stationId) ?? null,
  }));
}

function buildFavoriteItems({ favoriteIds }: StationListInput): StationListItem[] {
  // A network update can remove a station that is stored as a favourite.
  const knownIds = favoriteIds.filter((stationId) => findStation(network, stationId));
  const items: StationListItem[] =
    knownIds.length > 0
      ? knownIds.map((stationId) => ({ kind: 'favorite', stationId }))
      : [{ kind: 'noFavorites' }];
  return [{ kind: 'heading', section: 'favorites' }, ...items];
}

function buildAllStationItems(): StationListItem[] {
  const items = network.lines.flatMap(({ id: lineId }): StationListItem[] => [
    { kind: 'lineHeader', lineId },
    ...getLineStationIds(lineId).map((stationId): StationListItem => ({
      kind: 'lineStop',
      lineId,
      stationId,
    })),
  ]);
  return [{ kind: 'heading', section: 'allStations' }, ...items];
}

function buildNearbyItems({ nearbyWalks, favoriteIds }: StationListInput): StationListItem[] {
  const items = nearbyWalks
    .filter((walk) => !favoriteIds.includes(walk.stationId))
    .slice(0, MAX_NEARBY_STATION_COUNT)
    .map((walk): StationListItem => ({ kind: 'station', stationId: walk.stationId, walk }));
  return items.length > 0 ? [{ kind: 'heading', section: 'nearby' }, ...items] : [];
}

function buildOriginItems(input: StationListInput): StationListItem[] {
  if (input.nearbyWalks.length > 0) return buildNearbyItems(input);
  if (input.originState === 'pending') {
    return [{ kind: 'heading', section: 'nearby' }, { kind: 'nearbySkeleton' }];
  }
  return [
    { kind: 'heading', section: 'origin' },
    { kind: input.originState === 'missing' ? 'originPrompt' : 'farOrigin' },
    ...buildAllStationItems(),
  ];
}

export function buildStationListItems(input: StationListInput): StationListItem[] {
  if (input.query !== '') return buildSearchItems(input);
  return [...buildFavoriteItems(input), ...buildOriginItems(input)];
}

export function getStationListItemKey(item: StationListItem): string {
  switch (item.kind) {
    case 'heading':
      return `${item.kind}/${item.section}`;
    case 'favorite':
    case 'station':
      return `${item.kind}/${item.stationId}`;
    case 'lineHeader':
      return `${item.kind}/${item.lineId}`;
    case 'lineStop':
      return `${item.kind}/${item.lineId}/${item.stationId}`;
    default:
      return item.kind;
  }
}
