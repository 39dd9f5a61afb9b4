import { startBackend } from './stack/backend';
import { parseDevConfig } from './stack/config';
import { ensureDatabase } from './stack/database';
import { startMetro } from './stack/metro';
import { assertPortIsFree } from './stack/ports';
import { resolveStreetDatasetPath } from './stack/streetDataset';
import { formatStackSummary } from './stack/summary';

async function runDevStack(): Promise<void> {
  const config = parseDevConfig(process.env);
  const hostMode = config.DEV_HOST;
  await ensureDatabase(config.DATABASE_URL);
  for (const variableName of ['RELAY_PORT', 'SIMULATOR_PORT', 'METRO_PORT'] as const) {
    await assertPortIsFree(variableName, config[variableName]);
  }

  const streetDatasetPath = await resolveStreetDatasetPath();
  const backend = await startBackend({
    hostMode,
    relayPort: config.RELAY_PORT,
    simulatorPort: config.SIMULATOR_PORT,
    basemapPath: config.BASEMAP_PMTILES_PATH,
    simulation: { seed: config.SIMULATOR_SEED, getNowMs: Date.now },
    databaseUrl: config.DATABASE_URL,
    streetDatasetPath,
    logLevel: 'warn',
  });
  const metro = await startMetro({
    ...backend,
    hostMode,
    port: config.METRO_PORT,
    stdio: 'inherit',
  });

  // Every shutdown goes through Metro's exit, so a Metro crash stops the other servers too.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void metro.stop());
  console.log(formatStackSummary({ ...backend, appUrl: metro.url, hostMode, streetDatasetPath }));
  process.exitCode = (await metro.exited) ?? 0;
  await backend.stop();
}

runDevStack().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
