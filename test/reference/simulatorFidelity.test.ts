import { readFileSync } from 'node:fs';
import { loadNetwork } from '@bora/core';
import {
  createSimulator,
  recordingSchema,
  replayRecording,
  type WaitingTimeRow,
} from '../../dev/simulator';
import { NOW_MS } from '../support/builders';
import { describeReference, getReferencePath } from '../support/referenceData';

const RECORDING_NAMES = ['20250910T1511', '20260914T0040', '20260928T2119'].map(
  (time) => `tempoEspera_todos_${time}`,
);

const simulator = createSimulator({ network: loadNetwork(), seed: 1, startMs: NOW_MS });
const simulatedRows = simulator.getWaitingTimesReply().resposta as WaitingTimeRow[];

function readReply(name: string) {
  return JSON.parse(readFileSync(getReferencePath(`operator/${name}.json`), 'utf8'));
}

/** Each row's station, destination, line, field order and field types. */
function describeRows(rows: WaitingTimeRow[]): string[] {
  return rows
    .map((row) => {
      const fields = Object.entries(row).map(([key, value]) => `${key}:${typeof value}`);
      return [row.stop_id, row.destino, row.comboio.at(-1), ...fields].join(' ');
    })
    .sort();
}

describeReference('the simulator beside real recordings', () => {
  it('sends the same rows with the same field types', () => {
    const recordedRows = readReply('tempoEspera_todos_20260914T0040').resposta;
    expect(describeRows(simulatedRows)).toEqual(describeRows(recordedRows));
  });

  it('sends the same status for normal service', () => {
    expect(simulator.getLineStatusReply()).toEqual(readReply('estadoLinha_todos_normal'));
  });

  it.each(RECORDING_NAMES)('starts the replay of %s with only hora changed', (name) => {
    const recording = recordingSchema.parse(readReply(name));
    const expectedRows = recording.resposta.map((row) => ({ ...row, hora: expect.any(String) }));
    expect(replayRecording(recording, NOW_MS, NOW_MS).resposta).toEqual(expectedRows);
  });
});
