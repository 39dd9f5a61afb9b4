import type { AppSession, Scene } from '../scene';

const FIRST_LAUNCH = {
  settings: { isOnboarded: false },
  location: { access: 'undetermined' },
} as const;

async function chooseOnboardingOption(app: AppSession, key: 'useLocation' | 'useAddress' | 'skip') {
  await app.openApp();
  await app.page.getByRole('button', { name: app.translate(`onboarding.${key}`) }).click();
}

export const scenes: Scene[] = [
  { name: 'onboarding-first-view', isMain: true, ...FIRST_LAUNCH, setUp: (app) => app.openApp() },
  {
    name: 'onboarding-permission-denied',
    ...FIRST_LAUNCH,
    location: { access: 'denied' },
    async setUp(app) {
      await chooseOnboardingOption(app, 'useLocation');
      await app.page.getByText(app.translate('onboarding.refused.title')).waitFor();
    },
  },
  {
    name: 'onboarding-address-entry',
    ...FIRST_LAUNCH,
    async setUp(app) {
      await chooseOnboardingOption(app, 'useAddress');
      await app.page.getByRole('searchbox').fill('avenida a');
      await app.page.getByRole('button', { name: 'Avenida' }).first().waitFor();
    },
  },
  {
    name: 'onboarding-skipped',
    ...FIRST_LAUNCH,
    setUp: (app) => chooseOnboardingOption(app, 'skip'),
  },
];
