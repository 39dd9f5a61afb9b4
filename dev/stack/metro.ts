import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { BackendUrls } from './backend';
import type { HostMode } from './config';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
const STATUS_POLL_INTERVAL_MS = 250;

/** Runs the Expo CLI with no account, telemetry or download of its debugger. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

export interface MetroOptions extends BackendUrls {
  port: number;
  hostMode: HostMode;
  stdio: StdioOptions;
}

export interface Metro {
  url: string;
  /** Resolves to the exit code; null when a signal ended the process. */
  exited: Promise<number | null>;
  stop(): Promise<void>;
}

async function isResponding(metroUrl: string): Promise<boolean> {
  const response = await fetch(`${metroUrl}/status`).catch(() => null);
  return response?.ok ?? false;
}

/** Serves the dev entry to browsers and development builds. Resolves once Metro responds. */
export async function startMetro(options: MetroOptions): Promise<Metro> {
  const url = `http://localhost:${options.port}`;
  const flags = ['--dev-client', '--port', String(options.port), '--host', options.hostMode];
  const child = spawn(process.execPath, [EXPO_CLI_PATH, 'start', 'dev', ...flags], {
    cwd: REPOSITORY_DIRECTORY,
    stdio: options.stdio,
    env: {
      ...process.env,
      ...OFFLINE_EXPO_ENVIRONMENT,
      // A development bundle reads these at run time, so new ports leave Metro's cache valid.
      NODE_ENV: 'development',
      EXPO_PUBLIC_RELAY_URL: options.relayUrl,
      EXPO_PUBLIC_SIMULATOR_URL: options.simulatorUrl,
      EXPO_PUBLIC_BASEMAP_URL: options.basemapUrl,
    },
  });
  const exited = once(child, 'exit').then(() => child.exitCode);
  process.once('exit', () => child.kill());

  while (!(await isResponding(url))) {
    const exitStatus = child.exitCode ?? child.signalCode;
    if (exitStatus !== null) throw new Error(`Metro exited with ${exitStatus} while starting`);
    await setTimeout(STATUS_POLL_INTERVAL_MS);
  }

  async function stop(): Promise<void> {
    child.kill();
    await exited;
  }
  return { url, exited, stop };
}
