import { z } from 'zod';
import { DWELL_SECONDS } from './fleet';
import { formatOperatorTime, NO_ETA, parseOperatorTime } from './wireFormat';

const etaSchema = z.union([z.number(), z.string()]);

const recordedRowSchema = z.looseObject({
  hora: z.string().refine((hora) => !Number.isNaN(parseOperatorTime(hora)), {
    error: 'hora must be a time in the format yyyyMMddHHmmss',
  }),
  comboio: z.string(),
  tempoChegada1: etaSchema,
  comboio2: z.string(),
  tempoChegada2: etaSchema,
  comboio3: z.string(),
  tempoChegada3: etaSchema,
});
type RecordedRow = z.infer<typeof recordedRowSchema>;

/** A recorded reply to `GET /tempoEspera/Estacao/todos`. */
export const recordingSchema = z.object({
  resposta: z.array(recordedRowSchema).min(1),
  codigo: z.string(),
});
export type Recording = z.infer<typeof recordingSchema>;

function countDownRow(row: RecordedRow, elapsedSeconds: number): RecordedRow {
  if (row.tempoChegada1 === NO_ETA) return row;

  const toRecordedType = typeof row.tempoChegada1 === 'string' ? String : Number;
  const [first, second, third] = [
    { id: row.comboio, seconds: Number(row.tempoChegada1) - elapsedSeconds },
    { id: row.comboio2, seconds: Number(row.tempoChegada2) - elapsedSeconds },
    { id: row.comboio3, seconds: Number(row.tempoChegada3) - elapsedSeconds },
  ]
    .filter(({ seconds }) => seconds > -DWELL_SECONDS)
    .map(({ id, seconds }) => ({ id, eta: toRecordedType(Math.max(0, seconds)) }));

  return {
    ...row,
    comboio: first?.id ?? '',
    tempoChegada1: first?.eta ?? NO_ETA,
    comboio2: second?.id ?? '',
    tempoChegada2: second?.eta ?? NO_ETA,
    comboio3: third?.id ?? '',
    tempoChegada3: third?.eta ?? NO_ETA,
  };
}

/**
 * The reply at `nowMs` if `recording` had been made at `startMs` and its predictions came true:
 * rows stay fresh, ETAs count down, and trains that have passed leave the list.
 */
export function replayRecording(recording: Recording, startMs: number, nowMs: number): Recording {
  const recordedAtMs = Math.max(...recording.resposta.map((row) => parseOperatorTime(row.hora)));
  const elapsedSeconds = Math.floor(nowMs / 1000) - Math.floor(startMs / 1000);
  const rows = recording.resposta.map((row) => ({
    ...countDownRow(row, elapsedSeconds),
    hora: formatOperatorTime(parseOperatorTime(row.hora) + nowMs - recordedAtMs),
  }));
  return { ...recording, resposta: rows };
}
