import { MAX_OBSERVATION_AGE_MS, type Network } from '@bora/core';
import { createEnvelopeError, isServiceClosed, parseEnvelope } from './envelope';
import { createHoraParser, type RowTime } from './operatorClock';
import type { OperatorCodes } from './operatorCodes';
import { OperatorError } from './operatorError';
import {
  findRowPlatform,
  listRowTrains,
  platformRowSchema,
  type ListedTrain,
  type Platform,
} from './platformRow';

/** One train at one platform. Times are on the relay's clock. */
export interface Prediction extends ListedTrain, Platform, RowTime {
  arrivalMs: number;
}

export interface WaitingTimes {
  predictions: Prediction[];
  /** True when the operator says so; a reply that merely lists no train leaves it false. */
  isServiceClosed: boolean;
  /** Why each malformed or unknown row was skipped. */
  skipReasons: string[];
}

export interface WaitingTimesContext {
  network: Network;
  codes: OperatorCodes;
  nowMs: number;
  /** How far the operator's clock is ahead of `nowMs`. */
  clockSkewMs: number;
}

type RowResult =
  | { kind: 'live'; predictions: Prediction[] }
  | { kind: 'stale' }
  | { kind: 'skipped'; reason: string };

function parseRow(
  rawRow: unknown,
  { network, codes, nowMs }: WaitingTimesContext,
  parseHora: (hora: string) => RowTime | undefined,
): RowResult {
  const { data: row, error } = platformRowSchema.safeParse(rawRow);
  if (error) return { kind: 'skipped', reason: `invalid ${error.issues[0]?.path.join() || 'row'}` };

  const rowTime = parseHora(String(row.hora));
  if (!rowTime) return { kind: 'skipped', reason: 'invalid hora' };
  const { observedMs, observedAt } = rowTime;
  if (Math.abs(nowMs - observedMs) > MAX_OBSERVATION_AGE_MS) return { kind: 'stale' };

  const trains = listRowTrains(row);
  if (trains.length === 0) return { kind: 'live', predictions: [] };

  const platform = findRowPlatform(row, trains, network, codes);
  if (!platform) {
    const reason = `no direction for stop_id "${row.stop_id}" and destino ${row.destino}`;
    return { kind: 'skipped', reason };
  }

  const { direction, stationIndex } = platform;
  const predictions = trains.map(({ trainId, etaSeconds, isLeavingService }) => {
    const arrivalMs = observedMs + etaSeconds * 1000;
    return {
      trainId,
      etaSeconds,
      isLeavingService,
      direction,
      stationIndex,
      observedMs,
      observedAt,
      arrivalMs,
    };
  });
  return { kind: 'live', predictions };
}

function parseRows(rawRows: unknown[], context: WaitingTimesContext): WaitingTimes {
  const parseHora = createHoraParser(context.nowMs, context.clockSkewMs);
  const predictions: Prediction[] = [];
  const skipReasons: string[] = [];
  let liveRowCount = 0;
  for (const rawRow of rawRows) {
    const result = parseRow(rawRow, context, parseHora);
    if (result.kind === 'skipped') skipReasons.push(result.reason);
    if (result.kind !== 'live') continue;
    predictions.push(...result.predictions);
    liveRowCount += 1;
  }

  if (rawRows.length > 0 && liveRowCount === 0) {
    throw new OperatorError(`No row is usable: ${skipReasons[0] ?? 'every hora is stale'}`);
  }
  return { predictions, isServiceClosed: false, skipReasons };
}

/** Parses the reply of `/tempoEspera`. Throws `OperatorError` when it is unusable as a whole. */
export function parseWaitingTimes(body: unknown, context: WaitingTimesContext): WaitingTimes {
  const envelope = parseEnvelope(body);
  if (isServiceClosed(envelope)) return { predictions: [], isServiceClosed: true, skipReasons: [] };
  if (envelope.codigo === 404) return { predictions: [], isServiceClosed: false, skipReasons: [] };
  if (envelope.codigo !== 200 || !Array.isArray(envelope.resposta)) {
    throw createEnvelopeError(envelope);
  }
  return parseRows(envelope.resposta, context);
}
