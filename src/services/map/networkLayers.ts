import type { LayerSpecification } from '@maplibre/maplibre-react-native';
import type { MapColors } from '@/constants/mapColors';
import { interpolateByZoom, matchProperty } from './expressions';

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

const STATION_SIZES = [
  {
    kind: 'stop',
    radius: interpolateByZoom([10, 1.4], [13, 3.6], [16, 6]),
    strokeWidth: interpolateByZoom([10, 0.8], [13, 1.6], [16, 2.5]),
  },
  {
    kind: 'interchange',
    radius: interpolateByZoom([10, 3], [13, 6], [16, 8]),
    strokeWidth: interpolateByZoom([10, 1.6], [13, 2.5], [16, 3]),
  },
];

/** A disrupted line is dashed, and a closed one is dashed and grey. */
export function buildLineLayers(colors: MapColors): LayerSpecification[] {
  return [
    {
      id: 'line-casings',
      type: 'line',
      source: 'lines',
      layout: ROUND_LINE,
      paint: {
        'line-color': colors.lineCasing,
        'line-width': interpolateByZoom([10, 5.5], [13, 9], [16, 13]),
      },
    },
    {
      id: 'line-strokes',
      type: 'line',
      source: 'lines',
      layout: ROUND_LINE,
      paint: {
        'line-color': ['get', 'color'],
        'line-width': interpolateByZoom([10, 3.5], [13, 6], [16, 9]),
      },
    },
    {
      id: 'line-dashes',
      type: 'line',
      source: 'lines',
      filter: matchProperty('state', 'disrupted', 'closed'),
      paint: {
        'line-color': colors.lineCasing,
        'line-width': interpolateByZoom([10, 4], [13, 6.5], [16, 9.5]),
        'line-dasharray': [0.6, 1.2],
        'line-opacity': 0.8,
      },
    },
  ];
}

export function buildWalkLayers(colors: MapColors): LayerSpecification[] {
  return [
    {
      id: 'walk-dots',
      type: 'line',
      source: 'walks',
      layout: ROUND_LINE,
      paint: {
        'line-color': colors.walk,
        'line-width': interpolateByZoom([11, 3.5], [16, 6]),
        'line-dasharray': [0.01, 1.7],
      },
    },
  ];
}

export function buildStationLayers(colors: MapColors): LayerSpecification[] {
  return STATION_SIZES.map(({ kind, radius, strokeWidth }) => ({
    id: `${kind}-circles`,
    type: 'circle',
    source: 'stations',
    filter: matchProperty('kind', kind),
    paint: {
      'circle-color': colors.stationFill,
      'circle-radius': radius,
      'circle-stroke-color': colors.stationStroke,
      'circle-stroke-width': strokeWidth,
    },
  }));
}
