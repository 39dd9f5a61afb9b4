import { calculatePercentile } from '../../benchmark/report';
import { simulateMarkers } from '../../support/markerSimulation';

describe.each([1])('an hour of late, dropped and out-of-order polls (seed %d)', (seed) => {
  let result: ReturnType<typeof simulateMarkers>;

  beforeAll(() => {
    result = simulateMarkers(seed);
  });

  it('never moves a marker backwards', () => {
    expect(result.backwardStepCount).toBe(0);
  });

  it('never moves a marker more than 1 m in a frame', () => {
    expect(result.maxStepMeters).toBeLessThanOrEqual(1);
  });

  it('brings a marker to a station within a median 5 s of its train', () => {
    expect(calculatePercentile(result.arrivalGapsSeconds, 50)).toBeLessThanOrEqual(5);
  });
});
