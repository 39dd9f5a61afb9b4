import { getTrainStop, isAlertEnabled, type StoredAlert } from '@/services/alerts/storedAlert';
import { isSameTrainStop, type TrainStop } from '@/services/alerts/trainStop';
import { useAlertsStore } from '@/stores/alertsStore';

function useStopAlert(stop: TrainStop | undefined, isMatch: (alert: StoredAlert) => boolean) {
  return useAlertsStore(
    ({ alerts }) =>
      stop && alerts.find((alert) => isMatch(alert) && isSameTrainStop(getTrainStop(alert), stop)),
  );
}

/** The active alert for one train at one platform. */
export function useTrainAlert(stop: TrainStop | undefined): StoredAlert | undefined {
  return useStopAlert(stop, isAlertEnabled);
}

export function useFiredTrainAlert(stop: TrainStop | undefined): StoredAlert | undefined {
  return useStopAlert(stop, ({ state }) => state === 'fired');
}
