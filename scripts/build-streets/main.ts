import { parseArgs } from 'node:util';
import { parseBoundingBox } from './boundingBox';
import { buildStreets } from './buildStreets';

const USAGE =
  'Usage: npm run build:streets -- <extract.osm.pbf> [--output <file>] [--bbox <west,south,east,north>]';
const DEFAULT_OUTPUT_PATH = 'build/streets.json.gz';

/** `parseArgs` takes a separate value that starts with "-", as Lisbon's west does, for an option. */
function joinBoundingBoxArgument(args: string[]): string[] {
  const index = args.indexOf('--bbox');
  if (index === -1) return args;
  return [...args.slice(0, index), `--bbox=${args[index + 1] ?? ''}`, ...args.slice(index + 2)];
}

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    args: joinBoundingBoxArgument(process.argv.slice(2)),
    allowPositionals: true,
    options: { output: { type: 'string', default: DEFAULT_OUTPUT_PATH }, bbox: { type: 'string' } },
  });
  const [extractPath] = positionals;
  if (extractPath === undefined || positionals.length > 1) throw new Error(USAGE);

  await buildStreets({
    extractPath,
    outputPath: values.output,
    boundingBox: values.bbox === undefined ? undefined : parseBoundingBox(values.bbox),
    reportProgress: console.log,
  });
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
