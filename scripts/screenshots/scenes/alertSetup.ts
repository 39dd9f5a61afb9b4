import { formatClockTime, getArrivalTimeMs } from '@bora/core';
import { buildAlert, seedAlerts } from '../alertSteps';
import type { AppSession, Scene } from '../scene';
import { pressButton, waitForText } from '../sceneSteps';

const SHEET_OPENING_MS = 1500;
const destination = 'Cais do Sodré';
const places = {
  home: { label: 'Rua Morais Soares 40', lat: 38.7329, lon: -9.1283 },
  work: { label: 'Avenida da Liberdade 110', lat: 38.7196, lon: -9.1443 },
  recentPlaces: [],
};

async function openSetup(app: AppSession, trainIndex = 2): Promise<void> {
  await app.openApp('/station/AM');
  const time = formatClockTime(getArrivalTimeMs(app.listArrivals('AM', 'C-CS')[trainIndex]!));
  await pressButton(app, app.translate('stations.train.alertButton', { time, destination }));
}

async function openLaterTrain(app: AppSession, clockTime?: string): Promise<void> {
  await app.openApp('/station/AM');
  await pressButton(app, app.translate('stations.laterTrainTo', { destination }));
  if (clockTime === undefined) return;
  await app.page.getByRole('radio', { name: app.translate('alerts.setup.chooseTime') }).click();
  await app.page.getByLabel(app.translate('alerts.setup.trainTime')).fill(clockTime);
  await app.page.getByLabel(app.translate('alerts.setup.trainTime')).blur();
}

async function submitAlert(app: AppSession, expectedText: string): Promise<void> {
  await openSetup(app);
  // A click during the slide-in would scroll the sheet's container to reach the button.
  await app.page.waitForTimeout(SHEET_OPENING_MS);
  await pressButton(app, app.translate('alerts.setup.setAlert'));
  await waitForText(app, expectedText);
}

async function openOriginPicker(app: AppSession): Promise<void> {
  await openLaterTrain(app);
  await pressButton(app, app.translate('alerts.setup.walkingFrom'));
  await waitForText(app, app.translate('alerts.origin.footnote'));
}

export const scenes: Scene[] = [
  { name: 'alert-setup-ready', isMain: true, setUp: openSetup },
  { name: 'alert-setup-unreachable', setUp: (app) => openSetup(app, 0) },
  { name: 'alert-setup-no-origin', location: { access: 'denied' }, setUp: openSetup },
  { name: 'alert-setup-later-train', setUp: openLaterTrain },
  { name: 'alert-setup-chosen-time', isMain: true, setUp: (app) => openLaterTrain(app, '07:30') },
  { name: 'alert-setup-outside-service', setUp: (app) => openLaterTrain(app, '04:00') },
  {
    name: 'alert-setup-line-closed',
    async setUp(app) {
      await openLaterTrain(app);
      await app.sendCommand({ type: 'setLineState', lineId: 'C', state: 'closed' });
      await waitForText(app, app.translate('alerts.problems.noTrains.title'));
    },
  },
  {
    name: 'alert-setup-limit',
    async setUp(app) {
      const directionIds = ['C-TE', 'D-AP', 'D-SS'];
      await seedAlerts(
        app,
        directionIds.map((directionId) => buildAlert(app, { directionId })),
      );
      await openSetup(app);
    },
  },
  {
    name: 'alert-setup-permission-denied',
    localStorage: { 'preview.notifications': JSON.stringify({ permission: 'denied' }) },
    setUp: (app) => submitAlert(app, app.translate('alerts.permission.title')),
  },
  {
    name: 'alert-setup-sending',
    async setUp(app) {
      await app.stubRelay('/alerts', 'pending');
      await submitAlert(app, app.translate('alerts.setup.sending'));
    },
  },
  {
    name: 'alert-setup-relay-error',
    async setUp(app) {
      await app.stubRelay('/alerts', 'aborted');
      await submitAlert(app, app.translate('alerts.failures.title'));
    },
  },
  {
    name: 'alert-setup-offline',
    async setUp(app) {
      await openSetup(app);
      await app.setOffline(true);
      await waitForText(app, app.translate('alerts.offline.message'));
    },
  },
  {
    name: 'alert-setup-set',
    isMain: true,
    setUp: (app) => submitAlert(app, app.translate('alerts.cancelAlert')),
  },
  { name: 'alert-setup-origin', stores: { places }, setUp: openOriginPicker },
  {
    name: 'alert-setup-from-home',
    stores: { places },
    async setUp(app) {
      await openOriginPicker(app);
      await app.page.getByRole('radio', { name: places.home.label }).click();
      await waitForText(app, app.translate('alerts.setup.buffer'));
    },
  },
  {
    name: 'alert-setup-route',
    async setUp(app) {
      await app.openApp('/trip?to=RO');
      await app.page
        .getByRole('button', { name: /\d\d:\d\d/ })
        .first()
        .click();
      await pressButton(app, app.translate('trip.detail.setAlert'));
      const longestBuffer = app.translate('common.duration.spokenMinutes', { count: 5 });
      await app.page.getByRole('radio', { name: longestBuffer }).click();
      await pressButton(app, app.translate('alerts.setup.laterTrain'));
    },
  },
];
