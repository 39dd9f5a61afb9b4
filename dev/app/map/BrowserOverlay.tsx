import type { FeatureCollection } from 'geojson';
import type { GeoJSONSource, LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import { getSlotLayerId } from '@/services/map/baseStyle';
import type { MapOverlay } from '@/services/map/mapDependencies';
import { NO_FEATURES } from '@/services/map/overlayFeatures';

/** Returns the function that stops it. */
function streamFrames(source: GeoJSONSource, data: DerivedValue<string>): () => void {
  let drawnJson = '';
  let frameId = requestAnimationFrame(function drawFrame() {
    const json = data.get();
    if (json !== drawnJson) source.setData(JSON.parse(json) as FeatureCollection);
    drawnJson = json;
    frameId = requestAnimationFrame(drawFrame);
  });
  return () => cancelAnimationFrame(frameId);
}

/** Keeps one overlay on a map whose style has loaded. The next style discards it. */
export function BrowserOverlay({ map, id, data, layers }: MapOverlay & { map: MapLibreMap }) {
  useEffect(() => {
    // Fast Refresh runs effects again after their map has been removed.
    if (!map.getStyle()) return;
    if (!map.getSource(id)) map.addSource(id, { type: 'geojson', data: NO_FEATURES });
    for (const layer of layers) {
      if (map.getLayer(layer.id)) map.removeLayer(layer.id);
      map.addLayer(layer as LayerSpecification, getSlotLayerId(id));
    }
  }, [map, id, layers]);

  useEffect(() => {
    if (!map.getStyle()) return undefined;
    const source = map.getSource<GeoJSONSource>(id)!;
    if (!('features' in data)) return streamFrames(source, data);
    source.setData(data);
    return undefined;
  }, [map, id, data]);

  return null;
}
