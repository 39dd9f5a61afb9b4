import { fetchAlert, sendCancellation, deleteInstallAlerts } from '@/services/alerts/alertService';
import { isAlertEnabled, isAlertExpired, type StoredAlert } from '@/services/alerts/storedAlert';
import type { RelayClient } from '@/services/relay/relayClient';
import { getNowMs } from '@/services/relay/serverClock';
import {
  applyRelayAlert,
  removeAlert,
  removeDeletedInstallId,
  removeUnconfirmedRequest,
  useAlertsStore,
  type UnconfirmedRequest,
} from './alertsStore';

/** A POST that has not reached the relay within this time never will. */
const MAX_REQUEST_TRANSIT_MS = 5 * 60 * 1000;

async function refreshAlert(client: RelayClient, alert: StoredAlert): Promise<void> {
  const relayAlert = await fetchAlert(client, alert.id);
  if (relayAlert) applyRelayAlert(relayAlert);
  else if (isAlertExpired(alert, getNowMs())) removeAlert(alert.id);
  else applyRelayAlert({ ...alert, state: 'failed' });
}

async function flushCancellation(client: RelayClient, alertId: string): Promise<void> {
  await sendCancellation(client, alertId);
  removeAlert(alertId);
}

async function rollBackRequest(client: RelayClient, request: UnconfirmedRequest): Promise<void> {
  // A cancellation can overtake its POST, so an early "not found" proves nothing.
  const isNotFoundFinal = getNowMs() - request.sentAtMs > MAX_REQUEST_TRANSIT_MS;
  const relayAlert = await sendCancellation(client, request.alertId);
  if (relayAlert || isNotFoundFinal) removeUnconfirmedRequest(request.alertId);
}

async function flushInstallDeletion(client: RelayClient, installId: string): Promise<void> {
  await deleteInstallAlerts(client, installId);
  removeDeletedInstallId(installId);
}

/** Sends the queued changes and reads the active alerts. What fails stays for the next call. */
export function syncAlerts(client: RelayClient): Promise<PromiseSettledResult<void>[]> {
  const { alerts, unconfirmedRequests, deletedInstallIds } = useAlertsStore.getState();
  const cancelledAlerts = alerts.filter((alert) => alert.isCancelPending);
  const abandonedRequests = unconfirmedRequests.filter((request) => !request.isInFlight);

  return Promise.allSettled([
    ...alerts.filter(isAlertEnabled).map((alert) => refreshAlert(client, alert)),
    ...cancelledAlerts.map(({ id }) => flushCancellation(client, id)),
    ...abandonedRequests.map((request) => rollBackRequest(client, request)),
    ...deletedInstallIds.map((installId) => flushInstallDeletion(client, installId)),
  ]);
}
