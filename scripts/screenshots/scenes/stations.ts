import type { AppSession, Scene } from '../scene';
import { disruptRedLine, NIGHT_START_TIME, takeFeedDown, waitForText } from '../sceneSteps';

const PORTO = { lat: 41.1496, lon: -8.6109 };

async function openStations(app: AppSession): Promise<void> {
  await app.openApp('/');
  await waitForText(app, /^\d+:\d\d$/);
}

/** Waits until street routing has replaced the approximate walks. */
async function openWithWalks(app: AppSession): Promise<void> {
  await openStations(app);
  await waitForText(app, /^\d+\smin$/);
}

export const scenes: Scene[] = [
  {
    name: 'stations-favourites',
    isMain: true,
    favoriteStationIds: ['AM'],
    async setUp(app) {
      await disruptRedLine(app);
      await openWithWalks(app);
    },
  },
  { name: 'stations-no-favourites', setUp: openWithWalks },
  {
    name: 'stations-first-load',
    favoriteStationIds: ['AM'],
    async setUp(app) {
      await app.stubRelay('/arrivals', 'pending');
      await app.openApp('/');
    },
  },
  { name: 'stations-no-origin', isMain: true, location: { access: 'denied' }, setUp: openStations },
  {
    name: 'stations-location-not-asked',
    location: { access: 'undetermined' },
    setUp: openStations,
  },
  {
    name: 'stations-by-line',
    isMain: true,
    location: { access: 'denied' },
    async setUp(app) {
      await openStations(app);
      await app.page.mouse.move(160, 300);
      await app.page.mouse.wheel(0, 1520);
      await waitForText(app, 'Lumiar');
    },
  },
  { name: 'stations-far-origin', location: PORTO, setUp: openStations },
  {
    name: 'stations-address',
    isMain: true,
    settings: { originMode: 'address' },
    stores: {
      origin: {
        addressOrigin: {
          mode: 'address',
          label: 'Avenida Fontes Pereira de Melo 12',
          lat: 38.7277,
          lon: -9.1481,
          heading: null,
          updatedAt: '2026-11-20T18:00:00Z',
        },
      },
    },
    favoriteStationIds: ['MP'],
    setUp: openWithWalks,
  },
  {
    name: 'stations-search',
    async setUp(app) {
      await openStations(app);
      await app.page.getByRole('searchbox').fill('campo');
    },
  },
  {
    name: 'stations-no-match',
    async setUp(app) {
      await openStations(app);
      await app.page.getByRole('searchbox').fill('Belém');
    },
  },
  {
    name: 'stations-offline',
    isMain: true,
    async setUp(app) {
      await openWithWalks(app);
      await app.setOffline(true);
      await waitForText(app, app.translate('common.feed.offline'));
    },
  },
  {
    name: 'stations-feed-down',
    favoriteStationIds: ['AM'],
    async setUp(app) {
      await takeFeedDown(app);
      await app.openApp('/');
      await waitForText(app, app.translate('common.feed.down'));
    },
  },
  {
    name: 'stations-closed',
    isMain: true,
    favoriteStationIds: ['AM'],
    startTime: NIGHT_START_TIME,
    async setUp(app) {
      await app.sendCommand({ type: 'setNight', isEnabled: true });
      await app.openApp('/');
      await waitForText(app, app.translate('stations.metroClosed'));
    },
  },
  {
    name: 'stations-unexpected-error',
    async setUp(app) {
      await openWithWalks(app);
      // Station search normalizes the query while rendering.
      await app.page.evaluate('delete String.prototype.normalize');
      await app.page.getByRole('searchbox').fill('São');
      await waitForText(app, app.translate('common.unexpectedError.title'));
      app.errors.length = 0;
    },
  },
];
