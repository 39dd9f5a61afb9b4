import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import type { MapColors } from '@/constants/mapColors';
import type { Basemap } from './mapDependencies';
import { OVERLAY_IDS, type OverlayId } from './overlayLayers';
import { RIVER_OUTLINE } from './riverOutline';

/**
 * The hidden layer that an overlay's layers go below. After a style change, MapLibre React Native
 * on Android restores sources in hash order, so insertion order alone does not keep them stacked.
 */
export function getSlotLayerId(overlayId: OverlayId): string {
  return `${overlayId}-slot`;
}

function buildSlotLayer(overlayId: OverlayId): LayerSpecification {
  return { id: getSlotLayerId(overlayId), type: 'background', layout: { visibility: 'none' } };
}

/** An inline style loads without a network, so the overlays survive failed tiles. */
export function buildBaseStyle(basemap: Basemap | null, colors: MapColors): StyleSpecification {
  const basemapStyle = basemap?.buildStyle(colors) ?? { sources: {}, layers: [] };
  return {
    ...basemapStyle,
    version: 8,
    sources: { ...basemapStyle.sources, river: { type: 'geojson', data: RIVER_OUTLINE } },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      { id: 'river', type: 'fill', source: 'river', paint: { 'fill-color': colors.water } },
      ...basemapStyle.layers,
      ...OVERLAY_IDS.map(buildSlotLayer),
    ],
  };
}
