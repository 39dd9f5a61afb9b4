import type { DaySchedule, DayType, HeadwayBand, PlatformSchedule } from '@bora/core';
import { findArrivalSeconds, type DirectionTrips } from './compileDirections';

/** The largest difference between a timetabled train and its estimate from the bands. */
export const MAX_BAND_ERROR_SECONDS = 90;

/** Rounds up, so that a band never fits an extra train before the next band starts. */
function fitBand(times: number[]): HeadwayBand {
  const startSeconds = times[0]!;
  return [startSeconds, Math.ceil((times.at(-1)! - startSeconds) / (times.length - 1))];
}

function isEvenlySpaced(times: number[]): boolean {
  const [startSeconds, headwaySeconds] = fitBand(times);
  return times.every(
    (time, index) =>
      Math.abs(startSeconds + index * headwaySeconds - time) <= MAX_BAND_ERROR_SECONDS,
  );
}

/** Splits ascending `times` into evenly spaced runs; each run's last train starts the next. */
function compileHeadwayBands(times: number[]): HeadwayBand[] {
  const bands: HeadwayBand[] = [];
  let startIndex = 0;
  while (startIndex < times.length - 1) {
    let endIndex = times.length - 1;
    while (!isEvenlySpaced(times.slice(startIndex, endIndex + 1))) endIndex -= 1;
    bands.push(fitBand(times.slice(startIndex, endIndex + 1)));
    startIndex = endIndex;
  }
  return bands;
}

function compilePlatformSchedule(
  { direction, trips }: DirectionTrips,
  stationId: string,
  dayType: DayType,
): PlatformSchedule {
  // Short turns are left out, so a scheduled train can be ridden to any later station.
  const arrivalTimes = trips
    .filter((trip) => trip.dayTypes.includes(dayType))
    .filter((trip) => trip.stopTimes.at(-1)?.station.stop_id === direction.terminusStationId)
    .flatMap((trip) => findArrivalSeconds(trip, stationId) ?? []);
  if (arrivalTimes.length === 0) {
    throw new Error(
      `calendar.txt: no ${dayType} service calls at stop_id "${stationId}" in direction ${direction.id}`,
    );
  }
  const times = [...new Set(arrivalTimes)].sort((left, right) => left - right);
  return {
    firstTrainSeconds: Math.min(...times),
    lastTrainSeconds: Math.max(...times),
    headwayBands: compileHeadwayBands(times),
  };
}

export function compileDaySchedule(directions: DirectionTrips[], dayType: DayType): DaySchedule {
  const schedule: DaySchedule = {};
  for (const directionTrips of directions) {
    const { id, stationIds } = directionTrips.direction;
    schedule[id] = Object.fromEntries(
      stationIds
        .slice(0, -1)
        .map((stationId) => [
          stationId,
          compilePlatformSchedule(directionTrips, stationId, dayType),
        ]),
    );
  }
  return schedule;
}
