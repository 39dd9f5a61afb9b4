import { PG_MIGRATE_LOCK_ID } from 'node-pg-migrate';
import type { Pool } from 'pg';
import {
  checkDatabase,
  createDatabasePool,
  migrateDatabase,
  runTransaction,
} from '../../../relay/src/database';
import {
  createTestDatabase,
  waitForBlockedQuery,
  type TestDatabase,
} from '../../support/testDatabase';

let database: TestDatabase;
let pool: Pool;

beforeAll(async () => {
  database = await createTestDatabase({ isMigrated: false });
  await Promise.all([1, 2, 3].map(() => migrateDatabase(database.url)));
  pool = createDatabasePool(database.url, { warn: jest.fn() });
});

afterAll(async () => {
  await pool.end();
  await database.drop();
});

describe('migrateDatabase', () => {
  it('applies each migration once when replicas start together', async () => {
    const { rows } = await pool.query(
      'SELECT name FROM pgmigrations GROUP BY 1 HAVING count(*) > 1',
    );
    expect(rows).toEqual([]);
  });

  it('rejects when the connection is lost', async () => {
    await runTransaction(pool, async (client) => {
      await client.query('SELECT pg_advisory_xact_lock($1)', [PG_MIGRATE_LOCK_ID]);
      const rejection = expect(migrateDatabase(database.url)).rejects.toThrow('terminating');
      await client.query('SELECT pg_terminate_backend($1)', [await waitForBlockedQuery(pool)]);
      await rejection;
    });
  });

  it('creates an alerts table with ten columns and no more', async () => {
    const { fields } = await pool.query('SELECT * FROM alerts');
    expect(fields.map(({ name }) => name)).toEqual([
      'id',
      'install_id',
      'station_id',
      'direction_id',
      'train_id',
      'leave_at',
      'walk_seconds',
      'buffer_seconds',
      'state',
      'push_token',
    ]);
  });
});

describe('checkDatabase', () => {
  it('is false while the alerts table is missing', async () => {
    await pool.query('ALTER TABLE alerts RENAME TO renamed_alerts');
    const isUp = await checkDatabase(pool);
    await pool.query('ALTER TABLE renamed_alerts RENAME TO alerts');
    expect(isUp).toBe(false);
  });
});

describe('runTransaction', () => {
  it('rolls back when the operation throws', async () => {
    const transaction = runTransaction(pool, async (client) => {
      await client.query('DELETE FROM pgmigrations');
      throw new Error('operation failed');
    });
    await expect(transaction).rejects.toThrow('operation failed');
    expect((await pool.query('SELECT FROM pgmigrations')).rowCount).toBeGreaterThan(0);
  });

  it('leaves the pool usable when the server ends the connection', async () => {
    const transaction = runTransaction(pool, (client) =>
      client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
    );
    await expect(transaction).rejects.toThrow('terminating connection');
    expect(await checkDatabase(pool)).toBe(true);
  });
});
