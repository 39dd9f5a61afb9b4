import { formatTestTime, NOW_MS } from '../../support/builders';
import { buildOperatorReply, buildOperatorRow } from '../../support/operatorBuilders';
import { createTestTracker } from '../../support/testTracker';

const buildReplyAt = (observedMs: number) => buildOperatorReply([buildOperatorRow({ observedMs })]);

describe('row times', () => {
  it.each([
    ['20270701080000', '2027-07-01T07:00:00.000Z'],
    ['20271031011000', '2027-10-31T00:10:00.000Z'],
    ['20271031011000', '2027-10-31T01:10:00.000Z'],
    ['20271031015958', '2027-10-31T00:59:58.000Z'],
    ['20270328005958', '2027-03-28T00:59:58.000Z'],
  ])('reads hora %s as %s when it is received 5 s later', (hora, expectedFetchedAt) => {
    const reply = buildOperatorReply([{ ...buildOperatorRow(), hora }]);

    const { arrivals } = createTestTracker().pollReply(reply, Date.parse(expectedFetchedAt) + 5000);

    expect(arrivals[0].fetchedAt).toBe(expectedFetchedAt);
  });

  it('keeps a row that is 90 s old', () => {
    expect(createTestTracker().pollRows([{ observedMs: NOW_MS - 90_000 }]).arrivals).toHaveLength(
      1,
    );
  });

  it.each([-91, 91])('discards a row whose hora is %i s from now', (offsetSeconds) => {
    const staleRow = { stationId: 'AR', observedMs: NOW_MS + offsetSeconds * 1000 };

    const { arrivals } = createTestTracker().pollRows([staleRow, { stationId: 'AM' }]);

    expect(arrivals).toMatchObject([{ stationId: 'AM' }]);
  });

  it('fails the poll when every row is 2 h old', () => {
    expect(() =>
      createTestTracker().pollReply(buildReplyAt(NOW_MS - 7_200_000), NOW_MS, NOW_MS),
    ).toThrow('every hora is stale');
  });
});

describe('operator clock skew', () => {
  it.each([-3600, -20, 240])(
    "moves fetchedAt to the relay's clock at a skew of %i s",
    (skewSeconds) => {
      const operatorTimeMs = NOW_MS + skewSeconds * 1000;

      const { arrivals } = createTestTracker().pollReply(
        buildReplyAt(operatorTimeMs),
        NOW_MS,
        operatorTimeMs,
      );

      expect(arrivals[0].fetchedAt).toBe(formatTestTime());
    },
  );

  it('treats a difference of 2 s as latency', () => {
    const { arrivals } = createTestTracker().pollReply(buildReplyAt(NOW_MS), NOW_MS + 2000, NOW_MS);

    expect(arrivals[0].fetchedAt).toBe(formatTestTime());
  });

  it("follows a correction of the operator's clock", () => {
    const tracker = createTestTracker();
    tracker.pollReply(buildReplyAt(NOW_MS + 240_000), NOW_MS - 5000, NOW_MS + 240_000);

    const { arrivals } = tracker.pollReply(buildReplyAt(NOW_MS), NOW_MS, NOW_MS);

    expect(arrivals[0].fetchedAt).toBe(formatTestTime());
  });

  it('lets a reply that is replayed with its original Date become stale', () => {
    const tracker = createTestTracker();
    const reply = buildReplyAt(NOW_MS);
    tracker.pollReply(reply, NOW_MS, NOW_MS);

    expect(() => tracker.pollReply(reply, NOW_MS + 95_000, NOW_MS)).toThrow('every hora is stale');
  });
});
