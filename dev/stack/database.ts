import { Client, DatabaseError, escapeIdentifier } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNKNOWN_DATABASE_CODE = '3D000';

async function runQuery(databaseUrl: URL, sql: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

async function createDatabaseIfMissing(databaseUrl: URL): Promise<void> {
  try {
    await runQuery(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) throw error;
    const maintenanceUrl = new URL(databaseUrl.href);
    maintenanceUrl.pathname = MAINTENANCE_DATABASE_NAME;
    const databaseName = decodeURIComponent(databaseUrl.pathname.slice(1));
    await runQuery(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
}

/** Creates the database that `databaseUrl` names, if it is missing. The relay migrates it. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  try {
    await createDatabaseIfMissing(url);
  } catch (error) {
    // A connection refused on both IPv4 and IPv6 has a code and an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot reach PostgreSQL at ${url.host}${url.pathname} (${message || code}): ` +
        'start it, or set DATABASE_URL.',
    );
  }
}
