import {
  getNetworkServiceWindow,
  HOUR_MS,
  isArrivalFresh,
  TRAIN_MATCH_TOLERANCE_MS,
  type Arrival,
  type Line,
  type RideTime,
  type StatusSnapshot,
  type TransitData,
  type TripQuery,
  type WalkEstimate,
} from '@bora/core';
import { network } from '@/constants/network';
import type { TripTime } from './tripTime';

/** The latest snapshots, however old they are. */
export interface TripFeed {
  isLive: boolean;
  arrivals: Arrival[];
  status: StatusSnapshot | undefined;
  rideTimes: RideTime[];
  nowMs: number;
}

/** A closure that was last confirmed longer ago than this no longer rules out a line. */
const MAX_STATUS_AGE_MS = HOUR_MS / 2;

/** The operator reports every line closed from about half an hour before the last train ends. */
function isNightClosure({ status, nowMs }: TripFeed): boolean {
  const { firstTrainMs, lastTrainMs } = getNetworkServiceWindow(network, nowMs);
  const isNight = nowMs < firstTrainMs || nowMs > lastTrainMs - HOUR_MS;
  const lines = status?.lines ?? [];
  return isNight && lines.length > 0 && lines.every(({ state }) => state === 'closed');
}

/** The line states that still say something about a trip at `tripMs`. */
function selectLineStates(feed: TripFeed, tripMs: number): Line[] {
  const { status, isLive, nowMs } = feed;
  if (!status?.updatedAt || nowMs - Date.parse(status.updatedAt) > MAX_STATUS_AGE_MS) return [];

  const isLaterServiceDay = tripMs > getNetworkServiceWindow(network, nowMs).lastTrainMs;
  if (isLaterServiceDay || isNightClosure(feed)) return [];
  // Without the feed, a lack of live times is no evidence that a disrupted line has stopped.
  return isLive ? status.lines : status.lines.filter(({ state }) => state === 'closed');
}

/** What the planner may rely on for a trip at `tripMs`: the schedule alone unless `isLive`. */
export function buildTransitData(feed: TripFeed, tripMs: number): TransitData {
  const lines = selectLineStates(feed, tripMs);
  if (!feed.isLive) return { network, lines, arrivals: [] };

  const arrivals = feed.arrivals.filter((arrival) => isArrivalFresh(arrival, feed.nowMs));
  return { network, lines, arrivals, rideTimes: feed.rideTimes };
}

/** Now, or the end of the timetable's service day when the operator has already closed. */
function getEarliestStartMs(feed: TripFeed): number {
  const { firstTrainMs, lastTrainMs } = getNetworkServiceWindow(network, feed.nowMs);
  const hasClosedEarly = feed.isLive && feed.nowMs >= firstTrainMs && isNightClosure(feed);
  return hasClosedEarly ? lastTrainMs + 1 : feed.nowMs;
}

export function createTripQuery(
  feed: TripFeed,
  time: TripTime,
  accessWalks: WalkEstimate[],
  egressWalks: WalkEstimate[],
): TripQuery {
  const tripMs = time.mode === 'now' ? feed.nowMs : time.timeMs;
  const earliestStartMs = getEarliestStartMs(feed);
  return {
    ...buildTransitData(feed, tripMs),
    accessWalks,
    egressWalks,
    departAtMs: time.mode === 'departAt' ? Math.max(tripMs, earliestStartMs) : earliestStartMs,
    arriveByMs: time.mode === 'arriveBy' ? tripMs : undefined,
    toleranceSeconds: TRAIN_MATCH_TOLERANCE_MS / 1000,
  };
}
