import type { WalkEstimate } from '@bora/core';
import { network } from '@/constants/network';
import {
  buildStationListItems,
  getStationListItemKey,
  type StationListInput,
} from '@/services/stations/stationListItems';

function listItemKeys(overrides: Partial<StationListInput>): string[] {
  const input = { query: '', favoriteIds: [], originState: 'known' as const, nearbyWalks: [] };
  return buildStationListItems({ ...input, ...overrides }).map(getStationListItemKey);
}

function buildWalks(...stationIds: string[]) {
  return stationIds.map((stationId) => ({ stationId }) as WalkEstimate);
}

describe('buildStationListItems', () => {
  it('does not repeat a favourite among the nearby stations', () => {
    expect(listItemKeys({ favoriteIds: ['AM'], nearbyWalks: buildWalks('AM', 'AR') })).toEqual([
      'heading/favorites',
      'favorite/AM',
      'heading/nearby',
      'station/AR',
    ]);
  });

  it('omits the nearby heading when every nearby station is a favourite', () => {
    const keys = listItemKeys({ favoriteIds: ['AM'], nearbyWalks: buildWalks('AM') });

    expect(keys).not.toContain('heading/nearby');
  });

  it('lists at most five nearby stations', () => {
    const keys = listItemKeys({ nearbyWalks: buildWalks('AM', 'AR', 'OL', 'AE', 'AN', 'SA') });

    expect(keys.at(-1)).toBe('station/AN');
  });

  it('treats a favourite with an unknown stationId as absent', () => {
    expect(listItemKeys({ favoriteIds: ['ZZ'] })).toContain('noFavorites');
  });

  it('lists every station under each of its lines when there is no origin', () => {
    const expectedKeys = network.stations.flatMap(({ id, lineIds }) =>
      lineIds.map((lineId) => `lineStop/${lineId}/${id}`),
    );

    expect(listItemKeys({ originState: 'missing' })).toEqual(expect.arrayContaining(expectedKeys));
  });

  it.each([
    ['sao sebastiao', 'SS'],
    ['CAIS DO SODRE', 'CS'],
    ['baixa chiado', 'BC'],
    ['entrecampos', 'EC'],
    [' marques ', 'MP'],
  ])('puts the station first for the query "%s"', (query, expectedStationId) => {
    expect(listItemKeys({ query })[0]).toBe(`station/${expectedStationId}`);
  });
});
