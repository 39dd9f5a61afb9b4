import { createTestTracker } from '../../support/testTracker';

const POLL_INTERVAL_SECONDS = 5;

interface Ride {
  rideSeconds?: number;
  dwellSeconds?: number;
  /** The platforms at the start and end of the ride, and the one after, as `stationId directionId`. */
  platforms?: string[];
  /** No poll succeeds for this time after the train has left the first platform. */
  gapSeconds?: number;
}

describe('measured ride times', () => {
  let tracker: ReturnType<typeof createTestTracker>;
  let nowSeconds: number;

  /** Polls one new train through three platforms, and returns the ride times afterwards. */
  function observeRide(ride: Ride = {}) {
    const { rideSeconds = 100, dwellSeconds = 20, gapSeconds = 0 } = ride;
    const { platforms = ['AE C-CS', 'AM C-CS', 'AR C-CS'] } = ride;
    const startSeconds = nowSeconds + 12;
    const offsetsSeconds = [0, rideSeconds, rideSeconds + 200];
    const stops = platforms.map((platform, index) => {
      const [stationId, directionId] = platform.split(' ');
      return { stationId, directionId, arrivalSeconds: startSeconds + offsetsSeconds[index] };
    });

    while (true) {
      const rows = stops
        .filter(({ arrivalSeconds }) => nowSeconds <= arrivalSeconds + dwellSeconds)
        .map((stop) => ({
          ...stop,
          trains: { [`${startSeconds}C`]: Math.max(0, stop.arrivalSeconds - nowSeconds) },
        }));
      const isInGap = rows.length === 2 && nowSeconds < startSeconds + dwellSeconds + gapSeconds;
      const result = isInGap ? undefined : tracker.pollRows(rows, nowSeconds);
      nowSeconds += POLL_INTERVAL_SECONDS;
      if (rows.length === 1) return result!.rideTimes;
    }
  }

  const observeRides = (rides: Ride[]) => rides.map(observeRide).at(-1);

  beforeEach(() => {
    tracker = createTestTracker();
    nowSeconds = 0;
  });

  it('serves the median time between arrivals at consecutive stations', () => {
    expect(observeRides([{ rideSeconds: 91 }, { rideSeconds: 240 }, { rideSeconds: 97 }])).toEqual([
      { directionId: 'C-CS', fromStationId: 'AE', toStationId: 'AM', seconds: 97, sampleCount: 3 },
    ]);
  });

  it('averages the two middle samples of an even count', () => {
    const rides = [80, 90, 100, 200].map((rideSeconds) => ({ rideSeconds }));

    expect(observeRides(rides)).toMatchObject([{ seconds: 95 }]);
  });

  it('measures a train that is never listed with ETA 0', () => {
    expect(observeRides(Array(3).fill({ dwellSeconds: 0 }))).toMatchObject([{ seconds: 100 }]);
  });

  it('omits a segment with fewer than 3 samples', () => {
    expect(observeRides([{}, {}])).toEqual([]);
  });

  it('adds no sample for a ride with a feed gap', () => {
    expect(observeRides([{}, {}, {}, { gapSeconds: 40 }])).toMatchObject([{ sampleCount: 3 }]);
  });

  it('adds no sample across a turnaround', () => {
    expect(observeRides(Array(3).fill({ platforms: ['BC C-CS', 'CS C-TE', 'BC C-TE'] }))).toEqual(
      [],
    );
  });

  it('drops samples that are older than an hour', () => {
    observeRides([{}, {}, {}]);
    nowSeconds += 3600;

    expect(observeRide()).toEqual([]);
  });
});
