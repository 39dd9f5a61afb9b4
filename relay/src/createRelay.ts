import { loadNetwork, type Network } from '@bora/core';
import type { FastifyInstance } from 'fastify';
import { alertsPlugin } from './alerts/alertsPlugin';
import { createDatabasePool } from './database';
import {
  createFeedService,
  DEFAULT_POLL_TIMING,
  type FeedService,
  type PollTiming,
} from './feed/feedService';
import { createLogger } from './logger';
import { migrateWithRetry } from './migrateWithRetry';
import type { OperatorClient } from './operator/operatorClient';
import type { PushGateways } from './push/pushGateways';
import { createServer, type ServerOptions } from './routes/createServer';
import { healthRoutes } from './routes/healthRoutes';
import { DEFAULT_RATE_LIMITS, registerRateLimits, type RateLimits } from './routes/rateLimits';
import { snapshotRoutes } from './routes/snapshotRoutes';
import { readStreetDatasetFile, streetRoutes } from './routes/streetRoutes';
import { waitWithTimeout } from './waitWithTimeout';

/** The relay waits this long for its first poll and its migrations, then starts without them. */
const STARTUP_TIMEOUT_MS = 4000;

declare module 'fastify' {
  interface FastifyInstance {
    feed: FeedService;
  }
}

export interface RelayOptions extends Partial<ServerOptions> {
  databaseUrl: string;
  operatorClient: OperatorClient;
  pushGateways: PushGateways;
  /** Without it, `GET /streets` replies 404. */
  streetDatasetPath?: string;
  network?: Network;
  pollTiming?: Partial<PollTiming>;
  rateLimits?: Partial<RateLimits>;
}

/** Polls and delivers alerts from `ready()` or `listen()` until `close()`. */
export async function createRelay(options: RelayOptions): Promise<FastifyInstance> {
  const { databaseUrl, operatorClient, pushGateways, streetDatasetPath } = options;
  const { network = loadNetwork(), logger = createLogger(), trustProxy = false } = options;
  const getNowMs = options.getNowMs ?? Date.now;
  const pollTiming = { ...DEFAULT_POLL_TIMING, ...options.pollTiming };

  const streetDataset = streetDatasetPath ? readStreetDatasetFile(streetDatasetPath) : undefined;
  const pool = createDatabasePool(databaseUrl, logger);
  const feed = createFeedService({ network, operatorClient, pollTiming, getNowMs, logger });
  const { getSnapshot } = feed;
  const migrationController = new AbortController();

  const app = createServer({ logger, getNowMs, trustProxy });
  app.decorate('feed', feed);
  // Fastify runs this onReady before those of the plugins below, and this onClose after theirs.
  app.addHook('onReady', async () => {
    feed.startPolling();
    const migration = migrateWithRetry(databaseUrl, logger, migrationController.signal);
    await waitWithTimeout(Promise.all([feed.pollNow(), migration]), STARTUP_TIMEOUT_MS);
  });
  app.addHook('onClose', async () => {
    feed.stopPolling();
    migrationController.abort();
    await pool.end();
  });

  await registerRateLimits(app, { ...DEFAULT_RATE_LIMITS, ...options.rateLimits });
  await app.register(snapshotRoutes, { getSnapshot });
  await app.register(streetRoutes, { streetDataset });
  await app.register(healthRoutes, { pool, getSnapshot, getNowMs });
  await app.register(alertsPlugin, { pool, network, getSnapshot, pushGateways, getNowMs });
  return app;
}
