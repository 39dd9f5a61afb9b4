import { formatTestTime, NOW_MS } from '../../support/builders';
import { buildOperatorReply, buildOperatorRow } from '../../support/operatorBuilders';
import { createTestTracker } from '../../support/testTracker';

const emptyReply = buildOperatorReply([]);
const notFoundReply = buildOperatorReply('Sem dados', '404');
const closedReply = buildOperatorReply('Circulação encerrada', '500');

describe('a reply with no train', () => {
  describe.each(['01:05', '04:00', '06:31'])('at %s', (clockTime) => {
    const nightTime = `2027-01-12T${clockTime}:00.000Z`;

    it.each([emptyReply, notFoundReply, closedReply])('%j is a successful poll', (reply) => {
      const tracker = createTestTracker();
      tracker.pollRows([{}]);

      expect(tracker.pollReply(reply, Date.parse(nightTime))).toMatchObject({
        updatedAt: nightTime,
        arrivals: [],
        positions: [],
      });
    });
  });

  describe('during service hours', () => {
    it.each([
      ['an empty list', emptyReply],
      ['codigo 404', notFoundReply],
      ['a list of empty rows', buildOperatorReply([buildOperatorRow({ trains: {} })])],
    ])('%s is a failure', (_name, reply) => {
      expect(() => createTestTracker().pollReply(reply)).toThrow('no train during service hours');
    });

    it('is a successful poll when it says that the service is closed', () => {
      expect(createTestTracker().pollReply(closedReply).updatedAt).toBe(formatTestTime());
    });

    it('is a successful poll when the status says that every line is closed', () => {
      const tracker = createTestTracker();
      tracker.pollStatus(closedReply);

      expect(tracker.pollReply(emptyReply).updatedAt).toBe(formatTestTime());
    });

    it('is a failure when that status is stale', () => {
      const tracker = createTestTracker();
      tracker.pollStatus(closedReply, NOW_MS - 61_000);

      expect(() => tracker.pollReply(emptyReply)).toThrow('no train during service hours');
    });
  });

  it('is a failure at night when it reports another error', () => {
    const reply = buildOperatorReply('Erro interno', '500');

    expect(() => createTestTracker().pollReply(reply, Date.parse('2027-01-12T04:00Z'))).toThrow(
      'codigo 500',
    );
  });
});
