import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Network } from '@bora/core';
import { unzipSync } from 'fflate';
import { writeFileAtomically } from '../writeFileAtomically';
import type { GtfsFiles } from './gtfsTable';

/** Keys are base names, because some archives hold the tables inside a directory. */
export function readGtfsArchive(archivePath: string): GtfsFiles {
  try {
    const entries = Object.entries(unzipSync(readFileSync(archivePath)));
    return Object.fromEntries(entries.map(([name, bytes]) => [path.posix.basename(name), bytes]));
  } catch (error) {
    throw new Error(`${archivePath}: ${(error as Error).message}`, { cause: error });
  }
}

/** Compact JSON with one record per line, so that a timetable change gives a readable diff. */
function serializeNetwork(network: Network): string {
  return `${JSON.stringify(network).replace(/\},(?=\{"|"[^"]+":)/g, '},\n')}\n`;
}

export function writeNetwork(network: Network, outputPath: string): void {
  writeFileAtomically(outputPath, serializeNetwork(network));
}
