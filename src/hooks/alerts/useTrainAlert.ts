import { getTrainStop, isAlertEnabled, type StoredAlert } from '@/services/alerts/storedAlert';
import { isSameTrainStop, type TrainStop } from '@/services/alerts/trainStop';
import { useAlertsStore } from '@/stores/alertsStore';

/** The active alert for one train at one platform. */
export function useTrainAlert(stop: TrainStop | undefined): StoredAlert | undefined {
  return useAlertsStore(
    ({ alerts }) =>
      stop &&
      alerts.find((alert) => isAlertEnabled(alert) && isSameTrainStop(getTrainStop(alert), stop)),
  );
}
