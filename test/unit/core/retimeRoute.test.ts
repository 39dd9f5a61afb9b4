import { planTrip, refreshRoute, retimeRoute, summarizeRoute, type Arrival } from '@bora/core';
import { buildArrival, NOW_MS } from '../../support/builders';
import { buildLineStates, buildTripQuery } from '../../support/tripBuilders';

const query = buildTripQuery('AM', 'RO', {
  arrivals: [buildArrival({ etaSeconds: 300 }), buildArrival({ trainId: '22C', etaSeconds: 600 })],
});
const [route] = planTrip(query);

function refreshFirstRide(arrivals: Arrival[]) {
  return summarizeRoute(refreshRoute(route, { ...query, arrivals }, NOW_MS)!).firstRide;
}

describe('retimeRoute', () => {
  it('moves the same path to a later train', () => {
    const laterRoute = retimeRoute(route, query, NOW_MS + 301_000);
    expect(laterRoute).toMatchObject({ id: route.id, endMs: route.endMs + 300_000 });
  });

  it('returns null once the line is closed', () => {
    const lines = buildLineStates({ C: 'closed' });
    expect(retimeRoute(route, { ...query, lines }, NOW_MS)).toBeNull();
  });
});

describe('refreshRoute', () => {
  it('follows a delayed first train rather than the one that takes its time', () => {
    const arrivals = [
      buildArrival({ trainId: '20C', etaSeconds: 300 }),
      buildArrival({ etaSeconds: 540 }),
    ];
    expect(refreshFirstRide(arrivals)).toMatchObject({ trainId: '21C', startMs: NOW_MS + 540_000 });
  });

  it('keeps the route once its first train has left', () => {
    expect(refreshRoute(route, { ...query, arrivals: [] }, NOW_MS + 290_000)).toBe(route);
  });

  it('follows a first train whose id changed', () => {
    expect(refreshFirstRide([buildArrival({ trainId: '9C', etaSeconds: 280 })]).trainId).toBe('9C');
  });
});
