import { getStation } from '@bora/core';
import { compileNetwork } from '../../../scripts/build-network/compileNetwork';
import { NETWORK_OVERRIDES } from '../../../scripts/build-network/overrides';
import { readTimetable } from '../../../scripts/build-network/readTimetable';
import {
  buildGtfsTables,
  buildTrip,
  encodeGtfsTables,
  type TripFixture,
} from '../../support/gtfsBuilder';

const FIRST_TRAIN_SECONDS = 6.5 * 3600;

function compileTables(tables = buildGtfsTables(), overrides = NETWORK_OVERRIDES) {
  return compileNetwork(readTimetable(encodeGtfsTables(tables)), overrides);
}

function compileWeekdaySchedule(extraTrips: TripFixture[]) {
  return compileTables(buildGtfsTables(extraTrips)).schedules.weekday['A-E'];
}

function compileEditedTable(fileName: string, pattern: string | RegExp, replacement: string) {
  const tables = buildGtfsTables();
  return compileTables({ ...tables, [fileName]: tables[fileName].replace(pattern, replacement) });
}

describe('compileNetwork', () => {
  it('builds both directions with platforms merged into their parent station', () => {
    expect(compileTables().directions).toMatchObject([
      { id: 'A-E', stationIds: ['W', 'M', 'E'], segmentSeconds: [120, 120] },
      { id: 'A-W', stationIds: ['E', 'M', 'W'], segmentSeconds: [120, 120] },
    ]);
  });

  it('marks the direction that ends at a terminal', () => {
    expect(getStation(compileTables(), 'E').isTerminalFor).toEqual(['A-E']);
  });

  it('applies the station overrides', () => {
    const overrides = {
      ...NETWORK_OVERRIDES,
      stationNames: { M: 'Centro' },
      stationDepthsMeters: { M: 30 },
    };
    const network = compileTables(buildGtfsTables(), overrides);
    expect(getStation(network, 'M')).toMatchObject({ name: 'Centro', depthMeters: 30 });
  });

  it("takes a new line's colour from the feed", () => {
    const routes = 'route_id,route_long_name,route_color\nA,Violeta,b58cd9';
    const overrides = { ...NETWORK_OVERRIDES, lineColours: {} };
    const { lines } = compileTables({ ...buildGtfsTables(), 'routes.txt': routes }, overrides);
    expect(lines).toMatchObject([{ colour: '#B58CD9', textColour: '#000000' }]);
  });

  it.each([
    ['short', ',Azul', 'Azul'],
    ['long', 'Az,', 'Az'],
  ])('names a line that has no %s name', (_, names, expectedName) => {
    const { lines } = compileEditedTable('routes.txt', 'Az,Azul', names);
    expect(lines).toMatchObject([{ name: expectedName, shortName: 'Az' }]);
  });

  it('ignores a pathway node without a name or coordinates', () => {
    const tables = buildGtfsTables();
    const stops = `location_type,${tables['stops.txt'].replaceAll('\n', '\n,')}\n3,N,,,,M`;
    expect(compileTables({ ...tables, 'stops.txt': stops })).toEqual(compileTables());
  });

  it.each([
    ['a byte order mark', /^/, '\uFEFF'],
    ['CRLF line endings', /\n/g, '\r\n'],
    ['blank lines', /\n/g, '\n\n'],
    ['an unknown column', /$/gm, ',extra'],
    ['decomposed accents', /ç/g, 'c\u0327'],
  ])('reads a table with %s', (_, pattern, replacement) => {
    expect(compileEditedTable('stops.txt', pattern, replacement)).toEqual(compileTables());
  });
});

