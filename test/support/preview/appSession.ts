import { createInstance } from 'i18next';
import type { Page } from 'playwright-core';
import { en } from '@/locales/en';
import { pt } from '@/locales/pt';
import type { Device } from './device';
import type { PreviewBackend } from './previewBackend';

/** With a cold cache, the first page waits for Metro to transform the whole app. */
export const APP_LOAD_TIMEOUT_MS = 300_000;

/** A `pending` request never gets a reply, and an `aborted` one fails as a network error. */
export type StubReply = { status?: number; json: unknown } | 'pending' | 'aborted';
export type AppSession = Awaited<ReturnType<typeof createAppSession>>;

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isNetworkFailure = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isNetworkFailure) errors.push(message.text());
  });
  return errors;
}

/** One rider's phone, with a simulator and relay of its own. */
export async function createAppSession(page: Page, backend: PreviewBackend, device: Device) {
  const resources = { en: { translation: en }, pt: { translation: pt } };

  return {
    ...backend,
    page,
    /** Uncaught exceptions and `console.error` calls so far. */
    errors: collectErrors(page),
    /** The app's strings in the device's language, for locators that work in both languages. */
    translate: await createInstance().init({
      resources,
      lng: device.locale,
      interpolation: { escapeValue: false },
    }),

    /** Launches the app at a deep link's path. A second call is a restart: stored data stays. */
    async openApp(path = '/'): Promise<void> {
      await page.goto(path, { timeout: APP_LOAD_TIMEOUT_MS });
      await page
        .locator('#root')
        .getByText(/\S/)
        .first()
        .waitFor({ state: 'attached', timeout: APP_LOAD_TIMEOUT_MS });
    },

    setOffline: (isOffline: boolean) => page.context().setOffline(isOffline),

    /** Replaces the relay's reply on every path that matches the glob `pathPattern`. */
    async stubRelay(pathPattern: string, reply: StubReply): Promise<void> {
      await page.route(backend.relayUrl + pathPattern, async (route) => {
        if (reply === 'aborted') await route.abort();
        else if (reply !== 'pending') await route.fulfill(reply);
      });
    },

    async stop(): Promise<void> {
      await page.context().close();
      await backend.stop();
    },
  };
}
