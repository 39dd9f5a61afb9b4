import { ConfigError, parseConfig } from './config';
import { createRelay } from './createRelay';
import { createProductionOptions } from './productionOptions';

/** Longer than any database or push timeout, and shorter than an orchestrator's usual 30 s. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

/** The listeners stay, because npm forwards a signal that the whole process group also gets. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

async function runRelay(): Promise<void> {
  const config = parseConfig(process.env);
  const relay = await createRelay(createProductionOptions(config));
  const shutdownSignal = waitForShutdownSignal();
  await relay.ready();
  await relay.listen({ host: config.HOST, port: config.PORT }).catch((error: unknown) => {
    throw new ConfigError(`HOST and PORT must be an available address: ${String(error)}`);
  });

  relay.log.info({ signal: await shutdownSignal }, 'Draining requests and pushes in flight');
  setTimeout(() => {
    relay.log.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await relay.close();
}

runRelay().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  },
);
