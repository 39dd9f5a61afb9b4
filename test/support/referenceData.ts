import path from 'node:path';

const referenceDirectory = process.env.REFERENCE_DATA_DIR;

/** `describe`, skipped without REFERENCE_DATA_DIR. Read files in hooks or tests, not in its body. */
export const describeReference = referenceDirectory ? describe : describe.skip;

export function getReferencePath(relativePath: string): string {
  return path.resolve(referenceDirectory!, relativePath);
}
