import { serialize } from 'node:v8';
import { gunzipSync } from 'node:zlib';
import {
  compileDataset,
  compressDataset,
} from '../../../scripts/build-streets/compile/compileDataset';
import { readExtract } from '../../../scripts/build-streets/osm/readExtract';
import type { CompiledExtract } from './compileExtract';

async function printCompiledExtract(extractPath: string): Promise<void> {
  const source = await readExtract({ extractPath, reportProgress: () => {} });
  const bytes = compressDataset(compileDataset(source));
  const result: CompiledExtract = {
    json: gunzipSync(bytes).toString(),
    byteCount: bytes.length,
    addresses: source.addresses,
  };
  process.stdout.write(serialize(result));
}

void printCompiledExtract(process.argv[2]);
