import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from '../../dev/stack/metro';
import type { ExportedBundle } from './bundleRules';

const EXPORT_ENVIRONMENT = {
  ...OFFLINE_EXPO_ENVIRONMENT,
  // These bundles are only inspected, so the relay's address need not resolve.
  EXPO_PUBLIC_RELAY_URL: 'https://relay.invalid',
  // Metro caches the inlined address under TMPDIR, where a real build must not find it.
  TMPDIR: path.join(os.tmpdir(), 'bora-check-bundles'),
};

const sourceMapSchema = z.object({ sources: z.array(z.string()).min(1) });

function findFile(directory: string, suffix: string): string {
  const filePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  const filePath = filePaths.find((candidate) => candidate.endsWith(suffix));
  if (!filePath) throw new Error(`${directory} holds no ${suffix} file`);
  return path.join(directory, filePath);
}

/** Exports the production entry as store builds ship it: with a separate source map. */
export function exportBundle(platform: string): ExportedBundle {
  const outputDirectory = `build/bundles/${platform}`;
  const flags = ['--platform', platform, '--output-dir', outputDirectory, '--source-maps'];
  mkdirSync(EXPORT_ENVIRONMENT.TMPDIR, { recursive: true });
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', ...flags], {
    stdio: 'inherit',
    env: { ...process.env, ...EXPORT_ENVIRONMENT },
  });

  const sourceMapJson = readFileSync(findFile(outputDirectory, '.hbc.map'), 'utf8');
  return {
    bytecodeBytes: statSync(findFile(outputDirectory, '.hbc')).size,
    sourcePaths: sourceMapSchema.parse(JSON.parse(sourceMapJson)).sources,
  };
}
