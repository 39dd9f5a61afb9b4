import {
  getNetworkServiceWindow,
  isSnapshotFresh,
  type Network,
  type StatusSnapshot,
} from '@bora/core';

const OPENING_MARGIN_MS = 5 * 60_000;
/** The feed may empty once the last trains leave their terminals, a whole trip before the end. */
const CLOSING_MARGIN_MS = 40 * 60_000;

/** False at night and while the operator reports every line closed: an empty feed is then normal. */
export function isServiceExpected(
  network: Network,
  status: StatusSnapshot,
  nowMs: number,
): boolean {
  const areLinesClosed = status.lines.every(({ state }) => state === 'closed');
  if (areLinesClosed && isSnapshotFresh(status, nowMs)) return false;

  const { firstTrainMs, lastTrainMs } = getNetworkServiceWindow(network, nowMs);
  return nowMs >= firstTrainMs + OPENING_MARGIN_MS && nowMs <= lastTrainMs - CLOSING_MARGIN_MS;
}
