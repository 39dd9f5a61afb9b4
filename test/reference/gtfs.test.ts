import { DAY_MS, estimateNextDepartureMs, getDayType, loadNetwork, type Network } from '@bora/core';
import { z } from 'zod';
import { compileNetwork } from '../../scripts/build-network/compileNetwork';
import { MAX_BAND_ERROR_SECONDS } from '../../scripts/build-network/compileSchedule';
import { readTable } from '../../scripts/build-network/gtfsTable';
import { readGtfsArchive } from '../../scripts/build-network/networkFiles';
import { NETWORK_OVERRIDES } from '../../scripts/build-network/overrides';
import { readTimetable, type Timetable } from '../../scripts/build-network/readTimetable';
import { describeReference, getReferencePath } from '../support/referenceData';

const EXPECTED_STATION_ORDERS = [
  'RB AS AF PO CA CM AH LA JZ PE SS PA MP AV RE BC TP SP',
  'OD SR AX LU QC CG CU EC CP SA PI MP RA',
  'TE CG AL RM AE AM AR AN IN MM RO BC CS',
  'SS SA AM OL BV CH OS CR OR MO EN AP',
];

function readFeed(version: string) {
  return readGtfsArchive(getReferencePath(`gtfs/${version}.zip`));
}

function compileFeed(version: string): Network {
  return compileNetwork(readTimetable(readFeed(version)), NETWORK_OVERRIDES);
}

describeReference("the operator's GTFS", () => {
  let newestTimetable: Timetable;

  beforeAll(() => {
    newestTimetable = readTimetable(readFeed('2026-09'));
  });

  it('compiles the newest version to the bundled network', () => {
    expect(compileNetwork(newestTimetable, NETWORK_OVERRIDES)).toEqual(loadNetwork());
  });

  it('compiles the older version to the same station order', () => {
    const orders = compileFeed('2026-01').directions.map(({ stationIds }) => stationIds.join(' '));
    expect(orders).toEqual(expect.arrayContaining(EXPECTED_STATION_ORDERS));
  });

  it('refuses the damaged version by file and column', () => {
    expect(() => compileFeed('2025-02-corrupt-header')).toThrow(
      'stop_times.txt: required column stop_sequence is missing',
    );
  });

  it('lists no holiday that the holiday rules lack', () => {
    const rows = readTable(
      readFeed('2026-01'),
      'calendar_dates.txt',
      z.object({ date: z.string() }),
    );
    const dayTypes = rows.map(({ date }) => {
      const epochDay = Date.parse(date.replace(/(....)(..)(..)/, '$1-$2-$3')) / DAY_MS;
      return getDayType(epochDay, NETWORK_OVERRIDES.holidays);
    });
    expect(new Set(dayTypes)).toEqual(new Set(['sunday']));
  });

  it('has every weekday through train within 90 s of an estimate', () => {
    const network = loadNetwork();
    const mondayStartMs = Date.parse('2027-01-11T00:00:00Z');
    const toleranceMs = MAX_BAND_ERROR_SECONDS * 1000;
    const errorsMs = newestTimetable.trips.flatMap((trip) => {
      const directionId = `${trip.route_id}-${trip.stopTimes.at(-1)!.station.stop_id}`;
      if (!trip.dayTypes.includes('weekday') || !network.schedules.weekday[directionId]) return [];
      return trip.stopTimes.slice(0, -1).map(({ station, arrivalSeconds }) => {
        const trainMs = mondayStartMs + arrivalSeconds * 1000;
        const earliestMs = trainMs - toleranceMs;
        return estimateNextDepartureMs(network, station.stop_id, directionId, earliestMs) - trainMs;
      });
    });
    expect(errorsMs.length).toBeGreaterThan(10_000);
    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(toleranceMs);
  });
});
