import { findDirection, isAlertActive, type LeaveAlert } from '@bora/core';
import { z } from 'zod';
import { network } from '@/constants/network';
import { isAlertExpired, storedAlertSchema, type StoredAlert } from '@/services/alerts/storedAlert';
import { createPersistedStore } from './createPersistedStore';

const unconfirmedRequestSchema = z.object({
  alertId: z.string(),
  sentAtMs: z.number(),
  /** A request that is read from storage ended with the process that sent it. */
  isInFlight: z.boolean().transform((): boolean => false),
});
export type UnconfirmedRequest = z.infer<typeof unconfirmedRequestSchema>;

/** An app update can bring a network in which a stored alert's direction no longer exists. */
function isPlatformKnown({ stationId, directionId }: StoredAlert): boolean {
  return findDirection(network, directionId)?.stationIds.includes(stationId) ?? false;
}

export const useAlertsStore = createPersistedStore({
  name: 'alerts',
  version: 1,
  schema: z.object({
    /** Soonest first. */
    alerts: z.array(storedAlertSchema).transform((alerts) => alerts.filter(isPlatformKnown)),
    /** POSTs with no reply, whose alert the relay may hold although the phone does not. */
    unconfirmedRequests: z.array(unconfirmedRequestSchema).default([]),
    /** Former installIds whose deletion the relay has not confirmed yet. */
    deletedInstallIds: z.array(z.uuid()).default([]),
  }),
  createInitialState: () => ({ alerts: [], unconfirmedRequests: [], deletedInstallIds: [] }),
});

export function findStoredAlert(alertId: string): StoredAlert | undefined {
  return useAlertsStore.getState().alerts.find(({ id }) => id === alertId);
}

export function saveAlert(alert: StoredAlert): void {
  useAlertsStore.setState(({ alerts }) => ({
    alerts: [...alerts.filter(({ id }) => id !== alert.id), alert].sort(
      (left, right) => left.leaveAt.localeCompare(right.leaveAt) || left.id.localeCompare(right.id),
    ),
  }));
}

export function removeAlert(alertId: string): void {
  useAlertsStore.setState(({ alerts }) => ({ alerts: alerts.filter(({ id }) => id !== alertId) }));
}

/** Skips active alerts, so that a wrong device clock cannot lose one. */
export function removeExpiredAlerts(nowMs: number): void {
  for (const alert of useAlertsStore.getState().alerts) {
    if (!isAlertActive(alert) && isAlertExpired(alert, nowMs)) removeAlert(alert.id);
  }
}

/** Ignores a late reply about an alert that has since ended or been removed. */
export function applyRelayAlert({ id, state, trainId, leaveAt }: LeaveAlert): void {
  const alert = findStoredAlert(id);
  if (!alert || !isAlertActive(alert)) return;

  const isChanged = state !== alert.state || trainId !== alert.trainId || leaveAt !== alert.leaveAt;
  if (state === 'cancelled') removeAlert(id);
  else if (isChanged) saveAlert({ ...alert, state, trainId, leaveAt });
}

/** Queues the cancellation of an active alert for `syncAlerts`, and removes one that has ended. */
export function cancelAlert(alertId: string): void {
  const alert = findStoredAlert(alertId);
  if (alert && isAlertActive(alert)) saveAlert({ ...alert, isCancelPending: true });
  else removeAlert(alertId);
}

/** Empties the list and queues the deletion of the relay's copies for `syncAlerts`. */
export function deleteAllAlerts(installId: string): void {
  useAlertsStore.setState(({ deletedInstallIds }) => ({
    alerts: [],
    deletedInstallIds: [...deletedInstallIds, installId],
  }));
}

export function removeDeletedInstallId(installId: string): void {
  useAlertsStore.setState(({ deletedInstallIds }) => ({
    deletedInstallIds: deletedInstallIds.filter((id) => id !== installId),
  }));
}

export function saveUnconfirmedRequest(request: UnconfirmedRequest): void {
  useAlertsStore.setState(({ unconfirmedRequests }) => ({
    unconfirmedRequests: [
      ...unconfirmedRequests.filter(({ alertId }) => alertId !== request.alertId),
      request,
    ],
  }));
}

export function removeUnconfirmedRequest(alertId: string): void {
  useAlertsStore.setState(({ unconfirmedRequests }) => ({
    unconfirmedRequests: unconfirmedRequests.filter((request) => request.alertId !== alertId),
  }));
}
