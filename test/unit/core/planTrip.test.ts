import { planTrip, summarizeRoute, type RideTime, type TripQuery } from '@bora/core';
import { buildArrival, NOW_MS } from '../../support/builders';
import {
  buildLineStates,
  buildTrainArrivals,
  buildTripQuery,
  buildWalks,
} from '../../support/tripBuilders';

const ALAMEDA_TO_ARROIOS: RideTime = {
  directionId: 'C-CS',
  fromStationId: 'AM',
  toStationId: 'AR',
  seconds: 100,
  sampleCount: 5,
};

function planRoutes(fromId: string, toId: string, overrides: Partial<TripQuery> = {}) {
  return planTrip(buildTripQuery(fromId, toId, overrides));
}

function summarizeBestRoute(fromId: string, toId: string, overrides: Partial<TripQuery> = {}) {
  return summarizeRoute(planRoutes(fromId, toId, overrides)[0]);
}

describe('route times', () => {
  it('adds walk, live wait and measured ride to the second', () => {
    const [route] = planRoutes('AM', 'AR', {
      accessWalks: buildWalks({ AM: 300 }),
      egressWalks: buildWalks({ AR: 61 }),
      arrivals: [buildArrival({ etaSeconds: 345 })],
      rideTimes: [ALAMEDA_TO_ARROIOS],
    });
    expect(route).toMatchObject({
      totalSeconds: 506,
      legs: [
        { type: 'walk', seconds: 300, toId: 'AM', lineId: null },
        { type: 'wait', seconds: 45 },
        { type: 'ride', seconds: 100, fromId: 'AM', toId: 'AR', lineId: 'C' },
        { type: 'walk', seconds: 61, fromId: 'AR' },
      ],
    });
  });

  it.each([
    ['measured', 'AR', [ALAMEDA_TO_ARROIOS]],
    ['mixed', 'AN', [ALAMEDA_TO_ARROIOS]],
    ['scheduled', 'AR', []],
  ])('reports %s ride times', (expectedSource, toId, rideTimes) => {
    expect(summarizeBestRoute('AM', toId, { rideTimes }).rideTimeSource).toBe(expectedSource);
  });
});

describe('choosing a train', () => {
  it('skips a train that arrives 1 s before the rider', () => {
    const { firstRide } = summarizeBestRoute('AM', 'RO', {
      accessWalks: buildWalks({ AM: 300 }),
      arrivals: [
        buildArrival({ etaSeconds: 299 }),
        buildArrival({ trainId: '22C', etaSeconds: 500 }),
      ],
    });
    expect(firstRide.trainId).toBe('22C');
  });

  it('skips a connection that leaves during the 3 min transfer', () => {
    const { rides } = summarizeBestRoute('OL', 'AR', {
      arrivals: [
        buildArrival({ stationId: 'OL', directionId: 'D-SS', etaSeconds: 0 }),
        buildArrival({ trainId: '21C', etaSeconds: 279 }),
        buildArrival({ trainId: '22C', etaSeconds: 280 }),
      ],
      rideTimes: [
        { ...ALAMEDA_TO_ARROIOS, directionId: 'D-SS', fromStationId: 'OL', toStationId: 'AM' },
      ],
    });
    expect(rides[1].trainId).toBe('22C');
  });

  it('projects a train that is only listed upstream', () => {
    const arrivals = [buildArrival({ stationId: 'RM', etaSeconds: 600 })];
    expect(summarizeBestRoute('AM', 'RO', { arrivals }).firstRide.source).toBe('projected');
  });

  it('uses the schedule beyond the live trains', () => {
    const overrides = { accessWalks: buildWalks({ AM: 900 }), arrivals: [buildArrival()] };
    const { firstRide } = summarizeBestRoute('AM', 'RO', overrides);
    expect(firstRide).toMatchObject({ source: 'scheduled', trainId: null });
  });

  it.each([
    ['CG', '13B'],
    ['OD', '14B'],
  ])('rides to %s on %s when 13B ends at CG', (toId, expectedTrainId) => {
    const platform = { stationId: 'SA', directionId: 'B-OD' };
    const arrivals = [
      buildArrival({ ...platform, trainId: '13B', destinationId: 'CG' }),
      buildArrival({ ...platform, trainId: '14B', etaSeconds: 400 }),
    ];
    expect(summarizeBestRoute('SA', toId, { arrivals }).firstRide.trainId).toBe(expectedTrainId);
  });
});

