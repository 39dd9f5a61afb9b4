import type { Direction, TrainPosition } from '@bora/core';

const MIN_STATION_COUNT = 2;
const MAX_STATION_COUNT = 4;
/** The window width that one station's name needs at the default text size. */
const STATION_WIDTH = 90;

/** A run of consecutive stations that ends at the rider's, except near the start of the line. */
export interface ApproachWindow {
  stationIds: string[];
  /** The index of `stationIds[0]` in the direction. */
  startIndex: number;
  /** The index of the rider's station in `stationIds`. */
  targetIndex: number;
}

/** `textWidth` is the window width divided by the font scale. */
export function selectApproachWindow(
  direction: Direction,
  stationId: string,
  textWidth: number,
): ApproachWindow {
  const fittingCount = Math.floor(textWidth / STATION_WIDTH);
  const stationCount = Math.max(MIN_STATION_COUNT, Math.min(MAX_STATION_COUNT, fittingCount));
  const stationIndex = direction.stationIds.indexOf(stationId);
  const startIndex = Math.max(0, stationIndex + 1 - stationCount);
  return {
    stationIds: direction.stationIds.slice(startIndex, startIndex + stationCount),
    startIndex,
    targetIndex: stationIndex - startIndex,
  };
}

/** Whether the train is in or entering the window, and can still be boarded at its target. */
export function isTrainApproaching(
  position: TrainPosition,
  direction: Direction,
  { startIndex, targetIndex }: ApproachWindow,
): boolean {
  if (position.directionId !== direction.id) return false;
  const getWindowIndex = (stationId: string) =>
    direction.stationIds.indexOf(stationId) - startIndex;
  const offset = getWindowIndex(position.fromStationId) + position.progress;
  return (
    offset >= -1 && offset <= targetIndex && getWindowIndex(position.destinationId) > targetIndex
  );
}
