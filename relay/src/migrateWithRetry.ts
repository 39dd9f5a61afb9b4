import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { migrateDatabase, summarizeError } from './database';

const RETRY_DELAY_MS = 2000;

/** Resolves once the migrations are applied or `signal` aborts. Never rejects. */
export async function migrateWithRetry(
  databaseUrl: string,
  logger: FastifyBaseLogger,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      return await migrateDatabase(databaseUrl);
    } catch (error) {
      logger.warn(summarizeError(error), 'Migrating the database at DATABASE_URL failed; retrying');
    }
    // `sleep` rejects only when `signal` aborts.
    await sleep(RETRY_DELAY_MS, undefined, { signal }).catch(() => undefined);
  }
}
