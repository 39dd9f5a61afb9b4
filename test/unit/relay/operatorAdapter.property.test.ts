import { loadNetwork, statusSnapshotSchema } from '@bora/core';
import fc from 'fast-check';
import { createFeedTracker, type FeedTracker } from '../../../relay/src/feed/feedTracker';
import { OperatorError } from '../../../relay/src/operator/operatorError';
import { NOW_MS } from '../../support/builders';
import { SNAPSHOT_INVARIANTS } from '../../support/feedContract';
import {
  buildLineStatusReply,
  buildOperatorReply,
  buildOperatorRow,
} from '../../support/operatorBuilders';
import { createTestTracker } from '../../support/testTracker';

const PARAMETERS = { seed: 1, numRuns: 100 };
const network = loadNetwork();

/** Well-formed and fresh, but with no physical consistency between rows. */
const rowArbitrary = fc
  .constantFrom(...network.directions)
  .chain(({ id, lineId, stationIds }) =>
    fc.record({
      directionId: fc.constant(id),
      stationId: fc.constantFrom(...stationIds),
      observedMs: fc.integer({ min: NOW_MS - 60_000, max: NOW_MS }),
      trains: fc.dictionary(
        fc.nat(3).map((trainNumber) => `${trainNumber}${lineId}`),
        fc.nat(2400),
        { minKeys: 1, maxKeys: 3 },
      ),
    }),
  )
  .map((options) => buildOperatorRow(options));

function createFieldsArbitrary(validValue: object) {
  return fc.dictionary(fc.constantFrom(...Object.keys(validValue)), fc.jsonValue({ maxDepth: 1 }), {
    maxKeys: 2,
  });
}

const corruptRowArbitrary = fc
  .tuple(rowArbitrary, createFieldsArbitrary(buildOperatorRow()))
  .map(([row, fields]) => ({ ...row, ...fields }));

const waitingTimesArbitrary = fc.oneof(
  fc.jsonValue(),
  fc.record({ resposta: fc.jsonValue(), codigo: fc.constantFrom('200', '404', 500, null) }),
  {
    weight: 6,
    arbitrary: fc
      .array(fc.oneof(rowArbitrary, corruptRowArbitrary), { size: 'medium' })
      .map((rows) => buildOperatorReply(rows)),
  },
);

/** Returns false for a poll that failed, after checking that it failed cleanly. */
function tryPoll(tracker: FeedTracker, applyReply: () => void): boolean {
  const previousSnapshot = tracker.getSnapshot();
  try {
    applyReply();
    return true;
  } catch (error) {
    expect(error).toBeInstanceOf(OperatorError);
    expect(tracker.getSnapshot()).toBe(previousSnapshot);
    return false;
  }
}

describe('the operator adapter on generated replies', () => {
  it('gives a valid snapshot or a clean failure for any series of waiting times', () => {
    const property = fc.property(fc.array(waitingTimesArbitrary, { maxLength: 4 }), (bodies) => {
      const tracker = createFeedTracker(network);
      bodies.forEach((body, pollIndex) => {
        const nowMs = NOW_MS + pollIndex * 5000;
        const applyReply = () => tracker.applyWaitingTimes({ body, operatorTimeMs: null }, nowMs);
        if (!tryPoll(tracker, applyReply)) return;
        for (const checkInvariant of Object.values(SNAPSHOT_INVARIANTS)) {
          checkInvariant(tracker.getSnapshot());
        }
      });
    });

    fc.assert(property, PARAMETERS);
  });

  it('gives a valid snapshot or a clean failure for any status', () => {
    const fieldsArbitrary = createFieldsArbitrary(buildLineStatusReply().resposta as object);
    const property = fc.property(
      fc.oneof(fc.jsonValue(), fieldsArbitrary.map(buildLineStatusReply)),
      (body) => {
        const tracker = createFeedTracker(network);
        tryPoll(tracker, () => tracker.applyLineStatus({ body, operatorTimeMs: null }, NOW_MS));
        expect(statusSnapshotSchema.safeParse(tracker.getSnapshot().status).error).toBeUndefined();
      },
    );

    fc.assert(property, PARAMETERS);
  });

  it('serves the same arrivals when rows are repeated and invalid ones are added', () => {
    const pollArrivals = (rows: unknown[]) =>
      createTestTracker().pollReply(buildOperatorReply(rows)).arrivals;
    const property = fc.property(
      fc.array(rowArbitrary, { minLength: 1 }),
      fc.array(fc.jsonValue()),
      (rows, invalidRows) => {
        expect(pollArrivals([...invalidRows, ...rows, ...rows])).toEqual(pollArrivals(rows));
      },
    );

    fc.assert(property, PARAMETERS);
  });
});
