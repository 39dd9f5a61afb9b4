import { readFileSync } from 'node:fs';
import { recordingSchema, type Recording } from '../../dev/simulator';
import { parseOperatorTime } from '../../dev/simulator/wireFormat';
import { getReferencePath } from './referenceData';

const FILE_NAMES_BY_DATE = {
  '2025-09-10': ['todos_20250910T1511'],
  '2026-09-14': ['todos_20260914T0040'],
  '2026-09-28': ['todos_20260928T2119'],
  '2026-11-23': ['Azul', 'Amarela', 'Verde', 'Vermelha'].map(
    (line) => `Linha_${line}_20261123T1203`,
  ),
};

export type RecordingDate = keyof typeof FILE_NAMES_BY_DATE;

export function readOperatorFile(fileName: string) {
  return JSON.parse(readFileSync(getReferencePath(`operator/${fileName}.json`), 'utf8'));
}

/** The whole network's waiting times on `date`, and the time of the newest row. */
export function readRecording(date: RecordingDate): { recording: Recording; recordedAtMs: number } {
  const rows = FILE_NAMES_BY_DATE[date].flatMap(
    (fileName) => recordingSchema.parse(readOperatorFile(`tempoEspera_${fileName}`)).resposta,
  );
  return {
    recording: { resposta: rows, codigo: '200' },
    recordedAtMs: Math.max(...rows.map(({ hora }) => parseOperatorTime(hora))),
  };
}
