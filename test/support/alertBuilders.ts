import { randomUUID } from 'node:crypto';
import {
  loadNetwork,
  type ActiveAlert,
  type AlertFeed,
  type AlertRequest,
  type Arrival,
  type Line,
  type PushPayload,
} from '@bora/core';
import { nanoid } from 'nanoid';
import { buildArrival, formatTestTime, NOW_MS } from './builders';

/** Train 21C reaches Alameda at 900 s, so the rider leaves at 420 s. */
const DEFAULT_TARGET = {
  stationId: 'AM',
  directionId: 'C-CS',
  trainId: '21C',
  walkSeconds: 420,
  bufferSeconds: 60,
};

export function buildActiveAlert(overrides: Partial<ActiveAlert> = {}): ActiveAlert {
  const leaveAtMs = NOW_MS + 420_000;
  return { ...DEFAULT_TARGET, id: nanoid(), leaveAtMs, state: 'scheduled', ...overrides };
}

export function buildAlertRequest(overrides: Partial<AlertRequest> = {}): AlertRequest {
  return {
    ...DEFAULT_TARGET,
    id: nanoid(),
    installId: randomUUID(),
    leaveAt: formatTestTime(420),
    pushToken: `apns:${nanoid()}`,
    ...overrides,
  };
}

export function buildPushPayload(overrides: Partial<PushPayload> = {}): PushPayload {
  return {
    alertId: nanoid(),
    kind: 'leave_now',
    stationId: DEFAULT_TARGET.stationId,
    directionId: DEFAULT_TARGET.directionId,
    trainArrivalAt: formatTestTime(900),
    expiresAt: formatTestTime(480),
    ...overrides,
  };
}

export interface FeedDescription {
  /** When the poll ran. Like `arrivalSeconds`, it counts from `NOW_MS`. */
  pollSeconds?: number;
  trains?: (Partial<Arrival> & { arrivalSeconds: number })[];
  greenLine?: Partial<Line>;
}

export function buildAlertFeed(description: FeedDescription = {}): AlertFeed {
  const { pollSeconds = 0, trains = [{ arrivalSeconds: 900 }], greenLine } = description;
  const updatedAt = formatTestTime(pollSeconds);
  const arrivals = trains.map(({ arrivalSeconds, ...overrides }) =>
    buildArrival({ etaSeconds: arrivalSeconds - pollSeconds, fetchedAt: updatedAt, ...overrides }),
  );
  const lines = loadNetwork().lines.map((line) =>
    line.id === 'C' ? { ...line, ...greenLine } : line,
  );
  return { arrivals: { updatedAt, arrivals }, status: { updatedAt, lines, notices: [] } };
}