describe('the compiled schedule', () => {
  it('keeps a time past 24:00 on its service day', () => {
    const schedule = compileWeekdaySchedule([buildTrip({ startTime: '24:50' })]);
    expect(schedule.W.lastTrainSeconds).toBe(24 * 3600 + 50 * 60);
  });

  it('starts a new band where the headway changes', () => {
    const trips = ['06:40', '06:50', '06:54', '06:58'].map((startTime) => buildTrip({ startTime }));
    expect(compileWeekdaySchedule(trips).W.headwayBands).toEqual([
      [FIRST_TRAIN_SECONDS, 600],
      [FIRST_TRAIN_SECONDS + 1200, 240],
    ]);
  });

  it('counts a trip that starts mid-line', () => {
    const schedule = compileWeekdaySchedule([
      buildTrip({ stopIds: ['M1', 'E'], startTime: '06:00' }),
    ]);
    expect(schedule.M.firstTrainSeconds).toBe(6 * 3600);
  });

  it.each([
    ['a short turn', { stopIds: ['W', 'M1'] }],
    ['an earlier calendar period', { serviceId: 'summer' }],
    ['a two-day special service', { serviceId: 'festival' }],
    ['another day type', { serviceId: 'weekend' }],
  ])('takes no last train from %s', (_, trip) => {
    const schedule = compileWeekdaySchedule([buildTrip({ ...trip, startTime: '23:00' })]);
    expect(schedule.W.lastTrainSeconds).toBe(FIRST_TRAIN_SECONDS);
  });
});

describe('a broken feed', () => {
  it.each([
    [
      'stop_times.txt',
      'stop_sequence',
      'sequence',
      'stop_times.txt: required column stop_sequence',
    ],
    ['stop_times.txt', '6:32:00', '6:72:00', 'stop_times.txt row 3: arrival_time is invalid'],
    ['stop_times.txt', '6:32:00', '6:20:00', 'stop_times.txt row 3: arrival_time must be later'],
    ['stop_times.txt', 'M1,1', 'M1,0', 'stop_times.txt row 3: stop_sequence 0 is duplicated'],
    ['stop_times.txt', 'M1', 'X', 'stop_times.txt row 3: stop_id "X" is not defined'],
    ['stop_times.txt', /,W,2$/, '', /stop_times.txt: .* line 7/],
    ['stop_times.txt', /\nT1.*/g, '', 'trips.txt row 3: trip_id "T1" needs at least 2 rows'],
    ['stops.txt', /,/g, ';', 'missing from the comma-separated header "stop_id;stop_name'],
    ['stops.txt', 'Oeste', 'Oes\tte', 'stops.txt row 2: stop_name is invalid'],
    ['stops.txt', '38.7', '', 'stops.txt row 2: stop_lat is invalid'],
    ['stops.txt', '38.7,-9.2', '0,0', 'stops.txt row 2 or stops.txt row 3: stop_lat and stop_lon'],
    ['routes.txt', 'Az,Azul', ',', 'routes.txt row 2: route_long_name or route_short_name'],
    ['stops.txt', 'E,Este', 'W,Este', 'stops.txt row 5: stop_id "W" is duplicated'],
    ['trips.txt', 'daily', 'never', 'trips.txt row 2: service_id "never" is not defined'],
    ['calendar.txt', '20261231', '20261331', 'calendar.txt row 2: end_date is invalid'],
    ['calendar.txt', '1,20260921', '0,20260921', 'calendar.txt: no sunday service'],
    ['routes.txt', /\n.*/, '', 'routes.txt: file has no rows'],
  ])(
    'is refused when %s has "%s" replaced by "%s"',
    (fileName, pattern, replacement, expectedError) => {
      expect(() => compileEditedTable(fileName, pattern, replacement)).toThrow(expectedError);
    },
  );

  it('is refused when a table is missing', () => {
    const tables = buildGtfsTables();
    delete tables['stops.txt'];
    expect(() => compileTables(tables)).toThrow('stops.txt: file is missing');
  });

  it('is refused when a trip loops', () => {
    const tables = buildGtfsTables([buildTrip({ stopIds: ['W', 'M1', 'E', 'W'] })]);
    expect(() => compileTables(tables)).toThrow('branches and loops are not supported');
  });

  it('is refused when trips are frequency-based', () => {
    const tables = { ...buildGtfsTables(), 'frequencies.txt': 'trip_id,headway_secs\nT0,300' };
    expect(() => compileTables(tables)).toThrow('frequencies.txt row 2');
  });

  it('is refused when a line has no colour in the feed or the overrides', () => {
    const overrides = { ...NETWORK_OVERRIDES, lineColours: {} };
    expect(() => compileTables(buildGtfsTables(), overrides)).toThrow('"A" needs lineColours');
  });
});
