import { buildArrival, NOW_MS } from '../../support/builders';
import { buildOperatorReply, buildOperatorRow } from '../../support/operatorBuilders';
import { createTestTracker } from '../../support/testTracker';

const validRow = buildOperatorRow();

function pollWireRows(...rows: unknown[]) {
  return createTestTracker().pollReply(buildOperatorReply(rows));
}

describe('waiting-time rows', () => {
  it('maps a row to an arrival', () => {
    expect(pollWireRows(validRow).arrivals).toEqual([buildArrival()]);
  });

  it.each([
    { tempoChegada1: '125' },
    { destino: 54 },
    { hora: Number(validRow.hora) },
    { sairServico: '0' },
    { sairServico: undefined },
    { comboio2: null, tempoChegada2: null },
    { comboio3: undefined, tempoChegada3: undefined },
    { comboio2: '22C', tempoChegada2: '--' },
    { newField: {} },
  ])('accepts the variant %p', (fields) => {
    expect(pollWireRows({ ...validRow, ...fields }).arrivals).toEqual([buildArrival()]);
  });

  it.each([
    [{ tempoChegada1: 'soon' }, 'tempoChegada1'],
    [{ tempoChegada1: -5 }, 'tempoChegada1'],
    [{ tempoChegada1: 1e15 }, 'tempoChegada1'],
    [{ tempoChegada1: undefined }, 'tempoChegada1'],
    [{ comboio: 21 }, 'comboio'],
    [{ hora: '20271341080200' }, 'hora'],
    [{ stop_id: 'ES' }, '"ES"'],
    [{ destino: '99' }, '99'],
    [{ comboio: '1E' }, 'no direction'],
    [{ comboio2: '1B', tempoChegada2: 300 }, 'no direction'],
  ])('skips a row with %p and serves the rest', (fields, expectedReason) => {
    const invalidRow = { ...buildOperatorRow({ stationId: 'AR' }), ...fields };

    expect(pollWireRows(invalidRow, validRow)).toMatchObject({
      arrivals: [buildArrival()],
      skipReasons: [expect.stringContaining(expectedReason)],
    });
  });

  it('fails the poll when no row is valid', () => {
    expect(() => pollWireRows(null, 'row')).toThrow('No row is usable: invalid row');
  });

  it("takes an interchange row's line from the train id", () => {
    const row = buildOperatorRow({ directionId: 'D-AP', trains: { '3D': 60 } });

    expect(pollWireRows(row).arrivals).toMatchObject([{ stationId: 'AM', directionId: 'D-AP' }]);
  });

  it('uses a mid-line destino for the direction only', () => {
    const row = { ...buildOperatorRow({ stationId: 'SA', trains: { '6B': 60 } }), destino: '45' };

    expect(pollWireRows(row).arrivals).toMatchObject([
      { directionId: 'B-OD', destinationId: 'OD' },
    ]);
  });

  it('lists no arrival for an arrival platform', () => {
    const row = buildOperatorRow({ stationId: 'TE', directionId: 'C-TE' });

    expect(pollWireRows(row).arrivals).toEqual([]);
  });

  it('omits a first train that is leaving service', () => {
    const row = { ...buildOperatorRow({ trains: { '21C': 60, '22C': 400 } }), sairServico: 1 };

    expect(pollWireRows(row).arrivals).toMatchObject([{ trainId: '22C' }]);
  });

  it('labels a short turn at every station that lists the train', () => {
    const { arrivals } = createTestTracker().pollRows([
      { directionId: 'B-OD', stationId: 'EC', trains: { '1B': 60 } },
      { directionId: 'B-OD', stationId: 'CU', trains: { '1B': 190 } },
      { directionId: 'B-OD', stationId: 'CG', trains: { '2B': 700 } },
    ]);

    expect(arrivals.map(({ destinationId }) => destinationId)).toEqual(['CG', 'CG', 'OD']);
  });

  describe('two rows for one direction', () => {
    const olderRow = buildOperatorRow({
      trains: { '26C': 21, '27C': 369, '29C': 719 },
      observedMs: NOW_MS - 5000,
    });
    const newerRow = buildOperatorRow({ trains: { '27C': 380, '29C': 730, '21C': 1069 } });

    it.each([
      ['older first', [olderRow, newerRow]],
      ['newer first', [newerRow, olderRow]],
    ])('keeps the newest observation of the first three trains, %s', (_order, rows) => {
      expect(pollWireRows(...rows).arrivals).toMatchObject([
        { trainId: '26C', etaSeconds: 21 },
        { trainId: '27C', etaSeconds: 380 },
        { trainId: '29C', etaSeconds: 730 },
      ]);
    });

    it("keeps a train's next round trip as a second arrival", () => {
      const row = { ...validRow, comboio2: '21C', tempoChegada2: 3200 };

      expect(pollWireRows(row, row).arrivals).toMatchObject([
        { etaSeconds: 125 },
        { etaSeconds: 3200 },
      ]);
    });
  });
});
