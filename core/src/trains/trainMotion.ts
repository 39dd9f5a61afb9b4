import { calculateDistanceMeters } from '../geo/distance';
import type { Direction, TrainPosition } from '../models';
import { getDirection, getStation, type Network } from '../network';
import {
  FADE_DURATION_MS,
  sampleTrackOffset,
  type TrackMove,
  type TrainMotion,
} from './motionSampling';
import { estimateTrackOffset, getNextStopState, getNextStopTimeMs } from './trainProgress';

/** The positions poll interval. */
export const MOVE_DURATION_MS = 10_000;
const MAX_SPEED_METERS_PER_SECOND = 50;
/** A marker further than this from its train fades out, and a new one fades in. */
const MAX_CORRECTION_SEGMENT_COUNT = 3;

interface Target {
  offset: number;
  timeMs: number;
}

/** The train's offset at the end of the interval, or at its arrival if it stops before then. */
function calculateTarget(direction: Direction, position: TrainPosition, nowMs: number): Target {
  const intervalEndMs = nowMs + MOVE_DURATION_MS;
  const offset = estimateTrackOffset(direction, position, intervalEndMs);
  const isAtNextStop = offset === direction.stationIds.indexOf(position.toStationId);
  return { offset, timeMs: isAtNextStop ? getNextStopTimeMs(position) : intervalEndMs };
}

/** A move is linear in offsets, so its speed peaks on the longest segment that it crosses. */
function calculateMinDurationMs(network: Network, move: TrackMove): number {
  const { stationIds } = getDirection(network, move.directionId);
  const stations = stationIds
    .slice(Math.floor(move.startOffset), Math.ceil(move.endOffset) + 1)
    .map((stationId) => getStation(network, stationId));
  const segmentMeters = stations
    .slice(1)
    .map((station, index) => calculateDistanceMeters(stations[index]!, station));
  const maxMeters = (move.endOffset - move.startOffset) * Math.max(0, ...segmentMeters);
  return (maxMeters / MAX_SPEED_METERS_PER_SECOND) * 1000;
}

type MoveStart = Pick<TrackMove, 'directionId' | 'startOffset' | 'startMs'>;

/** A marker that is ahead of `target` waits. */
function createMove(network: Network, start: MoveStart, target: Target): TrackMove {
  const endOffset = Math.max(start.startOffset, target.offset);
  const move = { ...start, endOffset, endMs: target.timeMs };
  const earliestEndMs = start.startMs + calculateMinDurationMs(network, move);
  return { ...move, endMs: Math.max(move.endMs, earliestEndMs) };
}

function startMotion(network: Network, position: TrainPosition, nowMs: number): TrainMotion {
  const direction = getDirection(network, position.directionId);
  const startOffset = estimateTrackOffset(direction, position, nowMs);
  const start = { directionId: direction.id, startOffset, startMs: nowMs };
  return {
    ...createMove(network, start, calculateTarget(direction, position, nowMs)),
    markerId: `${position.trainId}:${nowMs}`,
    position,
    fadeInStartMs: nowMs,
    fadeOutStartMs: null,
  };
}

/** Null when the marker is too far from `position` to travel there. */
function planNextMove(
  network: Network,
  motion: TrainMotion,
  position: TrainPosition,
  nowMs: number,
): TrackMove | null {
  const direction = getDirection(network, position.directionId);
  let target = calculateTarget(direction, position, nowMs);
  let { directionId } = motion;
  let startOffset = sampleTrackOffset(motion, nowMs);

  if (directionId !== direction.id) {
    // The marker finishes its run first, and turns round once it has met the train.
    const lastIndex = direction.stationIds.length - 1;
    if (startOffset < lastIndex - target.offset) {
      target = { offset: lastIndex - target.offset, timeMs: nowMs + MOVE_DURATION_MS };
    } else {
      directionId = direction.id;
      startOffset = lastIndex - startOffset;
    }
  }

  if (Math.abs(target.offset - startOffset) > MAX_CORRECTION_SEGMENT_COUNT) return null;
  return createMove(network, { directionId, startOffset, startMs: nowMs }, target);
}

function continueMotion(
  network: Network,
  motion: TrainMotion,
  polledPosition: TrainPosition,
  nowMs: number,
): TrainMotion {
  const isOutOfOrder =
    Date.parse(polledPosition.observedAt) < Date.parse(motion.position.observedAt);
  const position = isOutOfOrder ? motion.position : polledPosition;
  const move = planNextMove(network, motion, position, nowMs);
  return move ? { ...motion, ...move, position } : startMotion(network, position, nowMs);
}

/** Plans each marker's next move from where it is at `nowMs`. Unlisted trains fade out. */
export function updateTrainMotions(
  network: Network,
  motions: TrainMotion[],
  positions: TrainPosition[],
  nowMs: number,
): TrainMotion[] {
  const motionByTrainId = new Map(
    motions
      .filter((motion) => motion.fadeOutStartMs === null)
      .map((motion) => [motion.position.trainId, motion]),
  );
  const activeMotions = positions
    .filter((position) => getNextStopState(position, nowMs).kind !== 'stale')
    .map((position) => {
      const motion = motionByTrainId.get(position.trainId);
      return motion
        ? continueMotion(network, motion, position, nowMs)
        : startMotion(network, position, nowMs);
    });

  const activeMarkerIds = new Set(activeMotions.map((motion) => motion.markerId));
  const fadingMotions = motions
    .filter((motion) => !activeMarkerIds.has(motion.markerId))
    .map((motion) => ({ ...motion, fadeOutStartMs: motion.fadeOutStartMs ?? nowMs }))
    .filter((motion) => nowMs < motion.fadeOutStartMs + FADE_DURATION_MS);
  return [...activeMotions, ...fadingMotions];
}
