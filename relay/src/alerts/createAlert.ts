import {
  findStation,
  getBoardableDirections,
  MAX_ACTIVE_ALERT_COUNT,
  MAX_ALERT_LEAD_MS,
  type AlertRequest,
  type LeaveAlert,
} from '@bora/core';
import { parsePushToken } from '../push/pushGateways';
import { RelayError } from '../routes/relayError';
import { findRepeatedAlert, insertAlert } from './alertRepository';
import type { AlertsOptions } from './alertsContext';

/** A `leaveAt` that passed while the request was in transit is still accepted. */
const TRANSIT_TOLERANCE_MS = 3000;

function validateRequest(options: AlertsOptions, request: AlertRequest, leadMs: number): void {
  const { network, pushGateways } = options;
  const { stationId, directionId, leaveAt } = request;
  if (!findStation(network, stationId)) {
    const message = `stationId must be a known station, received ${stationId}`;
    throw new RelayError(400, 'INVALID_REQUEST', message);
  }
  if (!getBoardableDirections(network, stationId).some(({ id }) => id === directionId)) {
    const message = `directionId must be boardable at ${stationId}, received ${directionId}`;
    throw new RelayError(400, 'INVALID_REQUEST', message);
  }
  if (leadMs > MAX_ALERT_LEAD_MS) {
    const message = `leaveAt must be at most 24 h ahead, received ${leaveAt}`;
    throw new RelayError(400, 'INVALID_REQUEST', message);
  }
  const { platform } = parsePushToken(request.pushToken);
  if (!pushGateways[platform]) {
    const message = `pushToken is for ${platform}, which this relay is not configured for`;
    throw new RelayError(422, 'PUSH_PLATFORM_UNSUPPORTED', message);
  }
}

/** Stores the alert, or throws a `RelayError` that says why it is refused. */
export async function createAlert(
  options: AlertsOptions,
  request: AlertRequest,
): Promise<{ status: 'created' | 'repeated'; alert: LeaveAlert }> {
  const leadMs = Date.parse(request.leaveAt) - options.getNowMs();
  validateRequest(options, request, leadMs);

  if (leadMs < -TRANSIT_TOLERANCE_MS) {
    const alert = await findRepeatedAlert(options.pool, request);
    if (alert) return { status: 'repeated', alert };
    throw new RelayError(
      422,
      'TRAIN_UNREACHABLE',
      "This train can't be reached — pick a later one",
    );
  }

  const result = await insertAlert(options.pool, request);
  switch (result.status) {
    case 'limitReached': {
      const message = `You already have ${MAX_ACTIVE_ALERT_COUNT} active alerts. Cancel one first.`;
      throw new RelayError(409, 'ALERT_LIMIT_REACHED', message);
    }
    case 'idConflict':
      throw new RelayError(409, 'ALERT_ID_CONFLICT', 'id is already in use by another installId');
    default:
      return result;
  }
}
