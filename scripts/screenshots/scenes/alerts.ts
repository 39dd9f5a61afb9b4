import { HOUR_MS, leaveAlertSchema } from '@bora/core';
import { buildAlert, seedAlerts } from '../alertSteps';
import type { AppSession, Scene } from '../scene';
import { pressButton, waitForText } from '../sceneSteps';

function formatOffsetTime(app: AppSession, offsetMs: number): string {
  return new Date(app.getNowMs() + offsetMs).toISOString();
}

export const scenes: Scene[] = [
  {
    name: 'alert-card-active',
    isMain: true,
    favoriteStationIds: ['AM'],
    async setUp(app) {
      await seedAlerts(app, [buildAlert(app, { walkSeconds: 640 })]);
      await app.openApp('/');
      await waitForText(app, app.translate('alerts.card.leaveIn'));
    },
  },
  {
    name: 'alert-card-several',
    async setUp(app) {
      await app.sendCommand({ type: 'setLineState', lineId: 'D', state: 'disrupted' });
      const leaveAt = formatOffsetTime(app, 23.5 * HOUR_MS);
      await seedAlerts(app, [
        buildAlert(app, { directionId: 'D-AP', isWalkApproximate: true }),
        buildAlert(app, { stationId: 'SA', directionId: 'B-RA', trainId: null, leaveAt }),
      ]);
      await app.openApp('/');
      await waitForText(app, app.translate('alerts.card.leaveIn'));
    },
  },
  {
    name: 'alert-card-offline',
    async setUp(app) {
      await seedAlerts(app, [buildAlert(app)]);
      await app.openApp('/');
      await waitForText(app, app.translate('alerts.card.leaveIn'));
      await app.setOffline(true);
      await waitForText(app, app.translate('alerts.card.offline'));
    },
  },
  {
    name: 'alert-card-fired',
    isMain: true,
    favoriteStationIds: ['AM'],
    async setUp(app) {
      await seedAlerts(app, [buildAlert(app, { state: 'fired', walkSeconds: 840 })]);
      await app.openApp('/');
      await waitForText(app, app.translate('alerts.card.leaveNow'));
    },
  },
  {
    name: 'alert-notification',
    async setUp(app) {
      await app.openApp('/station/AM');
      const destination = 'Cais do Sodré';
      await pressButton(app, app.translate('stations.laterTrainTo', { destination }));
      const reply = app.page.waitForResponse((response) => response.status() === 201);
      await pressButton(app, app.translate('alerts.setup.setAlert'));
      const { leaveAt } = leaveAlertSchema.parse(await (await reply).json());
      await pressButton(app, app.translate('common.done'));
      await app.page.getByText(app.translate('alerts.cancelAlert')).waitFor({ state: 'detached' });
      await app.advanceClock((Date.parse(leaveAt) - app.getNowMs()) / 1000);
      await app.openApp('/');
      await waitForText(app, app.translate('notifications.leave_now_title'));
    },
  },
  {
    name: 'alert-list-states',
    isMain: true,
    async setUp(app) {
      await seedAlerts(app, [
        buildAlert(app),
        buildAlert(app, { directionId: 'D-AP', state: 'updated' }),
        buildAlert(app, { directionId: 'C-TE', isCancelPending: true }),
        buildAlert(app, { state: 'missed', leaveAt: formatOffsetTime(app, -HOUR_MS) }),
        buildAlert(app, { state: 'failed', leaveAt: formatOffsetTime(app, -HOUR_MS / 2) }),
      ]);
      await app.openApp('/settings');
      await waitForText(app, app.translate('alerts.statuses.failed'));
    },
  },
];
