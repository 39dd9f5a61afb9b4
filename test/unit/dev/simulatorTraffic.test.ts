import { calculateRideSeconds, getDirection, loadNetwork } from '@bora/core';
import {
  createSimulator,
  NO_VARIABILITY,
  type SimulatorOptions,
  type TrainStop,
} from '../../../dev/simulator';
import { DWELL_SECONDS } from '../../../dev/simulator/fleet';
import { NOW_MS } from '../../support/builders';

const HOUR_MS = 3_600_000;
const network = loadNetwork();

function simulateStops(hourCount: number, options: Partial<SimulatorOptions> = {}): TrainStop[] {
  const simulator = createSimulator({ network, seed: 1, startMs: NOW_MS, ...options });
  return simulator.advanceTo(NOW_MS + hourCount * HOUR_MS);
}

function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function getHoldSeconds(stop: TrainStop): number {
  return (stop.departureMs! - stop.arrivalMs) / 1000 - DWELL_SECONDS;
}

/** Each segment's real time, without holds, beside its scheduled time. */
function listSegments(stops: TrainStop[]) {
  const previousStopByTrainId = new Map<string, TrainStop>();
  return stops.flatMap((stop) => {
    const previous = previousStopByTrainId.get(stop.trainId);
    previousStopByTrainId.set(stop.trainId, stop);
    if (!previous?.departureMs) return [];
    const direction = getDirection(network, stop.directionId);
    return {
      lineId: direction.lineId,
      seconds: (stop.arrivalMs - previous.arrivalMs) / 1000 - getHoldSeconds(previous),
      scheduledSeconds: calculateRideSeconds(direction, previous.stationId, stop.stationId),
    };
  });
}

function listPunctualStops(stationId: string, directionId: string): TrainStop[] {
  return simulateStops(2, { variability: NO_VARIABILITY }).filter(
    (stop) => stop.stationId === stationId && stop.directionId === directionId,
  );
}

describe('simulated traffic', () => {
  it('repeats itself for one seed, however time is advanced', () => {
    const simulator = createSimulator({ network, seed: 1, startMs: NOW_MS });
    const stops = [1234, 567_890, HOUR_MS].flatMap((offsetMs) =>
      simulator.advanceTo(NOW_MS + offsetMs),
    );
    expect(stops).toEqual(simulateStops(1));
  });

  it('differs between seeds', () => {
    expect(simulateStops(1, { seed: 2 })).not.toEqual(simulateStops(1));
  });

  it('serves every station at 03:00', () => {
    const startMs = Date.parse('2027-01-11T03:00:00Z');
    const stops = createSimulator({ network, seed: 1, startMs }).advanceTo(startMs + HOUR_MS / 4);
    expect(new Set(stops.map((stop) => stop.stationId)).size).toBe(network.stations.length);
  });

  it('ends every second northbound yellow train at Campo Grande', () => {
    const destinationIds = listPunctualStops('SA', 'B-OD').map((stop) => stop.destinationId);
    expect(destinationIds.join(' ')).toMatch(/^(OD )?(CG OD ?)+(CG)?$/);
  });

  it('spaces short-turn and through trains evenly on the way back', () => {
    const arrivalTimesMs = listPunctualStops('SA', 'B-RA').map((stop) => stop.arrivalMs);
    const headwaysMs = arrivalTimesMs
      .slice(1)
      .map((timeMs, index) => timeMs - arrivalTimesMs[index]);
    expect([...new Set(headwaysMs)]).toEqual([350_000]);
  });

  describe('behind a train held at Alameda for half an hour', () => {
    const isAtArroios = (stop: TrainStop) => stop.stationId === 'AR' && stop.directionId === 'C-CS';

    function holdTrain() {
      const [{ trainId, arrivalMs }] = listPunctualStops('AM', 'C-CS');
      const options = { network, seed: 1, startMs: NOW_MS, variability: NO_VARIABILITY };
      const simulator = createSimulator(options);
      simulator.advanceTo(arrivalMs);
      simulator.setTrainHeld(trainId, true);
      return { simulator, trainId, stops: simulator.advanceTo(arrivalMs + HOUR_MS / 2) };
    }

    it('lets no train reach the next station', () => {
      expect(holdTrain().stops.filter(isAtArroios)).toEqual([]);
    });

    it('resumes in the original order once it is released', () => {
      const { simulator, trainId } = holdTrain();
      const listTrainIds = (stops: TrainStop[]) => stops.slice(0, 4).map((stop) => stop.trainId);

      simulator.setTrainHeld(trainId, false);

      const stops = simulator.advanceTo(NOW_MS + 2 * HOUR_MS).filter(isAtArroios);
      expect(listTrainIds(stops)).toEqual(listTrainIds(listPunctualStops('AM', 'C-CS')));
    });
  });

  it.each([
    ['C', 1.25],
    ['A', 1],
  ])('with a slowdown on line C, runs line %s at %d times its schedule', (lineId, expected) => {
    const ratios = listSegments(simulateStops(6, { slowdownFactorByLineId: { C: 1.25 } }))
      .filter((segment) => segment.lineId === lineId)
      .map((segment) => segment.seconds / segment.scheduledSeconds);
    expect(calculateMean(ratios)).toBeCloseTo(expected, 2);
  });
});

describe('the default variability over five days', () => {
  const stops = simulateStops(5 * 24);
  const deviationsSeconds = listSegments(stops).map(
    (segment) => segment.seconds - segment.scheduledSeconds,
  );
  const departures = stops.filter((stop) => stop.departureMs !== null);
  const holdsSeconds = departures.map(getHoldSeconds).filter((seconds) => seconds > 0);

  it('centres segment times on the schedule', () => {
    expect(calculateMean(deviationsSeconds)).toBeCloseTo(0, 0);
  });

  it('gives segment times a standard deviation of 8 s', () => {
    const variance = calculateMean(deviationsSeconds.map((seconds) => seconds ** 2));
    expect(Math.sqrt(variance)).toBeCloseTo(8, 1);
  });

  it('adds a hold to 2 % of stops', () => {
    expect(holdsSeconds.length / departures.length).toBeCloseTo(0.02, 2);
  });

  it('holds for 30 to 120 s', () => {
    expect([Math.min(...holdsSeconds), Math.max(...holdsSeconds)]).toEqual([30, 120]);
  });

  it('withdraws 1 % of trips', () => {
    const lastStops = stops.filter((stop) => stop.departureMs === null);
    const withdrawals = lastStops.filter((stop) => stop.stationId !== stop.destinationId);
    expect(withdrawals.length / lastStops.length).toBeCloseTo(0.01, 2);
  });
});
