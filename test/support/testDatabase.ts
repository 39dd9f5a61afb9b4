import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { migrateDatabase, type Queryable } from '../../relay/src/database';
import { waitUntil } from './waitUntil';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/bora';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runServerCommand(sql: string): Promise<void> {
  const client = new Client(buildDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates a database with a random name on the server at DATABASE_URL. */
export async function createTestDatabase({ isMigrated = true } = {}): Promise<TestDatabase> {
  const databaseName = `bora_test_${randomBytes(8).toString('hex')}`;
  const url = buildDatabaseUrl(databaseName);
  await runServerCommand(`CREATE DATABASE ${databaseName}`);
  if (isMigrated) await migrateDatabase(url);
  return { url, drop: () => runServerCommand(`DROP DATABASE ${databaseName} WITH (FORCE)`) };
}

/** Resolves to the backend process id of a query that waits for a lock. */
export function waitForBlockedQuery(database: Queryable): Promise<number> {
  const sql = `SELECT pid FROM pg_stat_activity
               WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return waitUntil(async () => (await database.query<{ pid: number }>(sql)).rows[0]?.pid);
}
