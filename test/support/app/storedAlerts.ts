import { createAlertId } from '@/services/alerts/alertService';
import type { StoredAlert } from '@/services/alerts/storedAlert';
import { useAlertsStore } from '@/stores/alertsStore';
import { formatTestTime } from '../builders';

/** Train 21C reaches Alameda at 900 s (08:17), so the rider leaves at 420 s (08:09). */
export function buildStoredAlert(overrides: Partial<StoredAlert> = {}): StoredAlert {
  return {
    id: createAlertId(),
    stationId: 'AM',
    directionId: 'C-CS',
    trainId: '21C',
    routeId: null,
    leaveAt: formatTestTime(420),
    walkSeconds: 420,
    bufferSeconds: 60,
    state: 'scheduled',
    createdAt: formatTestTime(-60),
    ...overrides,
  };
}

export function getStoredAlerts(): StoredAlert[] {
  return useAlertsStore.getState().alerts;
}
