import {
  arrivalsSnapshotSchema,
  getArrivalTimeMs,
  getBoardableDirections,
  getDirection,
  groupBy,
  isArrivalFresh,
  loadNetwork,
  positionsSnapshotSchema,
  type Arrival,
} from '@bora/core';
import type { FeedSnapshot } from '../../relay/src/feed/feedSnapshot';

export type TrafficSnapshot = Pick<FeedSnapshot, 'arrivals' | 'positions'>;

const network = loadNetwork();
const platformKeys = network.stations.flatMap(({ id }) =>
  getBoardableDirections(network, id).map((direction) => `${id}/${direction.id}`),
);

function getStationIndex(directionId: string, stationId: string): number {
  return getDirection(network, directionId).stationIds.indexOf(stationId);
}

function groupArrivalsByPlatform({ arrivals: { arrivals } }: TrafficSnapshot): Arrival[][] {
  const groups = groupBy(arrivals, ({ stationId, directionId }) => `${stationId}/${directionId}`);
  return platformKeys.map((key) => groups.get(key) ?? []);
}

/** What holds for every snapshot, whatever the operator sent. */
export const SNAPSHOT_INVARIANTS: Record<string, (snapshot: TrafficSnapshot) => void> = {
  'matches the API schemas'({ arrivals, positions }) {
    expect(arrivalsSnapshotSchema.safeParse(arrivals).error).toBeUndefined();
    expect(positionsSnapshotSchema.safeParse(positions).error).toBeUndefined();
  },

  'lists no stale arrival'({ arrivals: { arrivals, updatedAt } }) {
    const pollMs = Date.parse(updatedAt!);
    expect(arrivals.filter((arrival) => !isArrivalFresh(arrival, pollMs))).toEqual([]);
  },

  'lists at most 3 trains a platform, soonest first'(snapshot) {
    const times = groupArrivalsByPlatform(snapshot).map((group) => group.map(getArrivalTimeMs));
    expect(times).toEqual(
      times.map((group) => group.toSorted((left, right) => left - right).slice(0, 3)),
    );
  },

  'ends each train beyond the station that lists it'({ arrivals: { arrivals } }) {
    const invalidArrivals = arrivals.filter(
      ({ directionId, stationId, destinationId }) =>
        getStationIndex(directionId, destinationId) <= getStationIndex(directionId, stationId),
    );
    expect(invalidArrivals).toEqual([]);
  },

  'has exactly one position for each train'({ arrivals: { arrivals }, positions: { positions } }) {
    const trainIds = new Set([...positions, ...arrivals].map(({ trainId }) => trainId));
    expect(positions.map(({ trainId }) => trainId)).toEqual([...trainIds]);
  },

  'positions each train between adjacent stations'({ positions: { positions } }) {
    const invalidPositions = positions.filter(
      ({ directionId, fromStationId, toStationId }) =>
        getStationIndex(directionId, toStationId) !==
        getStationIndex(directionId, fromStationId) + 1,
    );
    expect(invalidPositions).toEqual([]);
  },
};

/** The suite that real recordings and the simulator both pass while the whole network runs. */
export function defineFeedContract(getSnapshots: () => TrafficSnapshot[]): void {
  it.each(Object.entries(SNAPSHOT_INVARIANTS))('%s', (_name, checkInvariant) => {
    getSnapshots().forEach(checkInvariant);
  });

  it('lists 3 trains at each of the 104 station-direction pairs', () => {
    for (const snapshot of getSnapshots()) {
      const trainCounts = groupArrivalsByPlatform(snapshot).map(({ length }) => length);
      expect(trainCounts).toEqual(Array(104).fill(3));
    }
  });
}
