import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Replaces `outputPath` by a rename, so a failure leaves the previous file intact. */
export function writeFileAtomically(outputPath: string, contents: string | Uint8Array): void {
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  try {
    writeFileSync(temporaryPath, contents);
    renameSync(temporaryPath, outputPath);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}
