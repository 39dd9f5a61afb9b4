import { formatTestTime, NOW_MS } from '../../support/builders';
import { buildLineStatusReply, buildOperatorReply } from '../../support/operatorBuilders';
import { createTestTracker } from '../../support/testTracker';

function pollBlueLine(shortState: unknown, text: unknown) {
  return createTestTracker().pollStatus(
    buildLineStatusReply({ azul_curta: shortState, azul: text }),
  );
}

describe('line states', () => {
  it.each([
    ['normal', ' Ok', 'normal'],
    [' Normal', ' Ok', 'normal'],
    ['condicionada', 'Circulação com atrasos.', 'disrupted'],
    ['suspensa', 'Circulação suspensa.', 'disrupted'],
    ['encerrada', 'Greve.', 'closed'],
    ['interrompida', 'A circulação está interrompida.', 'closed'],
    ['interrompida', 'Interrompida entre as estações  Pontinha e Carnide.', 'disrupted'],
  ])('reads "%s" with "%s" as %s', (shortState, text, expectedState) => {
    expect(pollBlueLine(shortState, text).lines[0]).toMatchObject({
      id: 'A',
      state: expectedState,
    });
  });

  it.each(['200', '500'])('closes every line for the night reply with codigo %s', (codigo) => {
    const { lines } = createTestTracker().pollStatus(
      buildOperatorReply('Circulação encerrada', codigo),
    );

    expect(lines).toMatchObject(Array(4).fill({ state: 'closed', noticeIds: [] }));
  });

  it('skips a line whose state has another type and serves the rest', () => {
    expect(pollBlueLine(0, ' Ok')).toMatchObject({
      lines: [{ id: 'B' }, { id: 'C' }, { id: 'D' }],
      skipReasons: ['invalid azul_curta'],
    });
  });

  it('ignores a line that the network lacks', () => {
    const reply = buildLineStatusReply({ violeta: 'Em obras', violeta_curta: 'encerrada' });

    expect(createTestTracker().pollStatus(reply)).toMatchObject({
      lines: { length: 4 },
      notices: [],
    });
  });

  it.each([buildOperatorReply('Erro', '500'), buildOperatorReply({}), buildOperatorReply([])])(
    'fails the poll for %j',
    (reply) => {
      expect(() => createTestTracker().pollStatus(reply)).toThrow('Unexpected reply');
    },
  );
});

describe('notices', () => {
  it.each(['Circulação encerrada', ' Serviço encerrado.', 'Encerrada'])(
    'creates none for the night closure "%s"',
    (text) => {
      expect(pollBlueLine('encerrada', text).notices).toEqual([]);
    },
  );

  it("keeps the operator's text, trimmed", () => {
    expect(pollBlueLine('condicionada', ' circulação com atrasos. ').notices).toMatchObject([
      {
        lineIds: ['A'],
        title: 'Circulação condicionada',
        body: 'circulação com atrasos.',
        endsAt: null,
      },
    ]);
  });

  it.each([
    ['normal', ' Ok'],
    ['encerrada', 'Circulação encerrada.'],
  ])('creates none for "%s" with "%s"', (shortState, text) => {
    expect(pollBlueLine(shortState, text).notices).toEqual([]);
  });

  it('titles a strike as such', () => {
    expect(pollBlueLine('encerrada', 'Encerrado devido a greve.').notices[0].title).toBe('Greve');
  });

  it('gives the same text on two lines two ids', () => {
    const { notices } = createTestTracker().pollStatus(
      buildLineStatusReply({ azul: 'Atrasos', verde: 'Atrasos' }),
    );

    expect(notices[0].id).not.toBe(notices[1].id);
  });

  it.each([
    ['desde as 17:05.', '2027-07-01T16:20Z', '2027-07-01T16:05:00.000Z'],
    ['desde as 7h50', '2027-01-11T08:02Z', '2027-01-11T07:50:00.000Z'],
    ['desde as 23:55', '2027-01-12T00:20Z', '2027-01-11T23:55:00.000Z'],
    ['desde as 08:05', '2027-01-11T08:02Z', '2027-01-11T08:05:00.000Z'],
    ['desde as 27:99', '2027-01-11T08:02Z', '2027-01-11T08:02:00.000Z'],
  ])('starts "%s", first seen at %s, at %s', (text, nowTime, expectedStartsAt) => {
    const { notices } = createTestTracker().pollStatus(
      buildLineStatusReply({ azul: text }),
      Date.parse(nowTime),
    );

    expect(notices[0].startsAt).toBe(expectedStartsAt);
  });

  it('keeps the time at which a notice was first seen', () => {
    const tracker = createTestTracker();
    const reply = buildLineStatusReply({ azul: 'Atrasos' });
    tracker.pollStatus(reply);

    expect(tracker.pollStatus(reply, NOW_MS + 15_000).notices[0].startsAt).toBe(formatTestTime());
  });
});
