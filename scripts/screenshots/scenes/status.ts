import type { AppSession, Scene } from '../scene';
import { disruptRedLine, NIGHT_START_TIME, takeFeedDown, waitForText } from '../sceneSteps';

async function openStatus(app: AppSession): Promise<void> {
  await app.openApp('/lines');
  await waitForText(app, /· .*\d\d:\d\d$/);
}

export const scenes: Scene[] = [
  { name: 'status-normal', setUp: openStatus },
  {
    name: 'status-disrupted',
    isMain: true,
    async setUp(app) {
      await disruptRedLine(app);
      await openStatus(app);
    },
  },
  {
    name: 'status-closed',
    async setUp(app) {
      await app.sendCommand({ type: 'setLineState', lineId: 'B', state: 'closed' });
      await openStatus(app);
    },
  },
  {
    name: 'status-night',
    startTime: NIGHT_START_TIME,
    async setUp(app) {
      await app.sendCommand({ type: 'setNight', isEnabled: true });
      await openStatus(app);
    },
  },
  {
    name: 'status-refreshing',
    async setUp(app) {
      await openStatus(app);
      await app.stubRelay('/status', 'pending');
      await app.page.getByRole('button', { name: app.translate('status.refresh') }).click();
    },
  },
  {
    name: 'status-stale',
    async setUp(app) {
      await disruptRedLine(app);
      await takeFeedDown(app);
      await openStatus(app);
    },
  },
  {
    name: 'status-offline',
    async setUp(app) {
      await openStatus(app);
      await app.setOffline(true);
      await waitForText(app, app.translate('common.feed.offline'));
    },
  },
];
