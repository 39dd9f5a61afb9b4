import type { FilterSpecification, LayerSpecification } from '@maplibre/maplibre-react-native';
import type { MapColors } from '@/constants/mapColors';
import { interpolateByZoom } from './expressions';

/** Where a tileset keeps each kind of feature. */
export type BasemapSchema = Record<
  'parks' | 'water' | 'buildings' | 'paths' | 'minorRoads' | 'majorRoads',
  { 'source-layer': string; filter?: FilterSpecification }
>;

const AREAS = [
  { id: 'parks', colorName: 'park', minzoom: 0 },
  { id: 'water', colorName: 'water', minzoom: 0 },
  { id: 'buildings', colorName: 'building', minzoom: 14.5 },
] as const;

const ROADS = [
  { id: 'paths', minzoom: 14.5, width: interpolateByZoom([14.5, 0.5], [18, 3]) },
  { id: 'minorRoads', minzoom: 12, width: interpolateByZoom([12, 0.6], [14, 2], [18, 14]) },
  { id: 'majorRoads', minzoom: 0, width: interpolateByZoom([10, 0.6], [14, 3.5], [18, 22]) },
] as const;

/** Muted layers over the vector source named `basemap`. */
export function buildBasemapLayers(schema: BasemapSchema, colors: MapColors): LayerSpecification[] {
  const areaLayers = AREAS.map(({ id, colorName, minzoom }): LayerSpecification => ({
    id,
    type: 'fill',
    source: 'basemap',
    ...schema[id],
    minzoom,
    paint: { 'fill-color': colors[colorName] },
  }));
  const roadLayers = ROADS.map(({ id, minzoom, width }): LayerSpecification => ({
    id,
    type: 'line',
    source: 'basemap',
    ...schema[id],
    minzoom,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': colors.road, 'line-width': width },
  }));
  const casingLayers = ROADS.map(({ id, minzoom, width }): LayerSpecification => ({
    id: `${id}-casing`,
    type: 'line',
    source: 'basemap',
    ...schema[id],
    minzoom,
    paint: {
      'line-color': colors.roadCasing,
      'line-gap-width': width,
      'line-width': interpolateByZoom([11, 0.3], [16, 0.8]),
    },
  }));
  return [...areaLayers, ...casingLayers, ...roadLayers];
}
