import type { AppSession, Scene } from '../scene';
import { pressFirstButton, waitForText } from '../sceneSteps';

const places = {
  home: { label: 'Rua Morais Soares 120', neighbourhood: 'Arroios', lat: 38.7329, lon: -9.1316 },
  work: { label: 'Praça do Príncipe Real', lat: 38.7166, lon: -9.1486 },
  recentPlaces: [
    { label: 'Aeroporto', stationId: 'AP', lat: 38.76859, lon: -9.128328 },
    { label: 'Torre de Belém', neighbourhood: 'Belém', lat: 38.6916, lon: -9.216 },
  ],
};

async function planTripTo(app: AppSession, placeLabel = places.work.label) {
  await app.openApp('/trip');
  await pressFirstButton(app, placeLabel);
}

async function waitForRoutes(app: AppSession) {
  await waitForText(app, /\d – \d/);
  await app.page
    .getByText(app.translate('trip.route.approximateWalk'))
    .first()
    .waitFor({ state: 'detached' });
}

async function openFirstRoute(app: AppSession) {
  await waitForRoutes(app);
  await app.page
    .getByText(/\d – \d/)
    .first()
    .click();
  await waitForText(app, app.translate('trip.detail.setAlert'));
}

async function searchDestination(app: AppSession, query: string) {
  await app.openApp('/trip');
  await pressFirstButton(app, app.translate('trip.fields.to.placeholder'));
  await app.page.getByRole('searchbox').fill(query);
}

const tripScenes: Scene[] = [
  {
    name: 'trip-empty',
    isMain: true,
    async setUp(app) {
      await app.openApp('/trip');
      await waitForText(app, places.work.label);
    },
  },
  { name: 'trip-search', setUp: (app) => searchDestination(app, '') },
  {
    name: 'trip-suggestions',
    async setUp(app) {
      await searchDestination(app, 'saldanha');
      await waitForText(app, app.translate('common.places.precision.street'));
    },
  },
  {
    name: 'trip-address-not-found',
    async setUp(app) {
      await searchDestination(app, '10 Downing Street');
      await waitForText(app, app.translate('common.places.notFound'));
    },
  },
  {
    name: 'trip-results',
    isMain: true,
    async setUp(app) {
      await planTripTo(app);
      await waitForRoutes(app);
    },
  },
  {
    name: 'trip-arrive-by',
    async setUp(app) {
      await planTripTo(app);
      await app.page.getByRole('radio', { name: app.translate('trip.time.arriveBy') }).click();
      await waitForRoutes(app);
    },
  },
  {
    name: 'trip-walking-faster',
    async setUp(app) {
      await planTripTo(app, places.home.label);
      await waitForRoutes(app);
    },
  },
  {
    name: 'trip-no-route',
    async setUp(app) {
      await planTripTo(app, 'Torre de Belém');
      await waitForText(app, app.translate('trip.problems.destinationOutOfRange.message'));
    },
  },
  ...(['disrupted', 'closed'] as const).map((state) => ({
    name: `trip-line-${state}`,
    async setUp(app: AppSession) {
      await app.sendCommand({ type: 'setLineState', lineId: 'C', state });
      await app.openApp('/trip?to=BC');
      await waitForRoutes(app);
    },
  })),
  {
    name: 'trip-metro-closed',
    startTime: '2026-11-24T03:00:00Z',
    async setUp(app) {
      await app.sendCommand({ type: 'setNight', isEnabled: true });
      await app.openApp('/trip?to=OR');
      await waitForRoutes(app);
    },
  },
  {
    name: 'trip-offline',
    async setUp(app) {
      await planTripTo(app);
      await waitForRoutes(app);
      await app.setOffline(true);
      await waitForText(app, app.translate('common.feed.offline'));
    },
  },
];

const routeScenes: Scene[] = [
  {
    name: 'route-live',
    isMain: true,
    startTime: '2026-11-23T07:32:00Z',
    async setUp(app) {
      // Long enough for the relay to measure ride times.
      await app.advanceClock(1800);
      await planTripTo(app);
      await openFirstRoute(app);
    },
  },
  {
    name: 'route-scheduled',
    async setUp(app) {
      await planTripTo(app);
      await waitForRoutes(app);
      await app.setOffline(true);
      await waitForText(app, app.translate('common.feed.offline'));
      await openFirstRoute(app);
    },
  },
  {
    name: 'route-stops-expanded',
    async setUp(app) {
      await app.openApp('/trip?to=OR');
      await openFirstRoute(app);
      await app.page.locator('[aria-expanded]').first().click();
    },
  },
  {
    name: 'route-train-gone',
    async setUp(app) {
      await planTripTo(app);
      await openFirstRoute(app);
      await app.advanceClock(1200);
      await waitForText(app, app.translate('trip.detail.departed'));
    },
  },
  {
    name: 'route-alert-set',
    async setUp(app) {
      await planTripTo(app);
      await app.page.getByRole('radio', { name: app.translate('trip.time.arriveBy') }).click();
      await openFirstRoute(app);
      await pressFirstButton(app, app.translate('trip.detail.setAlert'));
      await pressFirstButton(app, app.translate('alerts.setup.setAlert'));
      await pressFirstButton(app, app.translate('common.done'));
    },
  },
];

export const scenes = [...tripScenes, ...routeScenes].map((scene): Scene => ({
  stores: { places },
  transitionMs: 2500,
  ...scene,
}));
