import { isAlertActive, type PushGateway, type PushPayload } from '@bora/core';
import { cancelScheduledNotificationAsync } from 'expo-notifications';
import { getTrainStop, type StoredAlert } from '@/services/alerts/storedAlert';
import { getNowMs } from '@/services/relay/serverClock';
import { useAlertsStore } from '@/stores/alertsStore';

/** A fired alert counts, because the relay can fire a moment before the local timer does. */
function isDeliverable(alert: StoredAlert): boolean {
  return !alert.isCancelPending && (isAlertActive(alert) || alert.state === 'fired');
}

function isUpcoming(alert: StoredAlert | undefined): boolean {
  return alert !== undefined && Date.parse(alert.leaveAt) > getNowMs();
}

function buildPayload(alert: StoredAlert): PushPayload {
  const { stationId, directionId, arrivalMs } = getTrainStop(alert);
  const trainArrivalAt = new Date(arrivalMs).toISOString();
  return {
    alertId: alert.id,
    kind: alert.trainId === null ? 'leave_unconfirmed' : 'leave_now',
    stationId,
    directionId,
    trainArrivalAt,
    expiresAt: trainArrivalAt,
  };
}

/**
 * Schedules, moves and cancels one local notification per stored alert. It sees a change only
 * while the app is open. Returns the function that stops it.
 */
export function mirrorAlerts(gateway: PushGateway): () => void {
  return useAlertsStore.subscribe((state, previousState) => {
    const alerts = state.alerts.filter(isDeliverable);
    const previousAlerts = previousState.alerts.filter(isDeliverable);

    for (const { id } of previousAlerts) {
      if (!alerts.some((alert) => alert.id === id)) void cancelScheduledNotificationAsync(id);
    }
    for (const alert of alerts) {
      const previousAlert = previousAlerts.find(({ id }) => id === alert.id);
      const isUndelivered = isUpcoming(alert) || isUpcoming(previousAlert);
      if (isUndelivered && alert.leaveAt !== previousAlert?.leaveAt) {
        void gateway.register().then((token) => gateway.deliver(token, buildPayload(alert)));
      }
    }
  });
}
