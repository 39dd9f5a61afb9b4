import { parseArgs } from 'node:util';
import { compileNetwork } from './compileNetwork';
import { readGtfsArchive, writeNetwork } from './networkFiles';
import { NETWORK_OVERRIDES } from './overrides';
import { readTimetable } from './readTimetable';

const USAGE = 'Usage: npm run build:network -- <gtfs.zip> [--output <file>]';
const DEFAULT_OUTPUT_PATH = 'core/src/network/network.json';

function buildNetwork(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string', default: DEFAULT_OUTPUT_PATH } },
  });
  const [archivePath] = positionals;
  if (archivePath === undefined || positionals.length > 1) throw new Error(USAGE);

  const network = compileNetwork(readTimetable(readGtfsArchive(archivePath)), NETWORK_OVERRIDES);
  writeNetwork(network, values.output);
  console.log(
    `Wrote ${values.output}: ${network.lines.length} lines, ${network.stations.length} stations`,
  );
}

try {
  buildNetwork();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
