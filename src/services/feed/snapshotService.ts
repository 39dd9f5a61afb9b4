import {
  arrivalsSnapshotSchema,
  findDirection,
  findLine,
  positionsSnapshotSchema,
  rideTimesSnapshotSchema,
  statusSnapshotSchema,
  type ArrivalsSnapshot,
  type PositionsSnapshot,
  type RideTimesSnapshot,
  type StatusSnapshot,
} from '@bora/core';
import { network } from '@/constants/network';
import type { RelayClient } from '@/services/relay/relayClient';

export interface Snapshots {
  arrivals: ArrivalsSnapshot;
  positions: PositionsSnapshot;
  status: StatusSnapshot;
  rideTimes: RideTimesSnapshot;
}
export type SnapshotName = keyof Snapshots;

/** The relay can run a newer network than the app, so rows with unknown ids are dropped. */
function areIdsKnown(directionId: string, stationIds: string[]): boolean {
  const direction = findDirection(network, directionId);
  return stationIds.every((stationId) => direction?.stationIds.includes(stationId));
}

async function fetchArrivals(client: RelayClient): Promise<ArrivalsSnapshot> {
  const snapshot = await client.sendRequest({ url: '/arrivals' }, arrivalsSnapshotSchema);
  const arrivals = snapshot.arrivals.filter((arrival) =>
    areIdsKnown(arrival.directionId, [arrival.stationId, arrival.destinationId]),
  );
  return { ...snapshot, arrivals };
}

async function fetchPositions(client: RelayClient): Promise<PositionsSnapshot> {
  const snapshot = await client.sendRequest({ url: '/positions' }, positionsSnapshotSchema);
  const positions = snapshot.positions.filter(
    ({ directionId, fromStationId, toStationId, destinationId }) =>
      areIdsKnown(directionId, [fromStationId, toStationId, destinationId]),
  );
  return { ...snapshot, positions };
}

async function fetchStatus(client: RelayClient): Promise<StatusSnapshot> {
  const snapshot = await client.sendRequest({ url: '/status' }, statusSnapshotSchema);
  return { ...snapshot, lines: snapshot.lines.filter((line) => findLine(network, line.id)) };
}

function fetchRideTimes(client: RelayClient): Promise<RideTimesSnapshot> {
  return client.sendRequest({ url: '/ride-times' }, rideTimesSnapshotSchema);
}

const FETCHERS: { [Name in SnapshotName]: (client: RelayClient) => Promise<Snapshots[Name]> } = {
  arrivals: fetchArrivals,
  positions: fetchPositions,
  status: fetchStatus,
  rideTimes: fetchRideTimes,
};

export function fetchSnapshot<Name extends SnapshotName>(
  client: RelayClient,
  name: Name,
): Promise<Snapshots[Name]> {
  return FETCHERS[name](client);
}
