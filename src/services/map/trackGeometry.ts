import {
  buildGeographicPaths,
  getDirection,
  getStation,
  sliceTrackPath,
  type Coordinates,
  type Direction,
  type Station,
  type TrackPaths,
} from '@bora/core';
import { network } from '@/constants/network';
import { layOutStationLabels, type StationLabel } from './labelPlacement';

export interface Ride {
  directionId: string;
  fromStationId: string;
  toStationId: string;
}

export interface Track {
  lineId: string;
  stationIds: string[];
  points: Coordinates[];
}

export interface MapStation extends Coordinates {
  id: string;
  name: string;
  /** An `interchange` is drawn larger. */
  kind: 'stop' | 'interchange';
  /** Labelled in bold, and at every zoom. */
  isMajor: boolean;
}

/** The parts of a map that do not move. */
export interface MapGeometry {
  tracks: Track[];
  walks: Coordinates[][];
  stations: MapStation[];
  labels: StationLabel[];
}

// Both are built on first use, which keeps them off the app's start-up path.
let geographicPaths: TrackPaths | undefined;
let networkGeometry: MapGeometry | undefined;

export function getGeographicPaths(): TrackPaths {
  return (geographicPaths ??= buildGeographicPaths(network));
}

function buildTrack({ directionId, fromStationId, toStationId }: Ride): Track {
  const { lineId, stationIds } = getDirection(network, directionId);
  const fromIndex = stationIds.indexOf(fromStationId);
  const toIndex = stationIds.indexOf(toStationId);
  const poses = sliceTrackPath(getGeographicPaths()[directionId]!, fromIndex, toIndex);
  return {
    lineId,
    stationIds: stationIds.slice(fromIndex, toIndex + 1),
    points: poses.map(({ x, y }) => ({ lat: y, lon: x })),
  };
}

/** Either direction draws the whole line. */
export function getLineDirection(lineId: string): Direction {
  return network.directions.find((direction) => direction.lineId === lineId)!;
}

export function classifyStation({
  id,
  name,
  lat,
  lon,
  lineIds,
  isTerminalFor,
}: Station): MapStation {
  const kind = lineIds.length > 1 ? 'interchange' : 'stop';
  return { id, name, lat, lon, kind, isMajor: kind === 'interchange' || isTerminalFor.length > 0 };
}

function buildLineTrack(lineId: string): Track {
  const direction = getLineDirection(lineId);
  return buildTrack({
    directionId: direction.id,
    fromStationId: direction.stationIds[0]!,
    toStationId: direction.terminusStationId,
  });
}

function addLabels(geometry: Omit<MapGeometry, 'labels'>): MapGeometry {
  return { ...geometry, labels: layOutStationLabels(geometry.stations, listLinePoints(geometry)) };
}

export function listLinePoints({ tracks, walks }: Pick<MapGeometry, 'tracks' | 'walks'>) {
  return [...tracks.flatMap((track) => track.points), ...walks.flat()];
}

export function getNetworkGeometry(): MapGeometry {
  return (networkGeometry ??= addLabels({
    tracks: network.lines.map((line) => buildLineTrack(line.id)),
    walks: [],
    stations: network.stations.map(classifyStation),
  }));
}

/** The whole network as context, with its labels moved clear of the walks. */
export function buildWalkGeometry(walks: Coordinates[][]): MapGeometry {
  return addLabels({ ...getNetworkGeometry(), walks });
}

/** Only what a trip uses, with the stations where the rider boards or alights emphasized. */
export function buildRouteGeometry(rides: Ride[], walks: Coordinates[][]): MapGeometry {
  const tracks = rides.map(buildTrack);
  const endStationIds = rides.flatMap((ride) => [ride.fromStationId, ride.toStationId]);
  const stationIds = new Set(tracks.flatMap((track) => track.stationIds));
  return addLabels({
    tracks,
    walks,
    stations: [...stationIds].map((stationId) => ({
      ...getStation(network, stationId),
      kind: endStationIds.includes(stationId) ? 'interchange' : 'stop',
      isMajor: endStationIds.includes(stationId),
    })),
  });
}
