import { useEffect, useImperativeHandle } from 'react';
import type { Basemap, MapViewProps } from '@/services/map/mapDependencies';
import type { OverlayId } from '@/services/map/overlayLayers';

/** A map that draws nothing. Its methods act on the most recently mounted map. */
export function createFakeMap() {
  const propsByMap = new Map<unknown, MapViewProps>();
  const moveCamera = jest.fn();

  function FakeMapView(props: MapViewProps) {
    const { ref, initialCamera, onReady } = props;
    useImperativeHandle(ref, () => ({ moveCamera }));
    useEffect(() => {
      propsByMap.set(initialCamera, props);
      onReady();
    });
    useEffect(() => () => void propsByMap.delete(initialCamera), [initialCamera]);
    return null;
  }

  const getProps = () => [...propsByMap.values()].at(-1)!;

  return {
    dependencies: { MapView: FakeMapView, basemap: null as Basemap | null },
    moveCamera,
    getProps,
    getLandColor: () => getProps().baseStyle.layers[0].paint!['background-color'] as string,
    getFeatures(overlayId: OverlayId): any[] {
      const { data } = getProps().overlays.find((overlay) => overlay.id === overlayId)!;
      return ('features' in data ? data : JSON.parse(data.get())).features;
    },
  };
}
