import type { LayerSpecification } from '@maplibre/maplibre-react-native';
import type { MapColors } from '@/constants/mapColors';
import { buildBasemapLayers, type BasemapSchema } from './basemapLayers';
import { matchProperty } from './expressions';
import { REGULAR_FONTS } from './labelLayers';
import type { Basemap } from './mapDependencies';

const MAPBOX_API_URL = 'https://api.mapbox.com';
const MAJOR_ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'];
const MINOR_ROAD_CLASSES = [
  'motorway_link',
  'trunk_link',
  'primary_link',
  'secondary_link',
  'tertiary_link',
  'street',
  'street_limited',
  'pedestrian',
];

/** https://docs.mapbox.com/data/tilesets/reference/mapbox-streets-v8/ */
const MAPBOX_STREETS_SCHEMA: BasemapSchema = {
  parks: {
    'source-layer': 'landuse',
    filter: matchProperty('class', 'park', 'grass', 'wood', 'scrub', 'pitch', 'cemetery'),
  },
  water: { 'source-layer': 'water' },
  buildings: { 'source-layer': 'building' },
  paths: { 'source-layer': 'road', filter: matchProperty('class', 'path', 'service') },
  minorRoads: { 'source-layer': 'road', filter: matchProperty('class', ...MINOR_ROAD_CLASSES) },
  majorRoads: { 'source-layer': 'road', filter: matchProperty('class', ...MAJOR_ROAD_CLASSES) },
};

function buildStreetNameLayer(colors: MapColors): LayerSpecification {
  return {
    id: 'street-names',
    type: 'symbol',
    source: 'streetNames',
    'source-layer': 'road',
    minzoom: 14.5,
    filter: matchProperty('class', ...MAJOR_ROAD_CLASSES, ...MINOR_ROAD_CLASSES),
    layout: {
      'symbol-placement': 'line',
      'text-field': ['get', 'name'],
      'text-font': REGULAR_FONTS,
      'text-size': 11,
    },
    paint: { 'text-color': colors.roadLabel, 'text-halo-color': colors.land, 'text-halo-width': 1 },
  };
}

export function createMapboxBasemap(accessToken: string): Basemap {
  const query = `access_token=${encodeURIComponent(accessToken)}`;
  const tileSource = {
    type: 'vector' as const,
    tiles: [`${MAPBOX_API_URL}/v4/mapbox.mapbox-streets-v8/{z}/{x}/{y}.mvt?${query}`],
    maxzoom: 16,
  };
  return {
    provider: 'mapbox',
    buildStyle: (colors) => ({
      glyphs: `${MAPBOX_API_URL}/fonts/v1/mapbox/{fontstack}/{range}.pbf?${query}`,
      // Failed glyphs can hide every layer of a source, so the names have their own.
      sources: { basemap: tileSource, streetNames: tileSource },
      layers: [...buildBasemapLayers(MAPBOX_STREETS_SCHEMA, colors), buildStreetNameLayer(colors)],
    }),
  };
}
