import { createTestDatabase } from '../testDatabase';
import { buildBackendUrls } from '../../../dev/stack/backend';
import { startMetro } from '../../../dev/stack/metro';
import { findFreePort } from '../../../dev/stack/ports';
import { writeSampleDataset } from '../../../dev/stack/streetDataset';
import { createAppSession, type AppSession } from './appSession';
import { launchBrowser } from './browser';
import { createDevicePage, STANDARD_PHONE, type Device } from './device';
import { startPreviewBackend, type PreviewBackendOptions } from './previewBackend';
import type { StorageSeed } from './storage';

export interface PreviewOptions {
  /** Defaults to the generated sample. */
  streetDatasetPath?: string;
  basemapPath?: string;
}

export interface SessionOptions extends StorageSeed {
  device?: Device;
  /** The ISO time on the relay's clock when the session starts. */
  startTime?: string;
}

export interface Preview {
  /** Sessions share ports, so stop each one before starting the next. */
  startSession(options?: SessionOptions): Promise<AppSession>;
  stop(): Promise<void>;
}

/** Starts Metro and Chromium for the dev stack, on free ports and with a temporary database. */
export async function startPreview(options: PreviewOptions = {}): Promise<Preview> {
  const cleanups: (() => Promise<void>)[] = [];
  async function stop(): Promise<void> {
    for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
  }

  try {
    const database = await createTestDatabase();
    cleanups.push(() => database.drop());
    const browser = await launchBrowser();
    cleanups.push(() => browser.close());

    const backendOptions: PreviewBackendOptions = {
      hostMode: 'localhost',
      relayPort: await findFreePort(),
      simulatorPort: await findFreePort(),
      databaseUrl: database.url,
      streetDatasetPath: options.streetDatasetPath ?? (await writeSampleDataset()),
      basemapPath: options.basemapPath,
    };
    const metro = await startMetro({
      ...buildBackendUrls(backendOptions),
      hostMode: 'localhost',
      port: await findFreePort(),
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    cleanups.push(() => metro.stop());

    return {
      async startSession({ device = STANDARD_PHONE, startTime, ...seed } = {}) {
        const page = await createDevicePage(browser, metro.url, device, seed);
        return createAppSession(page, await startPreviewBackend(backendOptions, startTime), device);
      },
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
