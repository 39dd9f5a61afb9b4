import {
  calculatePlanarDistance,
  sampleTrackOffset,
  sampleTrackPose,
  type PlanarPoint,
  type TrainMotion,
} from '@bora/core';
import { selectNearestTarget, type PressCandidate, type PressTarget } from '../pressTarget';
import { calculateDistanceToRectangle } from '../rectangle';
import type { DiagramGeometry } from './diagramGeometry';

/** Distances are measured from the marker's edge, so a train wins over a station under it. */
const TRAIN_RADIUS = 8;

/** In the diagram's coordinates. */
interface DiagramPress {
  point: PlanarPoint;
  radius: number;
  nowMs: number;
}

export function findDiagramTarget(
  geometry: DiagramGeometry,
  motions: TrainMotion[],
  { point, radius, nowMs }: DiagramPress,
): PressTarget | null {
  const trains = motions.map((motion): PressCandidate => {
    const path = geometry.paths[motion.directionId]!;
    const pose = sampleTrackPose(path, sampleTrackOffset(motion, nowMs));
    return {
      target: { kind: 'train', trainId: motion.position.trainId },
      distance: calculatePlanarDistance(point, pose) - TRAIN_RADIUS,
    };
  });
  const stations = geometry.stations.map((station): PressCandidate => ({
    target: { kind: 'station', stationId: station.id },
    distance: Math.min(
      calculatePlanarDistance(point, station),
      calculateDistanceToRectangle(point, station.labelBox),
    ),
  }));
  return selectNearestTarget([...trains, ...stations].filter(({ distance }) => distance <= radius));
}
