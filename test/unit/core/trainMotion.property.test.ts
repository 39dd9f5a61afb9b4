import { calculatePercentile } from '../../benchmark/report';
import { simulateMarkers } from '../../support/markerSimulation';

/** The `markerAccuracy` benchmark runs further seeds. */
const SEED = 1;

describe('an hour of late, dropped and out-of-order polls', () => {
  let result: ReturnType<typeof simulateMarkers>;

  beforeAll(() => {
    result = simulateMarkers(SEED);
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
