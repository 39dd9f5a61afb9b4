import type { LineState, Notice, StatusSnapshot } from '@bora/core';
import { network } from '@/constants/network';

export interface LineStatus {
  lineId: string;
  /** Undefined until the relay has reported the line. */
  state: LineState | undefined;
  notices: Notice[];
}

export type StatusSummary =
  | { kind: 'unknown' | 'allNormal' | 'allClosed' }
  /** `affected` is a mix of disrupted and closed lines. */
  | { kind: 'disrupted' | 'closed' | 'affected'; lineCount: number };

function listActiveNotices({ notices, updatedAt }: StatusSnapshot): Notice[] {
  return notices.filter(
    ({ endsAt }) => !endsAt || !updatedAt || Date.parse(endsAt) > Date.parse(updatedAt),
  );
}

export function getLineStatus(snapshot: StatusSnapshot, lineId: string): LineStatus {
  const isReported = snapshot.updatedAt !== null;
  return {
    lineId,
    state: isReported ? snapshot.lines.find((line) => line.id === lineId)?.state : undefined,
    notices: listActiveNotices(snapshot).filter((notice) => notice.lineIds.includes(lineId)),
  };
}

function isAffected({ state }: Pick<LineStatus, 'state'>): boolean {
  return state === 'disrupted' || state === 'closed';
}

/** Every line of the network, the disrupted and closed ones first. */
export function listLineStatuses(snapshot: StatusSnapshot): LineStatus[] {
  const statuses = network.lines.map((line) => getLineStatus(snapshot, line.id));
  return [...statuses.filter(isAffected), ...statuses.filter((status) => !isAffected(status))];
}

export function summarizeStatuses(statuses: Pick<LineStatus, 'state'>[]): StatusSummary {
  if (statuses.every(({ state }) => state === 'normal')) return { kind: 'allNormal' };
  if (statuses.every(({ state }) => state === 'closed')) return { kind: 'allClosed' };

  const lineCount = statuses.filter(isAffected).length;
  const closedCount = statuses.filter(({ state }) => state === 'closed').length;
  if (lineCount === 0) return { kind: 'unknown' };
  if (closedCount === 0) return { kind: 'disrupted', lineCount };
  return { kind: closedCount === lineCount ? 'closed' : 'affected', lineCount };
}
