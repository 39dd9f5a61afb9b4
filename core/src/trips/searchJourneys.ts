import type { WalkEstimate } from '../models';
import { findRide, getRideLineId, TRANSFER_SECONDS, type Journey, type Ride } from './journey';
import type { SearchGraph } from './searchGraph';

export interface SearchOptions {
  /** Each first line is searched alone, so that a faster one does not prune the alternatives. */
  firstLineId: string;
  departAtMs: number;
  /** Arrivals on one line that differ by no more than this tie, and the shorter walk wins. */
  toleranceMs: number;
}

/** A way to be on a platform of `stationId`, ready to board, at `readyMs`. */
interface Label {
  stationId: string;
  readyMs: number;
  accessWalk: WalkEstimate;
  rides: Ride[];
}

function isBetterLabel(label: Label, other: Label | undefined, toleranceMs: number): boolean {
  if (!other) return true;
  const extraWalkSeconds = label.accessWalk.seconds - other.accessWalk.seconds;
  const isTie = Math.abs(label.readyMs - other.readyMs) <= toleranceMs;
  return isTie && extraWalkSeconds !== 0 ? extraWalkSeconds < 0 : label.readyMs < other.readyMs;
}

function canBoardLine(label: Label, lineId: string, firstLineId: string): boolean {
  const previousRide = label.rides.at(-1);
  return previousRide ? lineId !== getRideLineId(previousRide) : lineId === firstLineId;
}

/** Adds one ride to `labels`, keeping the best result for each station and arriving line. */
function extendLabels(
  graph: SearchGraph,
  labels: Label[],
  bestReadyMsByStationId: Map<string, number>,
  { firstLineId, toleranceMs }: SearchOptions,
): Label[] {
  const nextLabels = new Map<string, Label>();
  for (const label of labels) {
    for (const section of graph.sectionsByStationId.get(label.stationId) ?? []) {
      const { lineId, stationIds } = section.service.direction;
      const stationId = stationIds[section.toIndex]!;
      const bestReadyMs = bestReadyMsByStationId.get(stationId) ?? Infinity;
      if (label.readyMs >= bestReadyMs || !canBoardLine(label, lineId, firstLineId)) continue;

      const ride = findRide(section, label.readyMs);
      if (!ride) continue;
      const readyMs = ride.endMs + TRANSFER_SECONDS * 1000;
      if (readyMs >= bestReadyMs) continue;

      const key = `${stationId} ${lineId}`;
      const nextLabel = { ...label, stationId, readyMs, rides: [...label.rides, ride] };
      if (isBetterLabel(nextLabel, nextLabels.get(key), toleranceMs))
        nextLabels.set(key, nextLabel);
    }
  }
  return [...nextLabels.values()];
}

/**
 * A round-based earliest-arrival search (RAPTOR): round n finds the journeys with n rides that
 * reach a station sooner than any with fewer. The result always includes the fastest journey.
 */
export function searchJourneys(graph: SearchGraph, options: SearchOptions): Journey[] {
  const journeys: Journey[] = [];
  const bestReadyMsByStationId = new Map<string, number>();
  let labels = graph.accessWalks.map((accessWalk): Label => {
    const readyMs = options.departAtMs + accessWalk.seconds * 1000;
    return { stationId: accessWalk.stationId, readyMs, accessWalk, rides: [] };
  });

  while (labels.length > 0) {
    labels = extendLabels(graph, labels, bestReadyMsByStationId, options);
    for (const { stationId, readyMs, accessWalk, rides } of labels) {
      const bestReadyMs = bestReadyMsByStationId.get(stationId) ?? Infinity;
      bestReadyMsByStationId.set(stationId, Math.min(bestReadyMs, readyMs));
      const egressWalk = graph.egressWalks.find((walk) => walk.stationId === stationId);
      if (egressWalk) journeys.push({ accessWalk, rides, egressWalk });
    }
  }
  return journeys;
}
