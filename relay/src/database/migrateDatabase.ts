import path from 'node:path';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');
const CONNECTION_TIMEOUT_MS = 10_000;

/** Applies pending migrations. Replicas that start together wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'pgmigrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => undefined,
  });
}
