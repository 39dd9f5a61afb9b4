import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import type { ComponentType, Ref } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import type { MapColors } from '@/constants/mapColors';
import type { CameraTarget } from './camera';
import type { StationLabel } from './labelPlacement';
import type { OverlayId } from './overlayLayers';
import type { PressTarget } from './pressTarget';

/** The streets under the overlays. */
export interface Basemap {
  provider: 'mapbox' | 'openStreetMap';
  buildStyle: (colors: MapColors) => Pick<StyleSpecification, 'sources' | 'layers' | 'glyphs'>;
}

/** A GeoJSON source with its layers. */
export interface MapOverlay {
  id: OverlayId;
  /** Serialized GeoJSON in a shared value reaches the map without a React render. */
  data: FeatureCollection | DerivedValue<string>;
  layers: LayerSpecification[];
}

export interface MapViewHandle {
  moveCamera: (target: CameraTarget, durationMs: number) => void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  baseStyle: StyleSpecification;
  /** Bottom first. */
  overlays: MapOverlay[];
  /** The contents of the `labels` overlay, for a map that has no glyphs to draw it with. */
  labels: StationLabel[];
  initialCamera: CameraTarget;
  /** The camera may be moved after this call. */
  onReady: () => void;
  onPress: (target: PressTarget | null) => void;
}

export interface MapDependencies {
  MapView: ComponentType<MapViewProps>;
  /** Null leaves only the land and the river under the overlays. */
  basemap: Basemap | null;
}
