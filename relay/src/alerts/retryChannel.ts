// Replicas share their backoff. Otherwise each would claim a failed alert as soon as another
// released it, which ignores `Retry-After` and keeps the row locked against a cancel.
import { once } from 'node:events';
import type { Pool } from 'pg';
import type { Queryable } from '../database';
import type { PushPlatform } from '../push/pushGateways';
import type { Retry } from './retrySchedule';

function getChannelName(platform: PushPlatform): string {
  return `${platform}_retries`;
}

/** PostgreSQL sends the notifications when `transaction` commits. */
export async function publishRetries(
  transaction: Queryable,
  platform: PushPlatform,
  retries: Retry[],
): Promise<void> {
  if (retries.length === 0) return;
  await transaction.query('SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload', [
    getChannelName(platform),
    retries.map((retry) => JSON.stringify(retry)),
  ]);
}

/** Holds one connection, and rejects when it is lost or `signal` aborts. */
export async function listenForRetries(
  pool: Pool,
  platform: PushPlatform,
  onRetry: (retry: Retry) => void,
  signal: AbortSignal,
): Promise<never> {
  const client = await pool.connect();
  try {
    client.on('notification', ({ payload }) => onRetry(JSON.parse(payload!) as Retry));
    await client.query(`LISTEN ${getChannelName(platform)}`);
    await once(client, 'end', { signal });
    throw new Error('The LISTEN connection ended');
  } finally {
    client.release(true);
  }
}
