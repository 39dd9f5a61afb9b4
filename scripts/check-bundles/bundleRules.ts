import path from 'node:path';

export const MAX_BYTECODE_BYTES = 6_000_000;
const USED_FONT_NAMES = ['Ionicons'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|scripts)\//;
const FONT_PATTERN = /\.(ttf|otf)$/;

export interface ExportedBundle {
  bytecodeBytes: number;
  /** Every module and asset, from the repository root, such as `/src/App.tsx`. */
  sourcePaths: string[];
}

/** One message for each reason why `bundle` must not ship. */
export function findBundleViolations({ bytecodeBytes, sourcePaths }: ExportedBundle): string[] {
  const violations: string[] = [];
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`Hermes bytecode is ${bytecodeBytes} bytes, over ${MAX_BYTECODE_BYTES}`);
  }
  for (const sourcePath of sourcePaths) {
    if (DEVELOPMENT_SOURCE_PATTERN.test(sourcePath)) {
      violations.push(`${sourcePath} is development code`);
    }
    if (FONT_PATTERN.test(sourcePath) && !USED_FONT_NAMES.includes(path.parse(sourcePath).name)) {
      violations.push(`${sourcePath} is an unused font`);
    }
  }
  return violations;
}
