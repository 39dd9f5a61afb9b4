import type { Browser, Page } from 'playwright-core';
import { buildStorageEntries, type StorageSeed } from './storage';

export interface Device {
  viewport: { width: number; height: number };
  /** The status bar and the home bar. */
  insets: { top: number; bottom: number };
  locale: 'en-GB' | 'pt-PT';
}

export const STANDARD_PHONE: Device = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  locale: 'en-GB',
};

export const SMALL_PORTUGUESE_PHONE: Device = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
  locale: 'pt-PT',
};

/** A blank page in a new browser context, which the caller closes. */
export async function createDevicePage(
  browser: Browser,
  appUrl: string,
  device: Device,
  seed: StorageSeed,
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: appUrl,
    viewport: device.viewport,
    deviceScaleFactor: 2,
    locale: device.locale,
    storageState: {
      cookies: [],
      origins: [{ origin: appUrl, localStorage: buildStorageEntries(seed) }],
    },
  });
  const page = await context.newPage();
  const devtools = await context.newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  return page;
}
