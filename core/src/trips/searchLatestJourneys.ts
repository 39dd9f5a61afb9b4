import { HOUR_MS } from '../time';
import { getEndMs, getLatestStartMs, type Journey } from './journey';
import type { SearchGraph } from './searchGraph';
import { searchJourneys, type SearchOptions } from './searchJourneys';

/** Longer than any trip on the network, and shorter than the night closure. */
export const MAX_TRIP_DURATION_MS = 3 * HOUR_MS;

/**
 * Journeys that start at or after `departAtMs` and end by `arriveByMs`, including the one that
 * starts last. Leaving later never arrives sooner, so a binary search over the start time finds it.
 */
export function searchLatestJourneys(
  graph: SearchGraph,
  options: SearchOptions,
  arriveByMs: number,
): Journey[] {
  const journeys: Journey[] = [];
  let lowMs = Math.max(options.departAtMs, arriveByMs - MAX_TRIP_DURATION_MS);
  let highMs = arriveByMs;
  while (lowMs < highMs) {
    const departAtMs = lowMs + Math.floor((highMs - lowMs) / 2 / 1000) * 1000;
    const onTimeJourneys = searchJourneys(graph, { ...options, departAtMs }).filter(
      (journey) => getEndMs(journey) <= arriveByMs,
    );
    journeys.push(...onTimeJourneys);
    if (onTimeJourneys.length === 0) highMs = departAtMs;
    else lowMs = Math.max(...onTimeJourneys.map(getLatestStartMs)) + 1;
  }
  return journeys;
}
