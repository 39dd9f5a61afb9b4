import {
  calculateMedian,
  getArrivalTimeMs,
  getHeadwaySeconds,
  getServiceWindow,
  type Arrival,
  type LineState,
  type PlatformIds,
} from '@bora/core';
import { network } from '@/constants/network';
import { selectPlatformArrivals } from '@/services/departures/visibleArrivals';
import { getLineDirections } from '@/services/stations/lineDirections';

export type LineFrequency =
  | { kind: 'measured' | 'scheduled'; headwaySeconds: number }
  | { kind: 'beforeFirstTrain'; firstTrainMs: number }
  | { kind: 'noService' }
  | { kind: 'noLiveTimes' };

interface LineConditions {
  lineState: LineState | undefined;
  /** Null without live arrivals. */
  measuredHeadwaySeconds: number | null;
}

function listPlatforms(lineId: string): PlatformIds[] {
  return getLineDirections(lineId).flatMap(({ id: directionId, stationIds }) =>
    stationIds.slice(0, -1).map((stationId) => ({ stationId, directionId })),
  );
}

function listGapSeconds(sortedArrivals: Arrival[]): number[] {
  return sortedArrivals.flatMap((arrival, arrivalIndex) => {
    const nextArrival = sortedArrivals[arrivalIndex + 1];
    return nextArrival ? [(getArrivalTimeMs(nextArrival) - getArrivalTimeMs(arrival)) / 1000] : [];
  });
}

/** The median gap between consecutive listed trains, over the line's platforms. */
export function measureHeadwaySeconds(lineId: string, liveArrivals: Arrival[]): number | null {
  const gaps = listPlatforms(lineId).flatMap((platform) =>
    listGapSeconds(selectPlatformArrivals(liveArrivals, platform)),
  );
  return gaps.length > 0 ? calculateMedian(gaps) : null;
}

function getScheduledFrequency(lineId: string, nowMs: number): LineFrequency {
  const platforms = listPlatforms(lineId);
  const headways = platforms.flatMap(
    ({ stationId, directionId }) => getHeadwaySeconds(network, stationId, directionId, nowMs) ?? [],
  );
  if (headways.length > 0) return { kind: 'scheduled', headwaySeconds: calculateMedian(headways) };

  const firstTrainTimes = platforms.map(
    ({ stationId, directionId }) =>
      getServiceWindow(network, stationId, directionId, nowMs).firstTrainMs,
  );
  return { kind: 'beforeFirstTrain', firstTrainMs: Math.min(...firstTrainTimes) };
}

export function getLineFrequency(
  lineId: string,
  { lineState, measuredHeadwaySeconds }: LineConditions,
  nowMs: number,
): LineFrequency {
  if (measuredHeadwaySeconds !== null && lineState !== 'closed') {
    return { kind: 'measured', headwaySeconds: measuredHeadwaySeconds };
  }
  const scheduledFrequency = getScheduledFrequency(lineId, nowMs);
  if (scheduledFrequency.kind === 'beforeFirstTrain') return scheduledFrequency;
  if (lineState === 'closed') return { kind: 'noService' };
  // A disrupted line does not keep to its timetable.
  return lineState === 'disrupted' ? { kind: 'noLiveTimes' } : scheduledFrequency;
}
