import {
  isArrivalFresh,
  isSnapshotFresh,
  projectArrivals,
  type ProjectedArrival,
} from '../arrivals';
import type {
  Arrival,
  ArrivalsSnapshot,
  LineState,
  PlatformIds,
  RideTimesSnapshot,
  StatusSnapshot,
} from '../models';
import {
  getBoardableDirections,
  getHeadwaySeconds,
  getNetworkServiceWindow,
  type Network,
} from '../network';

/** The status feed may still report the night closure for this long after the first train. */
const OPENING_STATUS_LAG_MS = 2 * 60 * 1000;

export interface AlertFeed {
  arrivals: ArrivalsSnapshot;
  status: StatusSnapshot;
  rideTimes?: RideTimesSnapshot;
}

/** What fresh data says about one station and direction. Stale data is left out. */
export interface PlatformConditions {
  /** `normal` also when the status is stale, and during the ordinary night closure. */
  lineState: LineState;
  /** Listed and projected trains, soonest first. */
  trains: ProjectedArrival[];
  /** Time since the poll that listed `trains`. */
  snapshotAgeMs: number;
  terminusStationId: string;
  /** 0 outside service hours. */
  headwayMs: number;
}

/** The arrivals that may be treated as live: none while the feed is down. */
export function getFreshArrivals(snapshot: ArrivalsSnapshot, nowMs: number): Arrival[] {
  if (!isSnapshotFresh(snapshot, nowMs)) return [];
  return snapshot.arrivals.filter((arrival) => isArrivalFresh(arrival, nowMs));
}

function getLineState(network: Network, status: StatusSnapshot, lineId: string, nowMs: number) {
  const line = status.lines.find(({ id }) => id === lineId);
  if (!line || !isSnapshotFresh(status, nowMs)) return 'normal';

  // The rider of a first train leaves home while the line is still closed for the night.
  const isNightClosure =
    line.state === 'closed' &&
    line.noticeIds.length === 0 &&
    nowMs < getNetworkServiceWindow(network, nowMs).firstTrainMs + OPENING_STATUS_LAG_MS;
  return isNightClosure ? 'normal' : line.state;
}

/**
 * Returns a lookup that computes each platform once, however many alerts share it. The lookup
 * gives null for a platform that a network update has removed.
 */
export function createConditionsLookup(network: Network, feed: AlertFeed, nowMs: number) {
  const conditionsByPlatform = new Map<string, PlatformConditions | null>();
  const rideTimes = feed.rideTimes?.rideTimes;
  const arrivals = getFreshArrivals(feed.arrivals, nowMs);
  const { updatedAt } = feed.arrivals;
  const snapshotAgeMs = updatedAt === null ? Infinity : nowMs - Date.parse(updatedAt);

  function computeConditions({ stationId, directionId }: PlatformIds): PlatformConditions | null {
    const direction = getBoardableDirections(network, stationId).find(
      ({ id }) => id === directionId,
    );
    if (!direction) return null;
    return {
      lineState: getLineState(network, feed.status, direction.lineId, nowMs),
      trains: projectArrivals({ network, arrivals, stationId, directionId, rideTimes }),
      snapshotAgeMs,
      terminusStationId: direction.terminusStationId,
      headwayMs: (getHeadwaySeconds(network, stationId, directionId, nowMs) ?? 0) * 1000,
    };
  }

  return function getConditions(platform: PlatformIds): PlatformConditions | null {
    const key = `${platform.stationId}/${platform.directionId}`;
    const conditions = conditionsByPlatform.get(key) ?? computeConditions(platform);
    conditionsByPlatform.set(key, conditions);
    return conditions;
  };
}
