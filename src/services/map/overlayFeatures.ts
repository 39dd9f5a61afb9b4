import { getLine, type Coordinates, type Line, type LineState } from '@bora/core';
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';
import type { MapColors } from '@/constants/mapColors';
import { network } from '@/constants/network';
import type { MapGeometry, Track } from './trackGeometry';

export interface MapPin extends Coordinates {
  image: 'originPin' | 'destinationPin';
}

export function createCollection(features: Feature[]): FeatureCollection {
  'worklet';
  return { type: 'FeatureCollection', features };
}

export const NO_FEATURES = createCollection([]);

export function createPointFeature(point: Coordinates, properties: GeoJsonProperties): Feature {
  'worklet';
  const coordinates = [point.lon, point.lat];
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}

function createLineFeature(points: Coordinates[], properties: GeoJsonProperties): Feature {
  const coordinates = points.map(({ lat, lon }) => [lon, lat]);
  return { type: 'Feature', geometry: { type: 'LineString', coordinates }, properties };
}

export function getLineColor(lineId: string, state: LineState, colors: MapColors): string {
  return state === 'closed' ? colors.closedLine : getLine(network, lineId).colour;
}

export function buildLineFeatures(tracks: Track[], lines: Line[], colors: MapColors) {
  return createCollection(
    tracks.map(({ lineId, points }) => {
      const state = lines.find((line) => line.id === lineId)?.state ?? 'normal';
      return createLineFeature(points, {
        lineId,
        state,
        color: getLineColor(lineId, state, colors),
      });
    }),
  );
}

export function buildGeometryFeatures({ walks, stations, labels }: MapGeometry) {
  return {
    // The native GeoJSON parser rejects a LineString with fewer than two points.
    walks: createCollection(
      walks.filter((points) => points.length > 1).map((points) => createLineFeature(points, {})),
    ),
    stations: createCollection(
      stations.map((station) =>
        createPointFeature(station, { stationId: station.id, kind: station.kind }),
      ),
    ),
    labels: createCollection(labels.map((label) => createPointFeature(label, label))),
  };
}

export function buildPinFeatures(pins: MapPin[]): FeatureCollection {
  return createCollection(pins.map((pin) => createPointFeature(pin, { image: pin.image })));
}
