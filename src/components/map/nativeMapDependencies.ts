import { createMapboxBasemap } from '@/services/map/mapboxBasemap';
import type { MapDependencies } from '@/services/map/mapDependencies';
import { NativeMap } from './native/NativeMap';

export function createNativeMapDependencies(mapboxToken: string | undefined): MapDependencies {
  return { MapView: NativeMap, basemap: mapboxToken ? createMapboxBasemap(mapboxToken) : null };
}
