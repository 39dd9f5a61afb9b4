import { formatCountdown, getArrivalDisplayState } from '@bora/core';
import { buildArrival, NOW_MS } from '../../support/builders';

describe('getArrivalDisplayState', () => {
  it('subtracts the time since fetchedAt from etaSeconds', () => {
    const state = getArrivalDisplayState(buildArrival({ etaSeconds: 125 }), NOW_MS + 5000);
    expect(state).toEqual({ kind: 'countdown', seconds: 120 });
  });

  it.each([
    [30, 'countdown'],
    [29, 'arriving'],
    [0, 'arriving'],
    [-1, 'departed'],
  ])('maps %i s remaining to %s', (etaSeconds, expectedKind) => {
    expect(getArrivalDisplayState(buildArrival({ etaSeconds }), NOW_MS).kind).toBe(expectedKind);
  });

  it('does not count down a held train', () => {
    const arrival = buildArrival({ etaSeconds: 90, isHeld: true });
    expect(getArrivalDisplayState(arrival, NOW_MS + 14_000)).toEqual({ kind: 'held', seconds: 90 });
  });

  it('marks a prediction older than 90 s as stale', () => {
    const state = getArrivalDisplayState(buildArrival({ etaSeconds: 300 }), NOW_MS + 91_000);
    expect(state.kind).toBe('stale');
  });
});

describe('formatCountdown', () => {
  it.each([
    [48, '0:48'],
    [120, '2:00'],
    [754, '12:34'],
  ])('formats %i s as %s', (seconds, expected) => {
    expect(formatCountdown(seconds)).toBe(expected);
  });
});
