import 'maplibre-gl/dist/maplibre-gl.css';
import { Map as MapLibreMap, type MapMouseEvent, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Asset } from 'expo-asset';
import { MAX_ZOOM, MIN_ZOOM } from '@/services/map/camera';
import type { MapViewProps } from '@/services/map/mapDependencies';
import { MAP_IMAGES } from '@/services/map/mapImages';
import { findPressTarget } from '@/services/map/pressTarget';
import { BrowserOverlay } from './BrowserOverlay';

const imagesPromise = Promise.all(
  Object.entries(MAP_IMAGES).map(async ([name, assetId]) => {
    const image = new Image();
    image.src = Asset.fromModule(assetId).uri;
    await image.decode();
    return { name, image };
  }),
);

/** The preview's counterpart of `NativeMap`. */
export function BrowserMap({
  ref,
  baseStyle,
  overlays,
  initialCamera,
  onReady,
  onPress,
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [loaded, setLoaded] = useState<{ map: MapLibreMap; baseStyle: unknown }>();

  useImperativeHandle(ref, () => ({
    moveCamera: ({ bounds, padding }, duration) =>
      mapRef.current?.resize().fitBounds(bounds, { padding, duration, linear: true }),
  }));

  const handleClick = useEffectEvent(async ({ target: map, point, lngLat }: MapMouseEvent) => {
    const target = await findPressTarget({
      screenPoint: [point.x, point.y],
      coordinates: { lat: lngLat.lat, lon: lngLat.lng },
      queryFeatures: (box) => map.queryRenderedFeatures(box),
    });
    onPress(target);
  });

  const handleStyleLoad = useEffectEvent(async (map: MapLibreMap) => {
    const images = await imagesPromise;
    if (mapRef.current !== map) return;
    for (const { name, image } of images) if (!map.hasImage(name)) map.addImage(name, image);
    setLoaded({ map, baseStyle });
    onReady();
  });

  useEffect(() => {
    const map = new MapLibreMap({
      container: containerRef.current!,
      bounds: initialCamera.bounds,
      fitBoundsOptions: { padding: initialCamera.padding },
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      attributionControl: false,
    });
    // `load` never fires when tiles fail.
    map.on('style.load', () => void handleStyleLoad(map));
    map.on('click', (event) => void handleClick(event));
    // A failed tile is an expected state; any other error is a defect.
    map.on('error', (event) => ('sourceId' in event ? console.warn : console.error)(event.error));
    mapRef.current = map;
    return () => {
      mapRef.current = null;
      map.remove();
    };
  }, [initialCamera]);

  useEffect(() => {
    mapRef.current?.setStyle(baseStyle as StyleSpecification, { diff: false });
  }, [baseStyle]);

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0 }}>
      {loaded?.baseStyle === baseStyle &&
        overlays.map((overlay) => (
          <BrowserOverlay key={overlay.id} map={loaded.map} {...overlay} />
        ))}
    </div>
  );
}
