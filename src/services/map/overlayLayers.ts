import type { LayerSpecification } from '@maplibre/maplibre-react-native';
import type { MapColors } from '@/constants/mapColors';
import { buildLabelLayers } from './labelLayers';
import { buildTrainLayers, PIN_LAYERS, RIDER_LAYERS } from './markerLayers';
import { buildLineLayers, buildStationLayers, buildWalkLayers } from './networkLayers';

/** Bottom first. Labels have their own source, so that failed glyphs hide nothing else. */
export const OVERLAY_IDS = [
  'lines',
  'walks',
  'stations',
  'labels',
  'trains',
  'rider',
  'pins',
] as const;
export type OverlayId = (typeof OVERLAY_IDS)[number];

export function buildOverlayLayers(
  colors: MapColors,
  selectedTrainId: string | null,
): Record<OverlayId, LayerSpecification[]> {
  return {
    lines: buildLineLayers(colors),
    walks: buildWalkLayers(colors),
    stations: buildStationLayers(colors),
    labels: buildLabelLayers(colors),
    trains: buildTrainLayers(colors, selectedTrainId),
    rider: RIDER_LAYERS,
    pins: PIN_LAYERS,
  };
}
