import { findBundleViolations } from './bundleRules';
import { exportBundle } from './exportBundle';

for (const platform of ['ios', 'android']) {
  const bundle = exportBundle(platform);
  const megabytes = (bundle.bytecodeBytes / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of Hermes bytecode from ${bundle.sourcePaths.length} files`,
  );
  for (const violation of findBundleViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