describe('choosing routes', () => {
  it('starts and ends at farther stations when that is faster', () => {
    const [route] = planRoutes('OL', 'AV', {
      accessWalks: buildWalks({ OL: 300, AM: 360 }),
      egressWalks: buildWalks({ AV: 200, RO: 260 }),
    });
    expect(route.id).toBe('AM-C-RO');
  });

  it('offers both of two comparable paths', () => {
    const routeIds = planRoutes('OD', 'BC').map(({ id }) => id);
    expect(routeIds.sort()).toEqual(['OD-B-CG_CG-C-BC', 'OD-B-MP_MP-A-BC']);
  });

  it('does not pad a direct ride with detours', () => {
    expect(planRoutes('OD', 'RA')).toHaveLength(1);
  });

  it.each([
    [300, 2],
    [780, 1],
  ])('with a %i s walk to a train 8 min later offers %i routes', (walkSeconds, expectedCount) => {
    const routes = planRoutes('RO', 'BC', {
      accessWalks: buildWalks({ RO: 120, RE: walkSeconds }),
      arrivals: [
        buildArrival({ stationId: 'RO', etaSeconds: 300 }),
        buildArrival({ stationId: 'RE', directionId: 'A-SP', etaSeconds: 780 }),
      ],
    });
    expect(routes).toHaveLength(expectedCount);
  });

  function planToGreenTrain(secondsByStationId: Record<string, number>): string[] {
    const routes = planRoutes('OL', 'AN', {
      accessWalks: buildWalks(secondsByStationId),
      arrivals: [buildArrival({ etaSeconds: 1500 })],
    });
    return routes.map(({ id }) => id);
  }

  it.each([
    [400, 'AM-C-AN'],
    [900, 'OL-D-AM_AM-C-AN'],
  ])('with a %i s walk to the connecting train prefers %s', (walkSeconds, expectedRouteId) => {
    expect(planToGreenTrain({ OL: 300, AM: walkSeconds })[0]).toBe(expectedRouteId);
  });

  it('does not offer 15 min more walking for the same arrival', () => {
    expect(planToGreenTrain({ OL: 300, AM: 1200 })).toEqual(['OL-D-AM_AM-C-AN']);
  });

  it('does not offer one line again from another station', () => {
    expect(planRoutes('AM', 'CS', { accessWalks: buildWalks({ AM: 300, AR: 320 }) })).toHaveLength(
      1,
    );
  });

  it('does not walk farther for a gain within toleranceSeconds', () => {
    const [route] = planRoutes('AM', 'RO', {
      accessWalks: buildWalks({ AM: 120, AR: 600 }),
      arrivals: [
        buildArrival({ etaSeconds: 600 }),
        buildArrival({ stationId: 'AR', etaSeconds: 670 }),
      ],
      toleranceSeconds: 60,
    });
    expect(route.id).toBe('AM-C-RO');
  });

  it.each([
    ['to the same station', 'AM', 'AM'],
    ['from an unknown station', 'ZZ', 'AM'],
    ['to an unknown station', 'AM', 'ZZ'],
  ])('finds no route %s', (_, fromId, toId) => {
    expect(planRoutes(fromId, toId)).toEqual([]);
  });
});

describe('line states', () => {
  const lines = buildLineStates({ C: 'disrupted' });

  it('avoids a closed line that still lists trains', () => {
    const overrides = { lines: buildLineStates({ C: 'closed' }), arrivals: buildTrainArrivals() };
    const { rides } = summarizeBestRoute('AM', 'BC', overrides);
    expect(rides.map(({ lineId }) => lineId)).toEqual(['D', 'A']);
  });

  it('flags a ride on a disrupted line', () => {
    const { firstRide } = summarizeBestRoute('AM', 'RO', { lines, arrivals: buildTrainArrivals() });
    expect(firstRide.isDisrupted).toBe(true);
  });

  it('schedules no train on a disrupted line with no live times', () => {
    expect(planRoutes('AM', 'RO', { lines })).toEqual([]);
  });

  it('does not ride through a disrupted section with no live times', () => {
    const arrivals = buildTrainArrivals().filter(({ stationId }) => stationId !== 'IN');
    expect(planRoutes('AM', 'RO', { lines, arrivals })).toEqual([]);
  });
});

describe('service hours', () => {
  const nightTime = '2027-01-12T03:00:00.000Z';

  it('finds no route at night', () => {
    expect(planRoutes('AM', 'RO', { departAtMs: Date.parse(nightTime) })).toEqual([]);
  });

  it('rides a live train at night', () => {
    const arrivals = [buildArrival({ fetchedAt: nightTime })];
    expect(planRoutes('AM', 'RO', { departAtMs: Date.parse(nightTime), arrivals })).toHaveLength(1);
  });

  it('waits for the first train shortly before opening', () => {
    expect(planRoutes('AM', 'RO', { departAtMs: Date.parse('2027-01-12T06:20Z') })).toHaveLength(1);
  });

  it.each([
    ['2027-01-12T00:30Z', false],
    ['2027-01-12T01:08Z', true],
  ])('at %s sets isLastTrain to %s', (time, expectedFlag) => {
    const { firstRide } = summarizeBestRoute('AP', 'OR', { departAtMs: Date.parse(time) });
    expect(firstRide.isLastTrain).toBe(expectedFlag);
  });
});

describe('arriveByMs', () => {
  it('starts a walk and a 1 min buffer before the last on-time train', () => {
    const [route] = planRoutes('AM', 'AR', {
      accessWalks: buildWalks({ AM: 120 }),
      arrivals: [300, 600, 900].map((etaSeconds) =>
        buildArrival({ trainId: `${etaSeconds}C`, etaSeconds }),
      ),
      rideTimes: [ALAMEDA_TO_ARROIOS],
      arriveByMs: NOW_MS + 999_000,
    });
    expect(route).toMatchObject({ startMs: NOW_MS + 420_000, endMs: NOW_MS + 700_000 });
  });

  it('finds no route that would start before departAtMs', () => {
    expect(planRoutes('AP', 'RO', { arriveByMs: NOW_MS + 600_000 })).toEqual([]);
  });
});
