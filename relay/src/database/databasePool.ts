import type { FastifyBaseLogger } from 'fastify';
import { Pool, type PoolClient } from 'pg';

/** The alert workers hold at most 10 connections, which leaves the rest to the API. */
const MAX_CONNECTION_COUNT = 20;
/** Below the app's 8 s timeout. */
const DATABASE_TIMEOUT_MS = 7000;
/** PostgreSQL releases the row locks of a frozen or unreachable replica after this time. */
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;

export type Queryable = Pick<Pool, 'query'>;

/** The loggable part of `error`. PostgreSQL's `detail` quotes row values, so it is left out. */
export function summarizeError(error: unknown): { code?: unknown; reason: string } {
  if (!(error instanceof Error)) return { reason: String(error) };
  return { code: 'code' in error ? error.code : undefined, reason: error.message };
}

export function createDatabasePool(
  databaseUrl: string,
  logger: Pick<FastifyBaseLogger, 'warn'>,
): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event with no listener ends the process. The pool re-emits those of idle clients
  // only, so each client logs its own.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn(summarizeError(error), 'Database connection lost'));
  });
  return pool;
}

/** Resolves to whether the database answers and has been migrated. Never rejects. */
export async function checkDatabase(pool: Pool): Promise<boolean> {
  try {
    await pool.query('SELECT FROM alerts LIMIT 0');
    return true;
  } catch {
    return false;
  }
}

export async function runTransaction<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Destroying the connection rolls back, and unlike ROLLBACK cannot hang on a dead server.
    client.release(true);
    throw error;
  }
}
