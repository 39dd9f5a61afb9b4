import type { LayerSpecification } from '@maplibre/maplibre-react-native';
import { markerColors, type MapColors } from '@/constants/mapColors';
import { interpolateByZoom, matchProperty } from './expressions';
import { MAP_IMAGE_SCALE } from './mapImageScale';

const ICON_SIZE = 1 / MAP_IMAGE_SCALE;

/** Markers take no part in collisions, so a passing train never makes a label blink. */
const MARKER_LAYOUT = {
  'icon-size': ICON_SIZE,
  'icon-allow-overlap': true,
  'icon-ignore-placement': true,
};

export const PIN_LAYERS: LayerSpecification[] = [
  {
    id: 'pin-icons',
    type: 'symbol',
    source: 'pins',
    layout: { ...MARKER_LAYOUT, 'icon-image': ['get', 'image'], 'icon-anchor': 'bottom' },
  },
];

export const RIDER_LAYERS: LayerSpecification[] = [
  {
    id: 'rider-cone',
    type: 'symbol',
    source: 'rider',
    filter: ['has', 'heading'],
    layout: {
      ...MARKER_LAYOUT,
      'icon-image': 'headingCone',
      'icon-rotate': ['get', 'heading'],
      'icon-rotation-alignment': 'map',
    },
  },
  {
    id: 'rider-halo',
    type: 'circle',
    source: 'rider',
    paint: { 'circle-color': markerColors.rider, 'circle-radius': 15, 'circle-opacity': 0.18 },
  },
  {
    id: 'rider-dot',
    type: 'circle',
    source: 'rider',
    paint: {
      'circle-color': markerColors.rider,
      'circle-radius': 6.5,
      'circle-stroke-color': markerColors.outline,
      'circle-stroke-width': 3,
    },
  },
];

export function buildTrainLayers(
  colors: MapColors,
  selectedTrainId: string | null,
): LayerSpecification[] {
  return [
    {
      id: 'train-selection',
      type: 'circle',
      source: 'trains',
      filter: matchProperty('trainId', selectedTrainId ?? ''),
      paint: {
        'circle-radius': interpolateByZoom([10, 14], [13, 21], [16, 25]),
        'circle-color': colors.label,
        'circle-opacity': 0.12,
        'circle-stroke-color': colors.label,
        'circle-stroke-width': 1.5,
      },
    },
    {
      id: 'train-icons',
      type: 'symbol',
      source: 'trains',
      layout: {
        ...MARKER_LAYOUT,
        'icon-image': ['get', 'lineId'],
        'icon-size': interpolateByZoom(
          [10, 0.48 * ICON_SIZE],
          [13, ICON_SIZE],
          [16, 1.25 * ICON_SIZE],
        ),
        'icon-rotate': ['get', 'bearing'],
        'icon-rotation-alignment': 'map',
      },
      paint: { 'icon-opacity': ['get', 'opacity'] },
    },
  ];
}
