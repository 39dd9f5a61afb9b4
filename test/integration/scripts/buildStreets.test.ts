import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { parseStreetDataset } from '@bora/core';
import { parseBoundingBox } from '../../../scripts/build-streets/boundingBox';
import { buildStreets } from '../../../scripts/build-streets/buildStreets';
import { buildNode, buildWay } from '../../support/streets/osmBuilders';
import { encodePbf } from '../../support/streets/pbfWriter';

const ELEMENTS = [
  ...buildWay('0,0 100,0', { name: 'Rua Augusta' }),
  ...buildWay('0,9000 100,9000', { name: 'Rua do Norte' }),
];
const STREET_NAMES = ['Rua Augusta', 'Rua do Norte'];
const EXTRACT = encodePbf(ELEMENTS);

let directory: string;
let extractPath: string;
let outputPath: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(os.tmpdir(), 'bora-streets-'));
  extractPath = path.join(directory, 'extract.osm.pbf');
  outputPath = path.join(directory, 'streets.json.gz');
});

afterEach(() => rmSync(directory, { recursive: true }));

function buildFromBytes(bytes: Uint8Array | string, options = {}): Promise<void> {
  writeFileSync(extractPath, bytes);
  return buildStreets({ extractPath, outputPath, reportProgress: () => {}, ...options });
}

function readStreetNames(): string[] {
  return parseStreetDataset(gunzipSync(readFileSync(outputPath)).toString()).gazetteer.names.sort();
}

describe('buildStreets', () => {
  it.each([
    ['zlib blocks', EXTRACT],
    ['uncompressed blocks', encodePbf(ELEMENTS, { isCompressed: false })],
    ['ways before their nodes', encodePbf([...ELEMENTS].reverse())],
  ])('reads an extract with %s', async (_description, bytes) => {
    await buildFromBytes(bytes);
    expect(readStreetNames()).toEqual(STREET_NAMES);
  });

  it('reports progress', async () => {
    const reportProgress = jest.fn();
    await buildFromBytes(EXTRACT, { reportProgress });
    expect(reportProgress).toHaveBeenCalledWith('Reading ways: 100 %');
  });

  it.each([
    ['an empty file', '', 'not an .osm.pbf file'],
    ['OSM XML', '<?xml version="1.0"?><osm version="0.6"></osm>', 'not an .osm.pbf file'],
    ['a truncated file', EXTRACT.subarray(0, -5), 'the file is truncated'],
    ['a damaged block', Buffer.from(EXTRACT).fill(0, EXTRACT.length - 8), 'cannot be decoded'],
    ['a file without ways', encodePbf([buildNode([0, 0])]), 'no walkable ways'],
  ])('refuses %s', async (_description, bytes, expectedMessage) => {
    await expect(buildFromBytes(bytes)).rejects.toThrow(expectedMessage);
  });

  it('refuses a bounding box that contains no street', async () => {
    const boundingBox = parseBoundingBox('0,0,1,1');
    await expect(buildFromBytes(EXTRACT, { boundingBox })).rejects.toThrow('inside --bbox');
  });

  it('keeps the previous output after a failure', async () => {
    await buildFromBytes(EXTRACT);
    await expect(buildFromBytes(EXTRACT.subarray(0, -5))).rejects.toThrow();
    expect(readStreetNames()).toEqual(STREET_NAMES);
  });
});

describe('build:streets command', () => {
  function runCommand(...options: string[]) {
    const scriptArguments = ['scripts/build-streets/main.ts', extractPath, '--output', outputPath];
    return spawnSync(process.execPath, ['--import', 'tsx', ...scriptArguments, ...options], {
      encoding: 'utf8',
    });
  }

  it('keeps only what is inside --bbox', () => {
    writeFileSync(extractPath, EXTRACT);
    runCommand('--bbox', '-9.2,38.7,-9.1,38.75');
    expect(readStreetNames()).toEqual(['Rua Augusta']);
  });

  it('exits with status 1 and names a missing file', () => {
    expect(runCommand()).toMatchObject({ status: 1, stderr: expect.stringContaining(extractPath) });
  });
});

describe('parseBoundingBox', () => {
  it.each(['', '1,2,3', 'a,b,c,d', '3,2,1,4', '0,0,1,91', ',,1,1'])('refuses "%s"', (text) => {
    expect(() => parseBoundingBox(text)).toThrow('--bbox must be west,south,east,north');
  });
});
