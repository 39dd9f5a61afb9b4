import { useRef } from 'react';
import { cancelAlert } from '@/stores/alertsStore';

const DOUBLE_TAP_INTERVAL_MS = 600;

/** For a list of alerts, in which the next one moves under the second press of a double tap. */
export function useAlertCancellation(): (alertId: string) => void {
  const cancelledAtMsRef = useRef(0);

  return function cancelListedAlert(alertId) {
    if (Date.now() - cancelledAtMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    cancelledAtMsRef.current = Date.now();
    cancelAlert(alertId);
  };
}
