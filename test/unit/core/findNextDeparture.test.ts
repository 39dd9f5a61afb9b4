import {
  findNextDeparture,
  formatClockTime,
  loadNetwork,
  type NextDepartureQuery,
} from '@bora/core';
import { buildArrival, NOW_MS } from '../../support/builders';
import { buildLineStates } from '../../support/tripBuilders';

function findDeparture(overrides: Partial<NextDepartureQuery> = {}) {
  return findNextDeparture({
    network: loadNetwork(),
    lines: [],
    arrivals: [],
    stationId: 'AM',
    directionId: 'C-CS',
    earliestMs: NOW_MS,
    ...overrides,
  });
}

describe('findNextDeparture', () => {
  it('prefers a listed train to an earlier scheduled one', () => {
    expect(findDeparture({ arrivals: [buildArrival({ etaSeconds: 900 })] })).toEqual({
      trainId: '21C',
      arrivalMs: NOW_MS + 900_000,
      destinationId: 'CS',
      source: 'listed',
    });
  });

  it('does not offer an early live train again at its scheduled time', () => {
    const scheduledMs = findDeparture({ earliestMs: NOW_MS + 60_000 })!.arrivalMs;
    const arrivals = [buildArrival({ etaSeconds: (scheduledMs - NOW_MS) / 1000 - 30 })];
    expect(findDeparture({ arrivals, earliestMs: scheduledMs })!.arrivalMs).toBeGreaterThan(
      scheduledMs,
    );
  });

  it('returns the next first train at night', () => {
    const departure = findDeparture({ earliestMs: Date.parse('2027-01-12T03:00Z') });
    expect(formatClockTime(departure!.arrivalMs)).toMatch(/^06:[34]/);
  });

  it.each([
    ['at the terminus', { stationId: 'CS' }],
    ['for an unknown direction', { directionId: 'E-ZZ' }],
    ['on a closed line', { lines: buildLineStates({ C: 'closed' }) }],
  ])('finds no train %s', (_, overrides) => {
    expect(findDeparture(overrides)).toBeNull();
  });
});
