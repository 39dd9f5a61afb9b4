import type { Network } from '@bora/core';
import { isTurningRound } from './fleet';
import {
  DESTINATION_CODE_BY_DIRECTION_ID,
  EXTRA_PLATFORMS,
  type Platform,
} from './operatorProfile';
import type { Prediction } from './predictions';
import { formatOperatorTime, NO_ETA, type WaitingTimeRow } from './wireFormat';

/** Assigned to the rows in turn: `hora` differs by up to 10 s within one reply. */
const ROW_AGES_SECONDS = [0, 1, 2, 3, 10];
const STALE_ROW_TIME = '20240627150010';
const UNITS_PER_TRAIN = 2;

interface RowTime {
  epochMs: number;
  hora: string;
}

export function listPlatforms(network: Network): Platform[] {
  const boardablePlatforms = network.directions.flatMap((direction) =>
    direction.stationIds
      .slice(0, -1)
      .map((stationId): Platform => ({ stationId, directionId: direction.id, kind: 'live' })),
  );
  return [...boardablePlatforms, ...EXTRA_PLATFORMS];
}

function selectListedTrains(platform: Platform, predictions: Prediction[]): Prediction[] {
  const sorted = [...predictions].sort((left, right) => left.arrivalMs - right.arrivalMs);
  // A train that stands at one of a terminal's two platforms is absent from the other's row.
  const isShifted = platform.kind === 'duplicate' && sorted[0] && isTurningRound(sorted[0].train);
  return isShifted ? sorted.slice(1) : sorted;
}

function buildRow(platform: Platform, predictions: Prediction[], time: RowTime): WaitingTimeRow {
  const { stationId, directionId, kind } = platform;
  const destinationCode = DESTINATION_CODE_BY_DIRECTION_ID[directionId] ?? '';
  const [first, second, third] = selectListedTrains(platform, predictions);
  const calculateEta = (prediction: Prediction | undefined) =>
    prediction && kind !== 'stale'
      ? Math.max(0, Math.round((prediction.arrivalMs - time.epochMs) / 1000))
      : NO_ETA;

  return {
    stop_id: stationId,
    cais: `${stationId}${destinationCode}${kind === 'live' ? 'O' : 'X'}`,
    hora: kind === 'stale' ? STALE_ROW_TIME : time.hora,
    comboio: first?.train.id ?? '',
    tempoChegada1: calculateEta(first),
    comboio2: second?.train.id ?? '',
    tempoChegada2: calculateEta(second),
    comboio3: third?.train.id ?? '',
    tempoChegada3: calculateEta(third),
    destino: destinationCode,
    sairServico: 0,
    UT: UNITS_PER_TRAIN,
  };
}

export function buildWaitingTimeRows(
  platforms: Platform[],
  getPredictions: (platform: Platform) => Prediction[],
  nowMs: number,
): WaitingTimeRow[] {
  const rowTimes = ROW_AGES_SECONDS.map((ageSeconds): RowTime => {
    const epochMs = nowMs - ageSeconds * 1000;
    return { epochMs, hora: formatOperatorTime(epochMs) };
  });
  return platforms.map((platform, index) =>
    buildRow(platform, getPredictions(platform), rowTimes[index % rowTimes.length]!),
  );
}
