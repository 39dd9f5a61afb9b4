import { calculateMedian, type RideTime } from '@bora/core';
import type { Platform } from '../operator/platformRow';
import { isNextPlatform, type TrackedTrain } from './trackedTrain';

const SAMPLE_WINDOW_MS = 60 * 60_000;
/** The fewest samples whose median ignores one held train. */
const MIN_SAMPLE_COUNT = 3;

export interface RideSample {
  from: Platform;
  seconds: number;
  endMs: number;
}

/** The ride that ended between two polls, if all of it was observed with no feed gap. */
export function findRideSample(
  previous: TrackedTrain | undefined,
  train: TrackedTrain,
): RideSample | undefined {
  const from = previous?.lastPassage;
  const to = train.lastPassage;
  if (!from || !to || !isNextPlatform(from, to)) return undefined;
  if (from.arrivalMs <= train.trackedSinceMs || to.arrivalMs <= from.arrivalMs) return undefined;
  return { from, seconds: (to.arrivalMs - from.arrivalMs) / 1000, endMs: to.arrivalMs };
}

function summarizeSamples(samples: RideSample[]): RideTime {
  const { direction, stationIndex } = samples[0]!.from;
  return {
    directionId: direction.id,
    fromStationId: direction.stationIds[stationIndex]!,
    toStationId: direction.stationIds[stationIndex + 1]!,
    seconds: Math.round(calculateMedian(samples.map(({ seconds }) => seconds))),
    sampleCount: samples.length,
  };
}

/** Keeps the last hour of samples of each directed segment. */
export function createRideTimeWindow() {
  const samplesBySegment = new Map<string, RideSample[]>();

  return {
    addSample(sample: RideSample): void {
      const segmentKey = `${sample.from.direction.id}/${sample.from.stationIndex}`;
      samplesBySegment.set(segmentKey, [...(samplesBySegment.get(segmentKey) ?? []), sample]);
    },

    removeExpiredSamples(nowMs: number): void {
      for (const samples of samplesBySegment.values()) {
        while (samples[0] && nowMs - samples[0].endMs > SAMPLE_WINDOW_MS) samples.shift();
      }
    },

    getRideTimes(): RideTime[] {
      return [...samplesBySegment.values()]
        .filter((samples) => samples.length >= MIN_SAMPLE_COUNT)
        .map(summarizeSamples);
    },
  };
}
