import { execFileSync } from 'node:child_process';
import { deserialize } from 'node:v8';
import type { SourceAddress } from '../../../scripts/build-streets/streetSource';

export interface CompiledExtract {
  json: string;
  /** The gzipped size of `json`. */
  byteCount: number;
  addresses: SourceAddress[];
}

/** A child process is much faster than Jest's sandbox or `--jitless`. */
export function compileExtract(extractPath: string): CompiledExtract {
  const scriptArguments = ['test/support/streets/compileExtractProcess.ts', extractPath];
  const options = { maxBuffer: Infinity };
  return deserialize(
    execFileSync(process.execPath, ['--import', 'tsx', ...scriptArguments], options),
  );
}
