import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const CHROMIUM_ARGUMENTS = [
  // Software WebGL, for the map on a machine with no GPU.
  '--use-angle=swiftshader-webgl',
  '--enable-unsafe-swiftshader',
  // Nothing leaves this machine.
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  // Phones do not hint glyphs, and hinting changes the width of text.
  '--font-render-hinting=none',
];

function findChromiumPath(): string {
  const searchPath: string = process.env.PATH ?? '';
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    searchPath.split(path.delimiter).map((directory) => path.join(directory, name)),
  );
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find((candidate) => existsSync(candidate));
  if (!chromiumPath) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH');
  return chromiumPath;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromiumPath(), args: CHROMIUM_ARGUMENTS });
}
