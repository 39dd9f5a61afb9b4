import type { AppSession, Scene } from '../scene';

async function openSettings(app: AppSession, expectedText: string) {
  await app.openApp('/settings');
  await app.page.getByText(expectedText).waitFor();
}

async function openSettingsRow(app: AppSession, title: string) {
  await openSettings(app, app.translate('settings.data.streets'));
  await app.page.getByText(title, { exact: true }).click();
}

export const scenes: Scene[] = [
  {
    name: 'settings-ready',
    isMain: true,
    setUp: (app) => openSettings(app, app.translate('settings.data.streets')),
  },
  {
    name: 'settings-streets-downloading',
    async setUp(app) {
      await app.stubRelay('/streets', 'pending');
      await openSettings(app, app.translate('common.streets.downloading'));
    },
  },
  {
    name: 'settings-streets-failed',
    async setUp(app) {
      await app.stubRelay('/streets', 'aborted');
      await openSettings(app, app.translate('common.streets.failed'));
    },
  },
  {
    name: 'settings-location-denied',
    location: { access: 'denied' },
    setUp: (app) => openSettings(app, app.translate('common.location.denied.title')),
  },
  {
    name: 'settings-starting-point',
    setUp: (app) => openSettingsRow(app, app.translate('settings.origin.typedAddress')),
  },
  {
    name: 'settings-address-not-found',
    async setUp(app) {
      await openSettingsRow(app, app.translate('settings.origin.typedAddress'));
      await app.page.getByRole('searchbox').fill('10 Downing Street');
      await app.page.getByText(app.translate('common.places.notFound')).waitFor();
    },
  },
  {
    name: 'settings-walking-pace',
    setUp: (app) => openSettingsRow(app, app.translate('settings.pace.title')),
  },
  {
    name: 'settings-delete-confirmation',
    isMain: true,
    setUp: (app) => openSettingsRow(app, app.translate('settings.deleteData.row')),
  },
  {
    name: 'settings-licences',
    setUp: (app) => openSettingsRow(app, app.translate('settings.licences.title')),
  },
];
