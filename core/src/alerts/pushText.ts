import type { PushKind, PushPayload } from '../models';
import { getDirection, getStation, type Network } from '../network';
import { formatClockTime } from '../time';

/** The names of the native strings that the phone resolves in the rider's language. */
export function getPushTextKeys(kind: PushKind) {
  return { titleKey: `${kind}_title`, bodyKey: `${kind}_body` } as const;
}

/** The arguments of every push body, in order. Titles take none. */
export function getPushTextArguments(
  network: Network,
  payload: PushPayload,
): [trainClockTime: string, terminusName: string, stationName: string] {
  const { terminusStationId } = getDirection(network, payload.directionId);
  return [
    formatClockTime(Date.parse(payload.trainArrivalAt)),
    getStation(network, terminusStationId).name,
    getStation(network, payload.stationId).name,
  ];
}
