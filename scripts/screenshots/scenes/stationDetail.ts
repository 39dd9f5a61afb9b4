import type { AppSession, Scene } from '../scene';
import { disruptRedLine, NIGHT_START_TIME, waitForText } from '../sceneSteps';

const COUNTDOWN_PATTERN = /^\d+:\d\d$/;
const ROUTED_WALK_PATTERN = /^\d+\smin \S/;

async function openStation(app: AppSession, stationId: string): Promise<void> {
  await app.openApp(`/station/${stationId}`);
  await waitForText(app, ROUTED_WALK_PATTERN);
}

export const scenes: Scene[] = [
  {
    name: 'station-interchange',
    isMain: true,
    favoriteStationIds: ['AM'],
    async setUp(app) {
      await disruptRedLine(app);
      await openStation(app, 'AM');
    },
  },
  { name: 'station-through', setUp: (app) => openStation(app, 'AR') },
  {
    name: 'station-terminal',
    location: { lat: 38.7089, lon: -9.1445 },
    setUp: (app) => openStation(app, 'CS'),
  },
  {
    name: 'station-no-live-times',
    async setUp(app) {
      await app.sendCommand({ type: 'setStationEmpty', stationId: 'AR', isEmpty: true });
      await openStation(app, 'AR');
      await waitForText(app, app.translate('stations.noTrains.noLiveTimes'));
    },
  },
  {
    name: 'station-short-turn',
    isMain: true,
    location: { lat: 38.7527, lon: -9.1571 },
    setUp: (app) => openStation(app, 'CU'),
  },
  {
    name: 'station-held',
    async setUp(app) {
      const trainId = app.listArrivals('AR', 'C-CS')[1]?.trainId ?? '';
      await app.sendCommand({ type: 'setTrainHeld', trainId, isHeld: true });
      await app.advanceClock(150);
      await openStation(app, 'AR');
      await waitForText(app, app.translate('stations.train.held'));
    },
  },
  {
    name: 'station-notice',
    async setUp(app) {
      await disruptRedLine(app);
      await openStation(app, 'OL');
      await app.page.getByRole('button', { name: /Red line delays since/ }).click();
    },
  },
  {
    name: 'station-line-closed',
    async setUp(app) {
      await app.sendCommand({ type: 'setLineState', lineId: 'D', state: 'closed' });
      await openStation(app, 'OL');
    },
  },
  {
    name: 'station-approximate-walk',
    async setUp(app) {
      await app.stubRelay('/streets', 'aborted');
      await app.openApp('/station/AR');
      await waitForText(app, COUNTDOWN_PATTERN);
    },
  },
  {
    name: 'station-no-origin',
    location: { access: 'denied' },
    async setUp(app) {
      await app.openApp('/station/AV');
      await waitForText(app, COUNTDOWN_PATTERN);
    },
  },
  {
    name: 'station-offline',
    async setUp(app) {
      await openStation(app, 'AR');
      await app.setOffline(true);
      await waitForText(app, app.translate('common.feed.offline'));
    },
  },
  {
    name: 'station-closed',
    startTime: NIGHT_START_TIME,
    async setUp(app) {
      await app.sendCommand({ type: 'setNight', isEnabled: true });
      await openStation(app, 'AR');
    },
  },
  { name: 'station-not-found', setUp: (app) => app.openApp('/station/unknown') },
];
