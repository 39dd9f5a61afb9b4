import { calculateRideSeconds, getDirection, groupBy, loadNetwork } from '@bora/core';
import { NO_VARIABILITY } from '../../../dev/simulator';
import { defineFeedContract } from '../../support/feedContract';
import { createSimulatedFeed, type SimulatedPoll } from '../../support/simulatedFeed';

const DURATION_MS = 30 * 60_000;

describe('the feed pipeline on the simulator', () => {
  let polls: SimulatedPoll[];

  beforeAll(() => {
    polls = [...createSimulatedFeed({ variability: NO_VARIABILITY }).generatePolls(DURATION_MS)];
  });

  defineFeedContract(() =>
    polls.filter((_poll, index) => index % 30 === 0).map(({ snapshot }) => snapshot),
  );

  it('ends only northbound yellow trains early, at Campo Grande', () => {
    const shortTurns = polls
      .flatMap(({ snapshot }) => snapshot.arrivals.arrivals)
      .filter(({ directionId, destinationId }) => !directionId.endsWith(destinationId))
      .map(({ directionId, destinationId }) => `${directionId} ${destinationId}`);

    expect(new Set(shortTurns)).toEqual(new Set(['B-OD CG']));
  });

  it('marks no train as held during ordinary dwells and turnarounds', () => {
    const positions = polls.flatMap(({ snapshot }) => snapshot.positions.positions);

    expect(positions.filter(({ isHeld }) => isHeld)).toEqual([]);
  });

  it('positions each train at or just after the station where it really stopped last', () => {
    const stops = polls.flatMap((poll) => poll.stops);
    const stopsByTrainId = groupBy(stops, ({ trainId }) => trainId);

    const wrongPositions = polls
      .flatMap(({ snapshot }) => snapshot.positions.positions)
      .filter(({ trainId, observedAt, progress, fromStationId, toStationId }) => {
        const observedMs = Date.parse(observedAt);
        const lastStop = stopsByTrainId
          .get(trainId)
          ?.findLast((stop) => stop.arrivalMs <= observedMs);
        return lastStop && lastStop.stationId !== (progress === 1 ? toStationId : fromStationId);
      });

    expect(wrongPositions).toEqual([]);
  });

  it('measures a line that runs 25 % slower than its predictions, to within 3 s', () => {
    const feed = createSimulatedFeed({
      variability: NO_VARIABILITY,
      slowdownFactorByLineId: { C: 1.25 },
    });
    const direction = getDirection(loadNetwork(), 'C-TE');

    const { rideTimes } = [...feed.generatePolls(DURATION_MS)].at(-1)!.snapshot.rideTimes;

    const errorsSeconds = rideTimes
      .filter(({ directionId }) => directionId === direction.id)
      .map(({ fromStationId, toStationId, seconds }) =>
        Math.abs(seconds - 1.25 * calculateRideSeconds(direction, fromStationId, toStationId)),
      );
    expect(errorsSeconds).toHaveLength(direction.segmentSeconds.length);
    expect(Math.max(...errorsSeconds)).toBeLessThanOrEqual(3);
  });
});
