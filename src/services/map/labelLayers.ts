import type { LayerSpecification } from '@maplibre/maplibre-react-native';
import type { MapColors } from '@/constants/mapColors';
import { matchProperty } from './expressions';

export const REGULAR_FONTS = ['Roboto Medium', 'Arial Unicode MS Regular'];
export const BOLD_FONTS = ['Roboto Bold', 'Arial Unicode MS Bold'];

export const LABEL_FONT_SIZE = 12;
export const LABEL_OFFSET_POINTS = 12;
/** Below this zoom only major stations are labelled. */
export const DETAIL_MIN_ZOOM = 12;

/** Later layers win label collisions. */
const LABEL_GROUPS = [
  { group: 'minor', fonts: REGULAR_FONTS, zoomRange: { minzoom: DETAIL_MIN_ZOOM } },
  { group: 'major', fonts: BOLD_FONTS, zoomRange: { minzoom: DETAIL_MIN_ZOOM } },
  { group: 'overview', fonts: BOLD_FONTS, zoomRange: { maxzoom: DETAIL_MIN_ZOOM } },
] as const;
export type LabelGroup = (typeof LABEL_GROUPS)[number]['group'];

export function buildLabelLayers(colors: MapColors): LayerSpecification[] {
  return LABEL_GROUPS.map(({ group, fonts, zoomRange }) => ({
    id: `${group}-labels`,
    type: 'symbol',
    source: 'labels',
    filter: matchProperty('group', group),
    ...zoomRange,
    layout: {
      'text-field': ['get', 'text'],
      'text-font': fonts,
      'text-size': LABEL_FONT_SIZE,
      'text-line-height': 1.1,
      'text-anchor': ['get', 'anchor'],
      'text-justify': ['get', 'textAlign'],
      'text-radial-offset': LABEL_OFFSET_POINTS / LABEL_FONT_SIZE,
      'text-padding': 0,
    },
    paint: {
      'text-color': colors.label,
      'text-halo-color': colors.labelHalo,
      'text-halo-width': 1.5,
    },
  }));
}
