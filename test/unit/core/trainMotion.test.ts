import {
  calculateTurnDegrees,
  FADE_DURATION_MS,
  getDirection,
  loadNetwork,
  sampleOpacity,
  sampleTrackOffset,
  updateTrainMotions,
  type TrainMotion,
  type TrainPosition,
} from '@bora/core';
import { buildTrainPosition, formatTestTime, NOW_MS } from '../../support/builders';

const network = loadNetwork();
const direction = getDirection(network, 'C-CS');
const getStationIndex = (stationId: string) => direction.stationIds.indexOf(stationId);

/** A southbound green line train that has left `fromStationId`, observed at `seconds`. */
function buildPosition(fromStationId: string, progress: number, seconds = 0): TrainPosition {
  const index = getStationIndex(fromStationId);
  return buildTrainPosition({
    fromStationId,
    toStationId: direction.stationIds[index + 1],
    progress,
    etaSeconds: (1 - progress) * direction.segmentSeconds[index],
    observedAt: formatTestTime(seconds),
  });
}

/** Applies each poll at the second that keys it. */
function applyPolls(polls: Record<number, TrainPosition[]>): TrainMotion[] {
  return Object.entries(polls).reduce<TrainMotion[]>(
    (motions, [seconds, positions]) =>
      updateTrainMotions(network, motions, positions, NOW_MS + Number(seconds) * 1000),
    [],
  );
}

function getOffset(motion: TrainMotion, seconds: number): number {
  return sampleTrackOffset(motion, NOW_MS + seconds * 1000);
}

describe('updateTrainMotions', () => {
  it('moves a marker linearly over the poll interval', () => {
    const [motion] = applyPolls({ 0: [buildPosition('AE', 0.5)] });

    const distance = getOffset(motion, 10) - getOffset(motion, 0);
    expect((getOffset(motion, 2.5) - getOffset(motion, 0)) / distance).toBeCloseTo(0.25);
  });

  it('aims at where the train will be at the end of the interval', () => {
    const [motion] = applyPolls({ 0: [buildPosition('AE', 0.5)] });
    const [laterMotion] = applyPolls({ 10: [buildPosition('AE', 0.5 + 10 / 76, 10)] });

    expect(getOffset(motion, 10)).toBeCloseTo(getOffset(laterMotion, 10));
  });

  it('reaches the station as the countdown ends', () => {
    const [motion] = applyPolls({ 0: [{ ...buildPosition('AE', 0.9), etaSeconds: 6 }] });

    expect(getOffset(motion, 5.9)).toBeLessThan(getStationIndex('AM'));
    expect(getOffset(motion, 6)).toBe(getStationIndex('AM'));
  });

  it('ignores an observation that is older than the last one', () => {
    const newerPosition = buildPosition('AE', 0.6, 20);

    const motions = applyPolls({ 20: [newerPosition], 25: [buildPosition('AE', 0.4, 10)] });

    expect(motions).toEqual(applyPolls({ 20: [newerPosition], 25: [newerPosition] }));
  });

  it('waits when a newer poll puts the train behind its marker', () => {
    const [motion] = applyPolls({
      0: [buildPosition('AE', 0.6)],
      10: [buildPosition('AE', 0.5, 10)],
    });

    expect(getOffset(motion, 20)).toBe(getOffset(motion, 10));
  });

  it('gives trains 1B and 1C a marker each', () => {
    const yellowTrain = buildTrainPosition({
      trainId: '1B',
      lineId: 'B',
      directionId: 'B-RA',
      fromStationId: 'SA',
      toStationId: 'PI',
      destinationId: 'RA',
    });

    const motions = applyPolls({ 0: [yellowTrain, buildTrainPosition({ trainId: '1C' })] });

    expect(new Set(motions.map((motion) => motion.markerId)).size).toBe(2);
  });

  it('follows the line through two stations passed between polls', () => {
    const [motion] = applyPolls({
      0: [buildPosition('AE', 0.6)],
      10: [buildPosition('AR', 0.4, 10)],
    });

    expect(motion.startOffset).toBeLessThan(getStationIndex('AM'));
    expect(motion.endOffset).toBeGreaterThan(getStationIndex('AR'));
  });

  it('keeps a held train still', () => {
    const [motion] = applyPolls({ 0: [{ ...buildPosition('AE', 0.5), isHeld: true }] });

    expect(getOffset(motion, 10)).toBe(getOffset(motion, 0));
  });

  it('keeps a train at its terminal until it departs', () => {
    const [motion] = applyPolls({ 0: [{ ...buildPosition('TE', 0), etaSeconds: 300 }] });

    expect(getOffset(motion, 10)).toBe(0);
  });

  it('never carries a short-turning train past its destination', () => {
    const [motion] = applyPolls({ 60: [{ ...buildPosition('AE', 0.9), destinationId: 'AM' }] });

    expect(getOffset(motion, 70)).toBe(getStationIndex('AM'));
  });

  describe('at a turnaround', () => {
    const turnedPosition = buildTrainPosition({
      directionId: 'C-TE',
      fromStationId: 'CS',
      toStationId: 'BC',
      destinationId: 'TE',
      progress: 0,
      etaSeconds: 300,
      observedAt: formatTestTime(10),
    });
    const polls = { 0: [buildPosition('BC', 0.8)], 10: [turnedPosition] };

    it('finishes the run into the terminal first', () => {
      expect(applyPolls(polls)).toMatchObject([
        { directionId: 'C-CS', endOffset: getStationIndex('CS') },
      ]);
    });

    it('then faces the new direction', () => {
      const motions = applyPolls({ ...polls, 20: [turnedPosition] });

      expect(motions).toMatchObject([{ directionId: 'C-TE', startOffset: 0 }]);
    });
  });

  it('fades a new train in', () => {
    const [motion] = applyPolls({ 0: [buildPosition('AE', 0.5)] });

    const opacities = [0, 0.5, 1].map((part) =>
      sampleOpacity(motion, NOW_MS + part * FADE_DURATION_MS),
    );
    expect(opacities).toEqual([0, 0.5, 1]);
  });

  it('fades a lost train out', () => {
    const [motion] = applyPolls({ 0: [buildPosition('AE', 0.5)], 10: [] });

    const opacities = [0, 0.5, 1].map((part) =>
      sampleOpacity(motion, NOW_MS + 10_000 + part * FADE_DURATION_MS),
    );
    expect(opacities).toEqual([1, 0.5, 0]);
  });

  it('removes a marker that has faded out', () => {
    expect(applyPolls({ 0: [buildPosition('AE', 0.5)], 10: [], 20: [] })).toEqual([]);
  });

  it('replaces a marker instead of racing it along the line', () => {
    const motions = applyPolls({
      0: [buildPosition('CG', 0.5)],
      10: [buildPosition('RO', 0.5, 10)],
    });

    expect(motions).toMatchObject([
      { fadeInStartMs: NOW_MS + 10_000, fadeOutStartMs: null },
      { fadeInStartMs: NOW_MS, fadeOutStartMs: NOW_MS + 10_000 },
    ]);
  });

  it('shows no marker for an observation that is 2 h old', () => {
    expect(applyPolls({ 0: [buildPosition('AE', 0.5, -7200)] })).toEqual([]);
  });
});

describe('calculateTurnDegrees', () => {
  it.each([
    [5, 355, -10],
    [355, 5, 10],
    [-365, 20, 25],
  ])('turns from %d° to %d° by %d°', (fromDegrees, toDegrees, expectedDegrees) => {
    expect(calculateTurnDegrees(fromDegrees, toDegrees)).toBe(expectedDegrees);
  });
});
