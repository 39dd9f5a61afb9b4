import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { zipSync } from 'fflate';
import { buildGtfsTables, encodeGtfsTables } from '../../support/gtfsBuilder';

const PREVIOUS_OUTPUT = 'previous output';

function runBuild(archive: Uint8Array | string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'bora-network-'));
  const archivePath = path.join(directory, 'gtfs.zip');
  const outputPath = path.join(directory, 'network.json');
  writeFileSync(archivePath, archive);
  writeFileSync(outputPath, PREVIOUS_OUTPUT);

  const scriptArguments = ['scripts/build-network/main.ts', archivePath, '--output', outputPath];
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', ...scriptArguments], {
    encoding: 'utf8',
  });
  const output = readFileSync(outputPath, 'utf8');
  rmSync(directory, { recursive: true });
  return { status, stderr, output };
}

describe('npm run build:network', () => {
  it('writes the network from an archive whose tables are in a directory', () => {
    const { output } = runBuild(zipSync({ gtfs: encodeGtfsTables(buildGtfsTables()) }));
    expect(JSON.parse(output).stations).toHaveLength(3);
  });

  it('fails on a file that is not an archive and keeps the previous output', () => {
    expect(runBuild('<html>Not found</html>')).toEqual({
      status: 1,
      stderr: expect.stringContaining('gtfs.zip: invalid zip data'),
      output: PREVIOUS_OUTPUT,
    });
  });
});
