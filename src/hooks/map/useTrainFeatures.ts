import { serializeTrainFeatures } from '@bora/core';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { getGeographicPaths } from '@/services/map/trackGeometry';
import { useTrainAnimation } from './useTrainAnimation';

/** Every train as serialized GeoJSON, recomputed on the UI thread for each frame. */
export function useTrainFeatures(): DerivedValue<string> {
  const { motions, frameTimeMs } = useTrainAnimation();
  // A shared value is copied to the UI thread once; a captured object would be on every poll.
  const paths = useSharedValue(getGeographicPaths());
  return useDerivedValue(() => serializeTrainFeatures(motions, paths.get(), frameTimeMs.get()));
}
