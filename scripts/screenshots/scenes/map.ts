import type { AppSession, Scene } from '../scene';
import { pressFirstButton } from '../sceneSteps';

/** Tiles and labels are drawn in software here. */
const MAP_TRANSITION_MS = 4000;

const ADDRESS_ORIGIN = {
  mode: 'address',
  label: 'Praça do Príncipe Real',
  lat: 38.7166,
  lon: -9.1485,
  heading: null,
  updatedAt: '2026-11-23T08:00:00.000Z',
};

async function openMap(app: AppSession): Promise<void> {
  await app.openApp('/map');
  await app.page.locator('canvas').waitFor();
  await app.page.getByText(app.translate('map.noTrains.loading')).waitFor({ state: 'hidden' });
}

async function showNetwork(app: AppSession): Promise<void> {
  await openMap(app);
  await pressFirstButton(app, app.translate('map.fitNetwork'));
}

function selectMode(app: AppSession, mode: 'map' | 'diagram'): Promise<void> {
  return app.page.getByRole('radio', { name: app.translate(`map.modes.${mode}`) }).click();
}

async function openDiagram(app: AppSession): Promise<void> {
  await openMap(app);
  await selectMode(app, 'diagram');
}

/** A marker on the diagram is an element, so it can be found without reading the map's canvas. */
async function selectTrainOnDiagram(app: AppSession): Promise<void> {
  await openDiagram(app);
  const arrival = app.listArrivals('AN', 'C-CS').find(({ etaSeconds }) => etaSeconds > 45)!;
  const box = (await app.page.getByTestId(`diagram-train-${arrival.trainId}`).boundingBox())!;
  await app.page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
  const title = app.translate('map.train.destination', { destination: 'Cais do Sodré' });
  await app.page.getByText(title).waitFor();
}

async function disruptLines(app: AppSession): Promise<void> {
  await app.sendCommand({ type: 'setLineState', lineId: 'D', state: 'disrupted' });
  await app.sendCommand({ type: 'setLineState', lineId: 'B', state: 'closed' });
}

async function openWalk(app: AppSession): Promise<void> {
  await app.openApp('/station/AM');
  await pressFirstButton(
    app,
    new RegExp(app.translate('stations.walk.spoken', { duration: '.*' })),
  );
  await app.page.getByText(app.translate('map.walk.title', { station: 'Alameda' })).waitFor();
}

const mapScenes: Scene[] = [
  { name: 'map-nearby', isMain: true, setUp: openMap },
  { name: 'map-network', setUp: showNetwork },
  {
    name: 'map-train-selected',
    isMain: true,
    async setUp(app) {
      await selectTrainOnDiagram(app);
      await selectMode(app, 'map');
    },
  },
  {
    name: 'map-no-tiles',
    async setUp(app) {
      await app.page.route('**/basemap.pmtiles', (route) => route.abort());
      await showNetwork(app);
    },
  },
  {
    name: 'map-no-location',
    location: { access: 'denied' },
    async setUp(app) {
      await openMap(app);
      await pressFirstButton(app, app.translate('map.locate.gps'));
    },
  },
  {
    name: 'map-address',
    settings: { originMode: 'address' },
    stores: { origin: { addressOrigin: ADDRESS_ORIGIN } },
    setUp: openMap,
  },
  {
    name: 'map-disrupted',
    async setUp(app) {
      await disruptLines(app);
      await showNetwork(app);
    },
  },
  {
    name: 'map-offline',
    async setUp(app) {
      await openMap(app);
      await app.page.waitForTimeout(MAP_TRANSITION_MS);
      await app.setOffline(true);
      await app.page.getByText(app.translate('common.feed.offline')).waitFor();
    },
  },
  {
    name: 'map-metro-closed',
    startTime: '2026-11-23T03:00:00Z',
    async setUp(app) {
      await app.sendCommand({ type: 'setNight', isEnabled: true });
      await showNetwork(app);
    },
  },
  { name: 'walk-streets', isMain: true, setUp: openWalk },
  {
    name: 'walk-approximate',
    async setUp(app) {
      await app.stubRelay('/streets', 'aborted');
      await openWalk(app);
    },
  },
];

export const scenes: Scene[] = [
  ...mapScenes.map((scene) => ({ ...scene, transitionMs: MAP_TRANSITION_MS })),
  { name: 'diagram-network', isMain: true, setUp: openDiagram },
  { name: 'diagram-train-selected', setUp: selectTrainOnDiagram },
  {
    name: 'diagram-zoomed',
    async setUp(app) {
      await openDiagram(app);
      await app.page.mouse.dblclick(190, 500, { delay: 40 });
    },
  },
  {
    name: 'diagram-disrupted',
    async setUp(app) {
      await disruptLines(app);
      await openDiagram(app);
    },
  },
  {
    name: 'trains-list',
    async setUp(app) {
      await app.openApp('/trains');
      await app.page
        .getByText(/\d:\d\d/)
        .first()
        .waitFor();
    },
  },
];
