import {
  DAY_MS,
  estimateNextDepartureMs,
  formatClockTime,
  getDayType,
  getHeadwaySeconds,
  getLocalEpochDay,
  getNetworkServiceWindow,
  getServiceWindow,
  loadNetwork,
  type DaySchedule,
  type Network,
} from '@bora/core';

/** Trains from 06:30 at `morningHeadwaySeconds`, then every 10 min from 10:00 to 24:50. */
function buildDaySchedule(morningHeadwaySeconds: number): DaySchedule {
  return {
    'C-CS': {
      AM: {
        firstTrainSeconds: 23_400,
        lastTrainSeconds: 89_400,
        headwayBands: [
          [23_400, morningHeadwaySeconds],
          [36_000, 600],
        ],
      },
    },
  };
}

const network: Network = {
  ...loadNetwork(),
  schedules: {
    weekday: buildDaySchedule(240),
    saturday: buildDaySchedule(420),
    sunday: buildDaySchedule(480),
  },
};

describe('estimateNextDepartureMs', () => {
  it.each([
    ['the first train before opening', '2027-01-11T05:00Z', '2027-01-11T06:30Z'],
    ['the next train of a band', '2027-01-11T06:31Z', '2027-01-11T06:34Z'],
    ['a train at exactly earliestMs', '2027-01-11T06:34Z', '2027-01-11T06:34Z'],
    ['the first train of the next band', '2027-01-11T09:59Z', '2027-01-11T10:00Z'],
    ["Friday's 24:50 train on Saturday", '2027-01-16T00:40:01Z', '2027-01-16T00:50Z'],
    ['the next first train after closing', '2027-01-16T00:51Z', '2027-01-16T06:30Z'],
    ['05:30Z when summer time starts', '2027-03-28T03:00Z', '2027-03-28T05:30Z'],
    ['06:30Z when summer time ends', '2027-10-31T00:10Z', '2027-10-31T06:30Z'],
    ['a train long after the calendar ends', '2040-07-02T04:00Z', '2040-07-02T05:30Z'],
  ])('returns %s', (_, earliestTime, expectedTime) => {
    const departureMs = estimateNextDepartureMs(network, 'AM', 'C-CS', Date.parse(earliestTime));
    expect(new Date(departureMs)).toEqual(new Date(expectedTime));
  });

  it('rejects a direction that cannot be boarded', () => {
    expect(() => estimateNextDepartureMs(network, 'CS', 'C-CS', 0)).toThrow('not boardable');
  });

  it('rejects a time that is not a number', () => {
    expect(() => estimateNextDepartureMs(network, 'AM', 'C-CS', NaN)).toThrow('must be finite');
  });
});

describe('getHeadwaySeconds', () => {
  it.each([
    ['on a weekday', '2027-01-11T08:00Z', 240],
    ['on a Saturday', '2027-01-16T08:00Z', 420],
    ['on a holiday', '2027-12-08T08:00Z', 480],
    ['at night', '2027-01-11T03:00Z', null],
  ])('%s at %s is %s', (_, time, expectedSeconds) => {
    expect(getHeadwaySeconds(network, 'AM', 'C-CS', Date.parse(time))).toBe(expectedSeconds);
  });
});

describe('service windows', () => {
  it("stays on the previous day's service after midnight", () => {
    expect(getServiceWindow(network, 'AM', 'C-CS', Date.parse('2027-01-12T00:30Z'))).toEqual({
      firstTrainMs: Date.parse('2027-01-11T06:30Z'),
      lastTrainMs: Date.parse('2027-01-12T00:50Z'),
    });
  });

  it('opens the bundled network at 06:30', () => {
    const { firstTrainMs } = getNetworkServiceWindow(
      loadNetwork(),
      Date.parse('2027-01-12T03:00Z'),
    );
    expect(firstTrainMs).toBe(Date.parse('2027-01-12T06:30Z'));
  });
});

describe('getDayType', () => {
  it.each([
    ['Carnival', '2027-02-09'],
    ['Good Friday', '2027-03-26'],
    ['Good Friday before the latest Easter', '2038-04-23'],
    ['Good Friday in a year with a lunar correction', '2049-04-16'],
    ['Corpus Christi', '2030-06-20'],
    ['Christmas on a Saturday', '2027-12-25'],
  ])("runs Sunday's schedule on %s", (_, date) => {
    expect(getDayType(Date.parse(date) / DAY_MS, network.holidays)).toBe('sunday');
  });
});

describe('Lisbon time', () => {
  it.each([
    ['2027-07-01T07:00Z', '08:00'],
    ['2027-03-28T00:59Z', '00:59'],
    ['2027-03-28T01:00Z', '02:00'],
  ])('formats %s as %s', (time, expectedText) => {
    expect(formatClockTime(Date.parse(time))).toBe(expectedText);
  });

  it('starts a summer date an hour before UTC midnight', () => {
    expect(getLocalEpochDay(Date.parse('2027-06-30T23:00Z'))).toBe(
      Date.parse('2027-07-01') / DAY_MS,
    );
  });
});
