import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { loadNetwork } from '@bora/core';
import { buildSampleDataset } from '../streets/sampleDataset';

const BUILD_DIRECTORY = path.join(__dirname, '../../build');
const REAL_DATASET_PATH = path.join(BUILD_DIRECTORY, 'streets.json.gz');
export const SAMPLE_DATASET_PATH = path.join(BUILD_DIRECTORY, 'sample-streets.json.gz');

export async function writeSampleDataset(): Promise<string> {
  // Another dev stack may be reading the file, so it is replaced atomically.
  const temporaryPath = `${SAMPLE_DATASET_PATH}.${process.pid}`;
  await mkdir(BUILD_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, buildSampleDataset(loadNetwork()));
  await rename(temporaryPath, SAMPLE_DATASET_PATH);
  return SAMPLE_DATASET_PATH;
}

/** The output of `npm run build:streets` if it exists, else a newly generated sample. */
export async function resolveStreetDatasetPath(): Promise<string> {
  return existsSync(REAL_DATASET_PATH) ? REAL_DATASET_PATH : writeSampleDataset();
}
