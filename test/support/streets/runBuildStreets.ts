import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Returns the gzipped dataset. A child process is much faster than Jest or `--jitless`. */
export function runBuildStreets(extractPath: string): Buffer {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'bora-streets-'));
  const outputPath = path.join(directory, 'streets.json.gz');
  const scriptArguments = ['scripts/build-streets/main.ts', extractPath, '--output', outputPath];
  try {
    execFileSync(process.execPath, ['--import', 'tsx', ...scriptArguments]);
    return readFileSync(outputPath);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
