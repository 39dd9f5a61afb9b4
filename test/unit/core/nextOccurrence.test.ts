import { getNextOccurrenceMs } from '@bora/core';

const HALF_PAST_SEVEN_MS = Date.parse('2027-01-01T07:30:00Z');

describe('getNextOccurrenceMs for 07:30 in Lisbon', () => {
  it.each([
    ['today when it is still ahead', '2027-01-11T06:00:00Z', '2027-01-11T07:30:00Z'],
    ['today within that minute', '2027-01-11T07:30:40Z', '2027-01-11T07:30:00Z'],
    ['tomorrow once it has passed', '2027-01-11T23:00:00Z', '2027-01-12T07:30:00Z'],
    ['in summer time after the clocks change', '2027-03-27T23:00:00Z', '2027-03-28T06:30:00Z'],
  ])('is %s', (_case, now, expectedTime) => {
    expect(getNextOccurrenceMs(HALF_PAST_SEVEN_MS, Date.parse(now))).toBe(Date.parse(expectedTime));
  });
});
