import { addProtocol } from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import { buildBasemapLayers, type BasemapSchema } from '@/services/map/basemapLayers';
import { matchProperty } from '@/services/map/expressions';
import type { Basemap } from '@/services/map/mapDependencies';

const PARK_KINDS = ['park', 'garden', 'grass', 'forest', 'wood', 'scrub', 'pitch', 'cemetery'];

const PROTOMAPS_SCHEMA: BasemapSchema = {
  parks: { 'source-layer': 'landuse', filter: matchProperty('kind', ...PARK_KINDS) },
  water: { 'source-layer': 'water', filter: ['==', ['geometry-type'], 'Polygon'] },
  buildings: { 'source-layer': 'buildings' },
  paths: { 'source-layer': 'roads', filter: matchProperty('kind', 'path') },
  minorRoads: { 'source-layer': 'roads', filter: matchProperty('kind', 'minor_road') },
  majorRoads: { 'source-layer': 'roads', filter: matchProperty('kind', 'major_road', 'highway') },
};

/** Stands in for Mapbox: the app's basemap layers over a local Protomaps file. */
export function createPmtilesBasemap(fileUrl: string): Basemap {
  addProtocol('pmtiles', new Protocol().tile);
  return {
    provider: 'openStreetMap',
    buildStyle: (colors) => ({
      sources: { basemap: { type: 'vector', url: `pmtiles://${fileUrl}` } },
      layers: buildBasemapLayers(PROTOMAPS_SCHEMA, colors),
    }),
  };
}
