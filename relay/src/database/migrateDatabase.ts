import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { Client } from 'pg';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');
const CONNECTION_TIMEOUT_MS = 10_000;

/** Applies pending migrations. Replicas that start together wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An `error` event with no listener ends the process. The pending query rejects as well.
  client.on('error', () => undefined);
  await client.connect();
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'pgmigrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => undefined,
    });
  } finally {
    await client.end();
  }
}
