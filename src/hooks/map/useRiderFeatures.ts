import { calculateTurnDegrees, type Coordinates } from '@bora/core';
import { useEffect } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  Easing,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { createCollection, createPointFeature } from '@/services/map/overlayFeatures';

const TURN_TIMING = { duration: 250, easing: Easing.out(Easing.quad) };

/** Null until the first reading. It leaves the range 0 to 360 in order to turn the short way. */
function useCompassHeading(isEnabled: boolean): SharedValue<number | null> {
  const { locationSource } = useDependencies();
  const heading = useSharedValue<number | null>(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let targetDegrees: number | null = null;
    return locationSource.watchHeading((degrees) => {
      if (targetDegrees === null) {
        targetDegrees = degrees;
        heading.set(degrees);
      } else {
        targetDegrees += calculateTurnDegrees(targetDegrees, degrees);
        heading.set(withTiming(targetDegrees, TURN_TIMING));
      }
    });
  }, [heading, isEnabled, locationSource]);

  return heading;
}

/** The rider's dot with the compass heading, as serialized GeoJSON. */
export function useRiderFeatures(rider: Coordinates | null): DerivedValue<string> {
  const isActive = useIsScreenActive();
  const compassHeading = useCompassHeading(isActive && rider !== null);

  return useDerivedValue(() => {
    const heading = compassHeading.get() ?? undefined;
    return JSON.stringify(createCollection(rider ? [createPointFeature(rider, { heading })] : []));
  });
}
