import { statSync } from 'node:fs';
import {
  calculateRideSeconds,
  directionSchema,
  findStation,
  getBoardableDirections,
  getDirection,
  getStation,
  lineSchema,
  loadNetwork,
  searchStations,
  stationSchema,
} from '@bora/core';
import { z } from 'zod';

const network = loadNetwork();

describe('the bundled network', () => {
  it('matches the data model', () => {
    const schema = z.object({
      lines: lineSchema.array(),
      stations: stationSchema.array(),
      directions: directionSchema.array(),
    });
    expect(schema.safeParse(network).error).toBeUndefined();
  });

  it('is under 100 KB', () => {
    expect(statSync('core/src/network/network.json').size).toBeLessThan(100_000);
  });

  it('has 104 boardable station-direction pairs', () => {
    const pairs = network.stations.flatMap(({ id }) => getBoardableDirections(network, id));
    expect(pairs).toHaveLength(104);
  });
});

describe('network look-ups', () => {
  it('offers only the departing direction at a terminal', () => {
    expect(getBoardableDirections(network, 'CS')).toMatchObject([{ id: 'C-TE' }]);
  });

  it('finds nothing for an unknown id', () => {
    expect(findStation(network, 'constructor')).toBeUndefined();
  });

  it('names the id when a required station is unknown', () => {
    expect(() => getStation(network, 'ZZ')).toThrow('received "ZZ"');
  });

  it('sums the segments of a ride', () => {
    const direction = { ...getDirection(network, 'D-AP'), segmentSeconds: [80, 120, 110] };
    expect(calculateRideSeconds(direction, 'SA', 'OL')).toBe(230);
  });
});

describe('searchStations', () => {
  it.each([
    ['sao sebastiao', 'SS'],
    ['CAIS DO SODRE', 'CS'],
    ['cais sodre', 'CS'],
    ['baixa chiado', 'BC'],
    ['chiado', 'BC'],
    ['entrecampos', 'EC'],
    [' marques ', 'MP'],
    ['estação de metro do Rossio', 'RO'],
    ['Saldanha metro station', 'SA'],
  ])('ranks the station first for "%s"', (query, expectedId) => {
    expect(searchStations(network, query)[0].id).toBe(expectedId);
  });

  it('ranks a name prefix above a later word', () => {
    expect(searchStations(network, 'campo').map(({ id }) => id)).toEqual(['CG', 'CP', 'EC']);
  });

  it.each(['', ' - ', 'piccadilly'])('finds nothing for "%s"', (query) => {
    expect(searchStations(network, query)).toEqual([]);
  });
});
