import type { FeatureCollection } from 'geojson';
import type { GeoJSONSource, LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { getSlotLayerId } from '@/services/map/baseStyle';
import type { MapOverlay } from '@/services/map/mapDependencies';
import { NO_FEATURES } from '@/services/map/overlayFeatures';

/** Keeps one overlay on a map whose style has loaded. The next style discards it. */
export function BrowserOverlay({ map, id, data, layers }: MapOverlay & { map: MapLibreMap }) {
  useEffect(() => {
    if (!map.getSource(id)) map.addSource(id, { type: 'geojson', data: NO_FEATURES });
    for (const layer of layers) {
      if (map.getLayer(layer.id)) map.removeLayer(layer.id);
      map.addLayer(layer as LayerSpecification, getSlotLayerId(id));
    }
  }, [map, id, layers]);

  // In a browser, worklets run on the main thread and can call the map.
  useAnimatedReaction(
    () => ('features' in data ? JSON.stringify(data) : data.get()),
    (json, previousJson) => {
      if (json === previousJson) return;
      map.getSource<GeoJSONSource>(id)?.setData(JSON.parse(json) as FeatureCollection);
    },
    [map, id, data],
  );

  return null;
}
