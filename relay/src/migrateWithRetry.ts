import type { FastifyBaseLogger } from 'fastify';
import { migrateDatabase, summarizeError } from './database';

const RETRY_DELAY_MS = 2000;

/** Resolves after one attempt. A failure is retried in the background until `signal` aborts. */
export async function migrateWithRetry(
  databaseUrl: string,
  logger: FastifyBaseLogger,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) return;
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    logger.warn(summarizeError(error), 'Migrating the database at DATABASE_URL failed; retrying');
    setTimeout(() => void migrateWithRetry(databaseUrl, logger, signal), RETRY_DELAY_MS).unref();
  }
}
