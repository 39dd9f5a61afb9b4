import { setTimeout as sleep } from 'node:timers/promises';
import {
  isAlertActive,
  MAX_ACTIVE_ALERT_COUNT,
  type AlertRequest,
  type LeaveAlert,
} from '@bora/core';
import type { Pool } from 'pg';
import { runTransaction, type Queryable } from '../database';

/** Matches the predicate of `alerts_active_leave_at_index`. */
export const IS_ACTIVE = `state IN ('scheduled', 'updated')`;

/** Shorter than the first push backoff, during which a row is unlocked. */
const LOCK_RETRY_INTERVAL_MS = 250;
/** Above the push timeout, and below the app's 8 s timeout. */
const LOCK_TIMEOUT_MS = 7000;

const PUBLIC_COLUMNS = `
  id, station_id AS "stationId", direction_id AS "directionId", train_id AS "trainId",
  leave_at AS "leaveAt", walk_seconds AS "walkSeconds", buffer_seconds AS "bufferSeconds", state`;

type PublicRow = Omit<LeaveAlert, 'leaveAt'> & { leaveAt: Date };

export type InsertResult =
  { status: 'created' | 'repeated'; alert: LeaveAlert } | { status: 'limitReached' | 'idConflict' };

async function queryAlert(database: Queryable, sql: string, values: unknown[]) {
  const [row] = (await database.query<PublicRow>(sql, values)).rows;
  return row && ({ ...row, leaveAt: row.leaveAt.toISOString() } satisfies LeaveAlert);
}

export function findAlert(database: Queryable, id: string) {
  return queryAlert(database, `SELECT ${PUBLIC_COLUMNS} FROM alerts WHERE id = $1`, [id]);
}

/** The alert that an earlier copy of `request` created. */
export function findRepeatedAlert(database: Queryable, request: AlertRequest) {
  const sql = `SELECT ${PUBLIC_COLUMNS} FROM alerts WHERE id = $1 AND install_id = $2`;
  return queryAlert(database, sql, [request.id, request.installId]);
}

async function countActiveAlerts(database: Queryable, installId: string): Promise<number> {
  const sql = `SELECT id FROM alerts WHERE install_id = $1 AND ${IS_ACTIVE}`;
  return (await database.query(sql, [installId])).rows.length;
}

function insertRow(database: Queryable, request: AlertRequest) {
  return queryAlert(
    database,
    `INSERT INTO alerts (id, install_id, station_id, direction_id, train_id, leave_at,
                         walk_seconds, buffer_seconds, push_token, state)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, 'scheduled')
     ON CONFLICT (id) DO NOTHING
     RETURNING ${PUBLIC_COLUMNS}`,
    [
      request.id,
      request.installId,
      request.stationId,
      request.directionId,
      request.trainId,
      new Date(request.leaveAt),
      request.walkSeconds,
      request.bufferSeconds,
      request.pushToken,
    ],
  );
}

export function insertAlert(pool: Pool, request: AlertRequest): Promise<InsertResult> {
  return runTransaction(pool, async (client) => {
    // Serializes one install's inserts across replicas, so that the count below stays true.
    await client.query('SELECT pg_advisory_xact_lock(uuid_hash($1))', [request.installId]);

    const repeatedAlert = await findRepeatedAlert(client, request);
    if (repeatedAlert) return { status: 'repeated', alert: repeatedAlert };

    const activeCount = await countActiveAlerts(client, request.installId);
    if (activeCount >= MAX_ACTIVE_ALERT_COUNT) return { status: 'limitReached' };

    const alert = await insertRow(client, request);
    return alert ? { status: 'created', alert } : { status: 'idConflict' };
  });
}

/** Waiting in PostgreSQL would hold a connection, so a hung gateway could exhaust the pool. */
async function waitForLockRetry(startMs: number): Promise<void> {
  if (performance.now() - startMs > LOCK_TIMEOUT_MS) {
    throw new Error(`An alert stayed locked for ${LOCK_TIMEOUT_MS} ms`);
  }
  await sleep(LOCK_RETRY_INTERVAL_MS);
}

/**
 * Waits for a delivery in progress, which holds the row lock, so the two have one outcome.
 * An alert that has already ended is returned unchanged.
 */
export async function cancelAlert(database: Queryable, id: string) {
  const sql = `
    UPDATE alerts SET state = 'cancelled', walk_seconds = NULL, push_token = NULL
    WHERE id IN (SELECT id FROM alerts WHERE id = $1 AND ${IS_ACTIVE} FOR UPDATE SKIP LOCKED)`;
  const startMs = performance.now();
  while (true) {
    await database.query(sql, [id]);
    const alert = await findAlert(database, id);
    if (!alert || !isAlertActive(alert)) return alert;
    await waitForLockRetry(startMs);
  }
}

/** Waits for deliveries in progress, like `cancelAlert`. */
export async function deleteInstallAlerts(database: Queryable, installId: string): Promise<void> {
  const sql = `
    DELETE FROM alerts
    WHERE id IN (SELECT id FROM alerts WHERE install_id = $1 FOR UPDATE SKIP LOCKED)`;
  const startMs = performance.now();
  while (true) {
    await database.query(sql, [installId]);
    const { rowCount } = await database.query('SELECT FROM alerts WHERE install_id = $1', [
      installId,
    ]);
    if (rowCount === 0) return;
    await waitForLockRetry(startMs);
  }
}
