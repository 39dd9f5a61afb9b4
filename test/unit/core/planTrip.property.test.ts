import { loadNetwork, planTrip, summarizeRoute, type TripQuery } from '@bora/core';
import fc from 'fast-check';
import { buildArrival, NOW_MS } from '../../support/builders';
import { createExhaustiveSearch } from '../../support/exhaustiveSearch';
import { buildLineStates, buildWalks } from '../../support/tripBuilders';

const network = loadNetwork();
const segmentArbitrary = fc.constantFrom(
  ...network.directions.flatMap(({ id, stationIds }) =>
    stationIds.slice(1).map((toStationId, index) => ({
      directionId: id,
      fromStationId: stationIds[index],
      toStationId,
    })),
  ),
);

const arrivalArbitrary = fc
  .tuple(segmentArbitrary, fc.nat(1500), fc.boolean())
  .map(([{ directionId, fromStationId, toStationId }, etaSeconds, isShortTurn]) =>
    buildArrival({
      directionId,
      stationId: fromStationId,
      trainId: `${fromStationId}${etaSeconds}`,
      etaSeconds,
      ...(isShortTurn && { destinationId: toStationId }),
    }),
  );

const rideTimeArbitrary = fc
  .tuple(segmentArbitrary, fc.integer({ min: 50, max: 240 }))
  .map(([segment, seconds]) => ({ ...segment, seconds, sampleCount: 5 }));

const walksArbitrary = fc
  .dictionary(fc.constantFrom(...network.stations.map(({ id }) => id)), fc.nat(1200), {
    minKeys: 1,
    maxKeys: 4,
  })
  .map(buildWalks);

const queryArbitrary = fc
  .record({
    network: fc.constant(network),
    lines: fc
      .constantFrom('A', 'B', 'C', 'D', 'none')
      .map((id) => buildLineStates({ [id]: 'closed' })),
    arrivals: fc.array(arrivalArbitrary, { maxLength: 40, size: 'max' }),
    rideTimes: fc.array(rideTimeArbitrary, { maxLength: 40, size: 'max' }),
    accessWalks: walksArbitrary,
    egressWalks: walksArbitrary,
    departAtMs: fc.integer({ min: NOW_MS, max: NOW_MS + 60_000 }),
  })
  // With a station in range of both ends, the fastest trip may need no ride at all.
  .filter(({ accessWalks, egressWalks }) =>
    accessWalks.every((walk) => egressWalks.every((other) => other.stationId !== walk.stationId)),
  );

function assertForAllQueries(assertQuery: (query: TripQuery) => void): void {
  fc.assert(fc.property(queryArbitrary, assertQuery), { seed: 6, numRuns: 100 });
}

describe('planTrip on random queries', () => {
  it('ends as early as the exhaustive search', () => {
    assertForAllQueries((query) => {
      expect(planTrip(query)[0]?.endMs ?? Infinity).toBe(createExhaustiveSearch(query)(query));
    });
  });

  it('has legs that add up to totalSeconds and to the elapsed time', () => {
    assertForAllQueries((query) => {
      for (const { legs, totalSeconds, endMs } of planTrip(query)) {
        expect(legs.reduce((sum, leg) => sum + leg.seconds, 0)).toBe(totalSeconds);
        expect(Math.abs(endMs - query.departAtMs - totalSeconds * 1000)).toBeLessThan(1000);
      }
    });
  });

  it('starts each leg where the previous one ends', () => {
    assertForAllQueries((query) => {
      for (const { legs } of planTrip(query)) {
        expect(legs.slice(1).map((leg) => leg.fromId)).toEqual(
          legs.slice(0, -1).map((leg) => leg.toId),
        );
      }
    });
  });

  it('returns at most three routes, fastest first', () => {
    assertForAllQueries((query) => {
      const totals = planTrip(query).map((route) => route.totalSeconds);
      expect(totals).toEqual(totals.toSorted((left, right) => left - right).slice(0, 3));
    });
  });

  it('never repeats a sequence of lines', () => {
    assertForAllQueries((query) => {
      const sequences = planTrip(query).map((route) =>
        summarizeRoute(route)
          .rides.map(({ lineId }) => lineId)
          .join(),
      );
      expect(new Set(sequences).size).toBe(sequences.length);
    });
  });

  it('misses arriveByMs after missing the first train of the best route by 1 s', () => {
    assertForAllQueries((query) => {
      const arriveByMs = NOW_MS + 3_600_000;
      const [route] = planTrip({ ...query, arriveByMs });
      const waitSeconds = route?.legs.find(({ type }) => type === 'wait')!.seconds;
      const departAtMs = route ? route.startMs + (waitSeconds + 1) * 1000 : query.departAtMs;
      expect(route?.endMs ?? arriveByMs).toBeLessThanOrEqual(arriveByMs);
      expect(createExhaustiveSearch(query)({ ...query, departAtMs })).toBeGreaterThan(arriveByMs);
    });
  });
});
