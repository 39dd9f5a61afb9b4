import {
  calculateRideSeconds,
  getDirection,
  loadNetwork,
  projectArrivals,
  type Arrival,
  type RideTime,
} from '@bora/core';
import { buildArrival, formatTestTime, NOW_MS } from '../../support/builders';

const network = loadNetwork();
/** Runs ... EC, CU, CG, QC, LU ... OD. */
const directionId = 'B-OD';

function buildStop(trainId: string, stationId: string, etaSeconds: number): Arrival {
  return buildArrival({ directionId, trainId, stationId, etaSeconds });
}

function projectTo(stationId: string, arrivals: Arrival[], rideTimes?: RideTime[]) {
  return projectArrivals({ network, arrivals, stationId, directionId, rideTimes });
}

describe('projectArrivals', () => {
  it('prefers the listed time to a projection', () => {
    const arrivals = [buildStop('1B', 'EC', 60), buildStop('1B', 'CU', 250)];

    expect(projectTo('CU', arrivals)).toEqual([
      { trainId: '1B', arrivalMs: NOW_MS + 250_000, destinationId: 'OD', source: 'listed' },
    ]);
  });

  it('projects from the nearest upstream listing by scheduled times', () => {
    const arrivals = [buildStop('1B', 'EC', 60), buildStop('1B', 'CU', 250)];
    const rideSeconds = calculateRideSeconds(getDirection(network, directionId), 'CU', 'QC');

    expect(projectTo('QC', arrivals)).toMatchObject([
      { arrivalMs: NOW_MS + (250 + rideSeconds) * 1000, source: 'projected' },
    ]);
  });

  it('projects by a measured ride time where there is one', () => {
    const rideTime = {
      directionId,
      fromStationId: 'EC',
      toStationId: 'CU',
      seconds: 200,
      sampleCount: 5,
    };

    expect(projectTo('CU', [buildStop('1B', 'EC', 60)], [rideTime])).toMatchObject([
      { arrivalMs: NOW_MS + 260_000 },
    ]);
  });

  it('sorts listed and projected trains by time', () => {
    const arrivals = [buildStop('2B', 'EC', 300), buildStop('1B', 'CU', 100)];

    expect(projectTo('CU', arrivals)).toMatchObject([{ trainId: '1B' }, { trainId: '2B' }]);
  });

  it('marks the projection of a held train as held', () => {
    const arrival = { ...buildStop('1B', 'EC', 60), isHeld: true };

    expect(projectTo('CU', [arrival])).toMatchObject([{ isHeld: true }]);
  });

  it('projects no train upstream', () => {
    expect(projectTo('EC', [buildStop('1B', 'CU', 600)])).toEqual([]);
  });

  it('projects no train through a turnaround', () => {
    const southboundArrival = buildArrival({ directionId: 'B-RA', stationId: 'MP' });

    expect(projectTo('CU', [southboundArrival])).toEqual([]);
  });

  it("treats a train's next round trip as a separate arrival", () => {
    const arrivals = [buildStop('1B', 'CU', 30), buildStop('1B', 'EC', 2100)];

    expect(projectTo('CU', arrivals)).toMatchObject([
      { source: 'listed' },
      { source: 'projected' },
    ]);
  });

  it.each(['CG', 'QC'])('offers no train labelled as ending at CG at %s', (stationId) => {
    const arrival = { ...buildStop('1B', 'CU', 60), destinationId: 'CG' };

    expect(projectTo(stationId, [arrival])).toEqual([]);
  });

  it.each([
    ['XX', directionId],
    ['CU', 'X-XX'],
  ])('is empty for station %s in direction %s', (stationId, queriedDirectionId) => {
    const arrivals = [buildStop('1B', 'CU', 60)];

    expect(
      projectArrivals({ network, arrivals, stationId, directionId: queriedDirectionId }),
    ).toEqual([]);
  });

  describe('short turns', () => {
    const rideSeconds = calculateRideSeconds(getDirection(network, directionId), 'CU', 'CG');
    const getDestinationId = (arrivals: Arrival[]) =>
      projectTo('CU', arrivals).find(({ trainId }) => trainId === '1B')?.destinationId;

    it.each([
      [61, 'CG'],
      [60, 'OD'],
    ])('when CG lists only a train %i s later, the train ends at %s', (gapSeconds, expectedId) => {
      const laterArrival = buildStop('2B', 'CG', 100 + rideSeconds + gapSeconds);

      expect(getDestinationId([buildStop('1B', 'CU', 100), laterArrival])).toBe(expectedId);
    });

    it('infers none from a preceding train that is listed late', () => {
      const precedingArrivals = [buildStop('2B', 'CU', 20), buildStop('2B', 'CG', 500)];

      expect(getDestinationId([buildStop('1B', 'CU', 100), ...precedingArrivals])).toBe('OD');
    });

    it('infers none from a row computed after the train has passed', () => {
      const oldArrival = { ...buildStop('1B', 'RA', 0), fetchedAt: formatTestTime(-80) };

      expect(projectTo('RA', [oldArrival, buildStop('2B', 'MP', 300)])).toMatchObject([
        { destinationId: 'OD' },
      ]);
    });
  });
});
