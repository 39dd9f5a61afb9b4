import { replayRecording, type Recording } from '../../../dev/simulator';
import { NOW_MS } from '../../support/builders';

type RecordedRow = Recording['resposta'][number];

function replayRows(rows: Partial<RecordedRow>[], elapsedSeconds: number): RecordedRow[] {
  const resposta = rows.map((overrides) => ({
    hora: '20260301120000',
    comboio: '1C',
    tempoChegada1: 100,
    comboio2: '2C',
    tempoChegada2: 400,
    comboio3: '3C',
    tempoChegada3: 700,
    ...overrides,
  }));
  return replayRecording({ resposta, codigo: '200' }, NOW_MS, NOW_MS + elapsedSeconds * 1000)
    .resposta;
}

describe('replayRecording', () => {
  it('moves the newest row to now and keeps the age of the others', () => {
    const rows = replayRows([{ hora: '20260301120000' }, { hora: '20260301115950' }], 0);
    expect(rows.map((row) => row.hora)).toEqual(['20270111080200', '20270111080150']);
  });

  it('counts ETAs down from a fresh hora', () => {
    expect(replayRows([{}], 30)[0]).toMatchObject({ hora: '20270111080230', tempoChegada1: 70 });
  });

  it('drops a train that has passed', () => {
    expect(replayRows([{}], 150)[0]).toMatchObject({ comboio: '2C', tempoChegada3: '--' });
  });

  it('keeps ETAs that were recorded as strings as strings', () => {
    expect(replayRows([{ tempoChegada1: '100' }], 30)[0].tempoChegada1).toBe('70');
  });

  it('keeps the train ids of a stale row', () => {
    expect(replayRows([{ tempoChegada1: '--' }], 30)[0].comboio).toBe('1C');
  });
});
