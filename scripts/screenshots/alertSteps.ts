import { calculateLeaveTime, getArrivalTimeMs } from '@bora/core';
import { nanoid } from 'nanoid';
import type { StoredAlert } from '@/services/alerts/storedAlert';
import type { AppSession } from './scene';

const PLATFORM = { stationId: 'AM', directionId: 'C-CS' };

/** An alert for the third train that a platform lists, by default Alameda to Cais do Sodré. */
export function buildAlert(app: AppSession, overrides: Partial<StoredAlert> = {}): StoredAlert {
  const alert = { ...PLATFORM, walkSeconds: 420, bufferSeconds: 60, ...overrides };
  const arrival = app.listArrivals(alert.stationId, alert.directionId).at(-1)!;
  return {
    id: nanoid(),
    trainId: arrival.trainId,
    routeId: null,
    leaveAt: new Date(calculateLeaveTime(getArrivalTimeMs(arrival), alert)).toISOString(),
    createdAt: new Date(app.getNowMs() - 150_000).toISOString(),
    state: 'scheduled',
    ...alert,
  };
}

/** Stores `alerts` on the device. The relay does not answer, so their states stay as given. */
export async function seedAlerts(app: AppSession, alerts: StoredAlert[]): Promise<void> {
  await app.stubRelay('/alerts/*', 'aborted');
  // A phone that has set an alert already knows the relay's clock.
  const snapshotCache = { snapshots: {}, clockOffsetMs: app.getNowMs() - Date.now() };
  await app.page.addInitScript(
    (stores) => {
      localStorage.setItem('preview.notifications', JSON.stringify({ permission: 'granted' }));
      for (const [name, state] of Object.entries(stores)) {
        localStorage.setItem(`bora.${name}`, JSON.stringify({ state, version: 1 }));
      }
    },
    { alerts: { alerts }, snapshotCache },
  );
}
