import type { TrackPaths } from './geographicPaths';
import { sampleOpacity, sampleTrackOffset, type TrainMotion } from './motionSampling';
import { sampleTrackPose } from './trackPath';

/** One frame of the map's train source: a serialized GeoJSON FeatureCollection. */
export function serializeTrainFeatures(
  motions: TrainMotion[],
  geographicPaths: TrackPaths,
  nowMs: number,
): string {
  'worklet';
  const features = motions.map((motion) => {
    const path = geographicPaths[motion.directionId]!;
    const { x, y, bearing } = sampleTrackPose(path, sampleTrackOffset(motion, nowMs));
    const { trainId, lineId } = motion.position;
    return {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [x, y] },
      properties: { trainId, lineId, bearing, opacity: sampleOpacity(motion, nowMs) },
    };
  });
  return JSON.stringify({ type: 'FeatureCollection', features });
}
