import { formatClockTime, getTripOutcome, type TripQuery } from '@bora/core';
import { buildArrival, NOW_MS } from '../../support/builders';
import { buildLineStates, buildTripQuery, buildWalks } from '../../support/tripBuilders';

const NIGHT_MS = Date.parse('2027-01-12T03:00Z');

function getMetroOutcome(fromId: string, toId: string, overrides: Partial<TripQuery>) {
  return getTripOutcome(buildTripQuery(fromId, toId, overrides), null);
}

describe('walking against the metro', () => {
  // The metro takes 120 s walking + 180 s waiting + 84 s riding.
  const query = buildTripQuery('AM', 'AR', {
    accessWalks: buildWalks({ AM: 120 }),
    arrivals: [buildArrival({ etaSeconds: 300 })],
  });

  it.each([
    [380, true],
    [390, false],
  ])('for a %i s walk sets isWalkingFaster to %s', (walkSeconds, expectedFlag) => {
    expect(getTripOutcome(query, walkSeconds).isWalkingFaster).toBe(expectedFlag);
  });

  it('drops a route with more walking than the direct walk', () => {
    expect(getTripOutcome(query, 100)).toEqual({
      routes: [],
      obstacle: null,
      isWalkingFaster: true,
    });
  });
});

describe('obstacles', () => {
  const lines = buildLineStates({ C: 'closed' });

  it.each([
    ['leaves no route', 'RO'],
    ['forces a detour', 'BC'],
  ])('names a closed line that %s', (_, toId) => {
    const { obstacle } = getMetroOutcome('AM', toId, { lines });
    expect(obstacle).toEqual({ kind: 'linesUnavailable', lineIds: ['C'] });
  });

  it('ignores a closed line that the trip does not need', () => {
    expect(getMetroOutcome('OD', 'RA', { lines }).obstacle).toBeNull();
  });

  it('says that the metro is closed at night', () => {
    expect(getMetroOutcome('AP', 'RO', { departAtMs: NIGHT_MS }).obstacle?.kind).toBe(
      'metroClosed',
    );
  });

  it('offers the first train of the morning at night', () => {
    const { routes } = getMetroOutcome('AP', 'RO', { departAtMs: NIGHT_MS });
    expect(formatClockTime(routes[0].startMs)).toBe('06:33');
  });

  it('names the connection that the last train misses', () => {
    const { obstacle } = getMetroOutcome('AP', 'RO', {
      departAtMs: Date.parse('2027-01-12T01:08Z'),
    });
    expect(obstacle).toEqual({ kind: 'missedConnection', stationId: 'AM', lineId: 'C' });
  });

  it('offers the soonest route when none meets arriveByMs', () => {
    expect(getMetroOutcome('OD', 'RA', { arriveByMs: NOW_MS + 60_000 })).toMatchObject({
      obstacle: { kind: 'arrivesLate' },
      routes: [{ startMs: NOW_MS }],
    });
  });

  it('says that the metro is closed when arriveByMs is before opening', () => {
    const { obstacle } = getMetroOutcome('RO', 'AP', {
      arriveByMs: Date.parse('2027-01-12T06:00Z'),
    });
    expect(obstacle?.kind).toBe('metroClosed');
  });
});
