import { planTrip, summarizeRoute } from '@bora/core';
import { getDepartureStatus } from '@/services/trip/departureStatus';
import { mergeRouteOrder } from '@/services/trip/routeOrder';
import { updateRouteTimes } from '@/services/trip/routeUpdates';
import { storeRoute, updateStoredRoute, useRoutesStore } from '@/stores/routesStore';
import { buildArrival, NOW_MS } from '../../support/builders';
import { buildTripQuery, buildWalks } from '../../support/tripBuilders';

const PLACE = { label: 'Place', lat: 38.7, lon: -9.1 };
const ARRIVALS = [
  buildArrival({ etaSeconds: 600 }),
  buildArrival({ trainId: '22C', etaSeconds: 900 }),
];

function planRoute(arrivals = ARRIVALS) {
  return planTrip(
    buildTripQuery('AM', 'RO', { arrivals, accessWalks: buildWalks({ AM: 420 }) }),
  )[0];
}

describe('getDepartureStatus', () => {
  it.each([
    [0, 'leaveIn'],
    [150, 'leaveNow'],
    [181, 'trainAt'],
    [601, 'departed'],
  ])('after %i s is %s', (elapsedSeconds, expectedKind) => {
    const status = getDepartureStatus(
      summarizeRoute(planRoute()),
      true,
      NOW_MS + elapsedSeconds * 1000,
    );
    expect(status.kind).toBe(expectedKind);
  });

  it('gives a held train a clock time', () => {
    const route = planRoute([buildArrival({ etaSeconds: 600, isHeld: true })]);
    expect(getDepartureStatus(summarizeRoute(route), true, NOW_MS).kind).toBe('leaveAt');
  });

  it('gives a scheduled train a clock time', () => {
    expect(getDepartureStatus(summarizeRoute(planRoute([])), true, NOW_MS).kind).toBe('leaveAt');
  });
});

describe('mergeRouteOrder', () => {
  it.each([
    ['keeps the order when the ranking flips', 'ab', 'ba', 'ab'],
    ['puts a new route where one has gone', 'abc', 'dca', 'adc'],
    ['appends a new route otherwise', 'ab', 'cab', 'abc'],
  ])('%s', (_, previousKeys, rankedKeys, expectedKeys) => {
    expect(mergeRouteOrder([...previousKeys], [...rankedKeys])).toEqual([...expectedKeys]);
  });
});

describe('updateRouteTimes', () => {
  const feed = {
    isLive: true,
    arrivals: ARRIVALS,
    rideTimes: [],
    status: undefined,
    nowMs: NOW_MS,
  };

  it("moves the route to its alert's train", () => {
    const route = updateRouteTimes(planRoute(), feed, NOW_MS + 900_000);
    expect(summarizeRoute(route!).firstRide.trainId).toBe('22C');
  });

  it('keeps the last live times while offline', () => {
    const route = planRoute();
    expect(updateRouteTimes(route, { ...feed, isLive: false }, undefined)).toBe(route);
  });
});

describe('storeRoute', () => {
  const storeTrainRoute = (etaSeconds: number) =>
    storeRoute({ route: planRoute([buildArrival({ etaSeconds })]), from: PLACE, to: PLACE });

  beforeEach(() => useRoutesStore.resetState());

  it('keeps pinned routes and the latest one', () => {
    const pinnedId = storeTrainRoute(600);
    updateStoredRoute(pinnedId, { isPinned: true });
    storeTrainRoute(900);
    const latestId = storeTrainRoute(1200);
    expect(useRoutesStore.getState().routes.map(({ id }) => id)).toEqual([latestId, pinnedId]);
  });

  it('reuses the id of a pinned route whose train has shifted', () => {
    const pinnedId = storeTrainRoute(600);
    updateStoredRoute(pinnedId, { isPinned: true });
    expect(storeTrainRoute(640)).toBe(pinnedId);
  });
});
