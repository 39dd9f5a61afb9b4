import type { TrainPosition } from '../models';

export const FADE_DURATION_MS = 600;

/** A linear move between two track offsets of one direction. */
export interface TrackMove {
  directionId: string;
  startOffset: number;
  endOffset: number;
  startMs: number;
  endMs: number;
}

/** One marker. It is plain data, so that it can be copied to the UI thread. */
export interface TrainMotion extends TrackMove {
  /** Unique even while a train fades out at one offset and in at another. */
  markerId: string;
  /** The newest observation of the train. */
  position: TrainPosition;
  fadeInStartMs: number;
  fadeOutStartMs: number | null;
}

export function sampleTrackOffset(move: TrackMove, nowMs: number): number {
  'worklet';
  if (nowMs <= move.startMs) return move.startOffset;
  if (nowMs >= move.endMs) return move.endOffset;
  const fraction = (nowMs - move.startMs) / (move.endMs - move.startMs);
  return move.startOffset + (move.endOffset - move.startOffset) * fraction;
}

export function sampleOpacity(motion: TrainMotion, nowMs: number): number {
  'worklet';
  const fadeIn = (nowMs - motion.fadeInStartMs) / FADE_DURATION_MS;
  const fadeOut = 1 - (nowMs - (motion.fadeOutStartMs ?? nowMs)) / FADE_DURATION_MS;
  return Math.max(0, Math.min(1, fadeIn, fadeOut));
}
