import type { StoredAlert } from '@/services/alerts/storedAlert';
import { saveAlert } from '@/stores/alertsStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { addFakeAlertRoutes, type AlertRow } from '../../fakes/fakeAlertRoutes';
import { buildArrival } from '../builders';
import { buildStoredAlert } from './storedAlerts';
import { createTestApp, pressControl } from './testApp';

/** A test app whose relay takes alerts, with train 21C due at Alameda in 900 s (08:17). */
export function createAlertTestApp() {
  const app = createTestApp();
  const alertTable = addFakeAlertRoutes(app.relay);
  app.relay.feed.arrivals = [buildArrival({ etaSeconds: 900 })];

  return {
    ...app,
    alertTable,

    /** Leaves the state that setting an alert would, and returns the relay's row. */
    addAlert(overrides: Partial<StoredAlert> = {}): AlertRow {
      const alert = buildStoredAlert(overrides);
      const row = { ...alert, installId: useSettingsStore.getState().installId };
      app.push.permission = 'granted';
      saveAlert(alert);
      alertTable.rows.push(row);
      return row;
    },

    async openAlertSetup(buttonName: string | RegExp = /^Leave-now alert, .* Cais do Sodré/) {
      await app.launch('bora://station/AM');
      await pressControl(buttonName);
    },
  };
}
