import { formatCountdown, getDirection, getNextStopState, type TrainPosition } from '@bora/core';
import type { TFunction } from 'i18next';
import { network } from '@/constants/network';
import { formatLineTitle, formatSpokenDuration, getStationName } from '@/utils/labels';

export interface TrainTime {
  kind: 'countdown' | 'arriving' | 'held';
  text: string;
  spokenText: string;
}

/** The time to the train's next stop; null once it has arrived. */
export function getTrainTime(
  t: TFunction,
  position: TrainPosition,
  nowMs: number,
): TrainTime | null {
  const state = getNextStopState(position, nowMs);
  if (state.kind === 'departed' || state.kind === 'stale') return null;
  if (state.kind === 'countdown') {
    const spokenText = formatSpokenDuration(t, state.seconds);
    return { kind: state.kind, text: formatCountdown(state.seconds), spokenText };
  }
  const text = t(`map.train.${state.kind}`);
  return { kind: state.kind, text, spokenText: text };
}

/** "To Cais do Sodré" */
export function formatTrainDestination(t: TFunction, destinationId: string): string {
  return t('map.train.destination', { destination: getStationName(destinationId) });
}

/** "Next: Anjos", then "At Anjos" */
export function formatNextStop(t: TFunction, position: TrainPosition, nowMs: number): string {
  const hasArrived = getNextStopState(position, nowMs).kind === 'departed';
  const station = getStationName(position.toStationId);
  return t(hasArrived ? 'map.train.atStop' : 'map.train.nextStop', { station });
}

export function formatSpokenTrain(t: TFunction, position: TrainPosition, nowMs: number): string {
  const parts = [
    formatTrainDestination(t, position.destinationId),
    formatLineTitle(t, position.lineId),
    formatNextStop(t, position, nowMs),
    getTrainTime(t, position, nowMs)?.spokenText,
  ];
  return parts.filter(Boolean).join(', ');
}

/** The trains of one direction, from the start of the line to its terminus. */
export function listDirectionTrains(positions: TrainPosition[], directionId: string) {
  const { stationIds } = getDirection(network, directionId);
  const getOffset = (position: TrainPosition) =>
    stationIds.indexOf(position.fromStationId) + position.progress;
  return positions
    .filter((position) => position.directionId === directionId)
    .sort((left, right) => getOffset(left) - getOffset(right));
}
