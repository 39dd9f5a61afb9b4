import {
  findBundleViolations,
  MAX_BYTECODE_BYTES,
  type ExportedBundle,
} from '../../../scripts/check-bundles/bundleRules';

function checkBundle(overrides: Partial<ExportedBundle>): string[] {
  return findBundleViolations({ bytecodeBytes: MAX_BYTECODE_BYTES, sourcePaths: [], ...overrides });
}

describe('findBundleViolations', () => {
  it.each(['/src/App.tsx', '/node_modules/expo/dev/index.js', '/node_modules/Fonts/Ionicons.ttf'])(
    'accepts %s',
    (sourcePath) => {
      expect(checkBundle({ sourcePaths: [sourcePath] })).toEqual([]);
    },
  );

  it.each(['/dev/app/index.ts', '/test/fakes/router.ts', '/node_modules/Fonts/Entypo.ttf'])(
    'rejects %s',
    (sourcePath) => {
      expect(checkBundle({ sourcePaths: [sourcePath] })).toEqual([
        expect.stringContaining(sourcePath),
      ]);
    },
  );

  it('rejects bytecode over the limit', () => {
    expect(checkBundle({ bytecodeBytes: 6_000_001 })).toEqual([
      expect.stringContaining('6000001 bytes'),
    ]);
  });
});
