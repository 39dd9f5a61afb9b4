import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import { memo, type ReactNode } from 'react';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { getSlotLayerId } from '@/services/map/baseStyle';
import type { MapOverlay } from '@/services/map/mapDependencies';
import { NO_FEATURES } from '@/services/map/overlayFeatures';

const AnimatedGeoJSONSource = Animated.createAnimatedComponent(GeoJSONSource);

interface AnimatedSourceProps {
  id: string;
  data: DerivedValue<string>;
  children: ReactNode;
}

/** Animated props skip the component and go to its native view, which takes `data` as a string. */
function AnimatedSource({ id, data, children }: AnimatedSourceProps) {
  const animatedProps = useAnimatedProps(() => ({ data: data.get() }));
  return (
    <AnimatedGeoJSONSource id={id} data={NO_FEATURES} animatedProps={animatedProps}>
      {children}
    </AnimatedGeoJSONSource>
  );
}

/** Memoized because `GeoJSONSource` serializes its data on every render. */
export const OverlaySource = memo(function OverlaySource({ id, data, layers }: MapOverlay) {
  const layerElements = layers.map((layer) => (
    <Layer key={layer.id} {...layer} beforeId={getSlotLayerId(id)} />
  ));
  return 'features' in data ? (
    <GeoJSONSource id={id} data={data}>
      {layerElements}
    </GeoJSONSource>
  ) : (
    <AnimatedSource id={id} data={data}>
      {layerElements}
    </AnimatedSource>
  );
});
