import { calculateDistanceMeters, getStation } from '@bora/core';
import { network } from '@/constants/network';
import { findNearbyStations, loadWalks } from '@/services/walks/walkService';
import { MAX_CACHED_WALK_COUNT, useWalkCacheStore, walkCache } from '@/stores/walkCacheStore';
import { TEST_POSITION } from '../../fakes/fakeLocationSource';
import { createFakeStreets } from '../../fakes/fakeStreets';

const alameda = getStation(network, 'AM');
const moveNorth = (meters: number) => ({
  ...TEST_POSITION,
  lat: TEST_POSITION.lat + meters / 111_195,
});

describe('loadWalks', () => {
  let router;
  const loadWalk = async (origin = TEST_POSITION) =>
    (await loadWalks(origin, [alameda], router, walkCache))[0];

  beforeEach(() => {
    jest.useFakeTimers();
    useWalkCacheStore.resetState();
    router = createFakeStreets().router;
  });

  it('uses the street route', async () => {
    expect(await loadWalk()).toMatchObject({ stationId: 'AM', seconds: 420 });
  });

  it('reuses the walk within the same 50 m cell', async () => {
    await loadWalk();
    await loadWalk(moveNorth(2));
    expect(router.calculateStationRoutes).toHaveBeenCalledTimes(1);
  });

  it('routes again 60 m away', async () => {
    await loadWalk();
    await loadWalk(moveNorth(60));
    expect(router.calculateStationRoutes).toHaveBeenCalledTimes(2);
  });

  it('routes again after 24 h', async () => {
    await loadWalk();
    jest.advanceTimersByTime(24 * 60 * 60 * 1000);
    await loadWalk();
    expect(router.calculateStationRoutes).toHaveBeenCalledTimes(2);
  });

  it('bounds the cache', async () => {
    for (let cellIndex = 0; cellIndex <= MAX_CACHED_WALK_COUNT; cellIndex++) {
      await loadWalk(moveNorth(cellIndex * 60));
    }
    expect(useWalkCacheStore.getState().walks).toHaveLength(MAX_CACHED_WALK_COUNT);
  });

  it('falls back to distance × 1.3 ÷ 1.3 m/s when the router fails', async () => {
    router.calculateStationRoutes.mockRejectedValue(new Error('router failure'));
    const expectedSeconds = Math.round(calculateDistanceMeters(TEST_POSITION, alameda));
    expect(await loadWalk()).toMatchObject({ isApproximate: true, seconds: expectedSeconds });
  });

  it('does not cache the fallback', async () => {
    router.calculateStationRoutes.mockResolvedValueOnce([]);
    await loadWalk();
    expect((await loadWalk()).seconds).toBe(420);
  });
});

describe('findNearbyStations', () => {
  it('lists the nearest station first', () => {
    expect(findNearbyStations(TEST_POSITION)[0].id).toBe('AM');
  });

  it('finds no station from Porto', () => {
    expect(findNearbyStations({ lat: 41.15, lon: -8.61 })).toEqual([]);
  });
});
