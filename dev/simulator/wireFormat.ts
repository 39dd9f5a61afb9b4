import { getUtcOffsetMs, NETWORK_TIME_ZONE } from '@bora/core';
import { DateTime } from 'luxon';

const TIMESTAMP_FORMAT = 'yyyyMMddHHmmss';
const TIMESTAMP_OPTIONS = { zone: NETWORK_TIME_ZONE, locale: 'en' };

export const SERVICE_CLOSED_TEXT = 'Circulação encerrada';
export const NO_ETA = '--';

/** An error has a `codigo` other than "200" and a string `resposta`, and still HTTP status 200. */
export interface OperatorReply<Body> {
  resposta: Body | string;
  codigo: string;
}

type Eta = number | typeof NO_ETA;

export interface WaitingTimeRow {
  stop_id: string;
  cais: string;
  hora: string;
  comboio: string;
  tempoChegada1: Eta;
  comboio2: string;
  tempoChegada2: Eta;
  comboio3: string;
  tempoChegada3: Eta;
  destino: string;
  sairServico: number;
  UT: number;
}

export function formatOperatorTime(epochMs: number): string {
  const wallClock = new Date(epochMs + getUtcOffsetMs(epochMs));
  return wallClock.toISOString().replace(/\D/g, '').slice(0, TIMESTAMP_FORMAT.length);
}

/** Returns NaN when `hora` is not a valid timestamp. */
export function parseOperatorTime(hora: string): number {
  return DateTime.fromFormat(hora, TIMESTAMP_FORMAT, TIMESTAMP_OPTIONS).toMillis();
}
