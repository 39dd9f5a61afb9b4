import { ALERT_ID_LENGTH, leaveAlertSchema, type AlertRequest, type LeaveAlert } from '@bora/core';
import { getRandomBytes } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';
import { z } from 'zod';
import { RelayRefusalError, type RelayClient } from '@/services/relay/relayClient';

/** A 204 has no body, unlike the page with which a captive portal answers every request. */
const emptyBodySchema = z.literal('');

export const createAlertId = customRandom(urlAlphabet, ALERT_ID_LENGTH, getRandomBytes);

function ignoreNotFound(error: unknown): null {
  if (error instanceof RelayRefusalError && error.code === 'NOT_FOUND') return null;
  throw error;
}

export function postAlert(client: RelayClient, request: AlertRequest): Promise<LeaveAlert> {
  return client.sendRequest({ method: 'POST', url: '/alerts', data: request }, leaveAlertSchema);
}

/** Resolves to null when the relay has no such alert. */
export function fetchAlert(client: RelayClient, alertId: string): Promise<LeaveAlert | null> {
  return client.sendRequest({ url: `/alerts/${alertId}` }, leaveAlertSchema).catch(ignoreNotFound);
}

/** Resolves to null when the relay has no such alert. */
export function sendCancellation(client: RelayClient, alertId: string): Promise<LeaveAlert | null> {
  const request = { method: 'PATCH', url: `/alerts/${alertId}`, data: { state: 'cancelled' } };
  return client.sendRequest(request, leaveAlertSchema).catch(ignoreNotFound);
}

export async function deleteInstallAlerts(client: RelayClient, installId: string): Promise<void> {
  const request = { method: 'DELETE', url: '/alerts', params: { installId } };
  await client.sendRequest(request, emptyBodySchema);
}
