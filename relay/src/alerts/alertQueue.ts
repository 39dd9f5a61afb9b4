import { isAlertActive, type ActiveAlert, type AlertState } from '@bora/core';
import type { Queryable } from '../database';
import type { PushPlatform } from '../push/pushGateways';
import { IS_ACTIVE } from './alertRepository';

const PAGE_ROW_COUNT = 500;
const DELETE_BATCH_ROW_COUNT = 10_000;

const ACTIVE_COLUMNS = `
  id, station_id AS "stationId", direction_id AS "directionId", train_id AS "trainId",
  round(date_part('epoch', leave_at) * 1000) AS "leaveAtMs",
  walk_seconds AS "walkSeconds", buffer_seconds AS "bufferSeconds", state`;

export interface ClaimedAlert extends ActiveAlert {
  pushToken: string;
}

export interface AlertChange {
  previous: ActiveAlert;
  next: Pick<ActiveAlert, 'trainId' | 'leaveAtMs'> & { state: AlertState };
}

interface ClaimFilter {
  platform: PushPlatform;
  nowMs: number;
  excludedIds: string[];
  maxRowCount: number;
}

/** Locks due alerts until `transaction` ends. A crash ends it too, which releases them. */
export async function claimDueAlerts(transaction: Queryable, filter: ClaimFilter) {
  const { rows } = await transaction.query<ClaimedAlert>(
    `SELECT ${ACTIVE_COLUMNS}, push_token AS "pushToken" FROM alerts
     WHERE ${IS_ACTIVE} AND leave_at <= $1 AND push_token LIKE $2 AND id <> ALL ($3)
     ORDER BY leave_at LIMIT $4
     FOR UPDATE SKIP LOCKED`,
    [new Date(filter.nowMs), `${filter.platform}:%`, filter.excludedIds, filter.maxRowCount],
  );
  return rows;
}

/**
 * Reads in pages and takes no locks, so that dispatch and API calls run in between.
 * The last page may run past `untilMs`.
 */
export async function* readActiveAlertPages(database: Queryable, fromMs: number, untilMs: number) {
  let cursor: { leaveAtMs: number; id: string } | undefined = { leaveAtMs: fromMs, id: '' };
  while (cursor && cursor.leaveAtMs <= untilMs) {
    const { rows }: { rows: ActiveAlert[] } = await database.query<ActiveAlert>(
      `SELECT ${ACTIVE_COLUMNS} FROM alerts
       WHERE ${IS_ACTIVE} AND (leave_at, id) > ($1, $2)
       ORDER BY leave_at, id LIMIT ${PAGE_ROW_COUNT}`,
      [new Date(cursor.leaveAtMs), cursor.id],
    );
    yield rows;
    cursor = rows[PAGE_ROW_COUNT - 1];
  }
}

/**
 * Skips an alert that another transaction has locked, ended or moved since it was read.
 * Clears the token and walk time of an alert that ends.
 */
export async function saveAlertChanges(
  database: Queryable,
  candidates: AlertChange[],
): Promise<void> {
  const changes = candidates.filter(({ previous, next }) => next !== previous);
  if (changes.length === 0) return;
  await database.query(
    `UPDATE alerts SET
       leave_at = next_leave_at, train_id = next_train_id, state = next_state,
       walk_seconds = CASE WHEN stays_active THEN walk_seconds END,
       push_token = CASE WHEN stays_active THEN push_token END
     FROM unnest($1::text[], $2::timestamptz[], $3::timestamptz[], $4::text[], $5::text[], $6::bool[])
       AS change (alert_id, previous_leave_at, next_leave_at, next_train_id, next_state, stays_active),
     LATERAL (
       SELECT id FROM alerts WHERE id = alert_id AND leave_at = previous_leave_at AND ${IS_ACTIVE}
       FOR UPDATE SKIP LOCKED
     ) AS unchanged
     WHERE alerts.id = unchanged.id`,
    [
      changes.map(({ previous }) => previous.id),
      changes.map(({ previous }) => new Date(previous.leaveAtMs)),
      changes.map(({ next }) => new Date(next.leaveAtMs)),
      changes.map(({ next }) => next.trainId),
      changes.map(({ next }) => next.state),
      changes.map(({ next }) => isAlertActive(next)),
    ],
  );
}

/** Deletes one batch of alerts whose `leave_at` is before `cutoffMs`; returns the row count. */
export async function deleteAlertsBefore(database: Queryable, cutoffMs: number): Promise<number> {
  const { rowCount } = await database.query(
    `DELETE FROM alerts WHERE id IN (
       SELECT id FROM alerts WHERE leave_at < $1 LIMIT ${DELETE_BATCH_ROW_COUNT} FOR UPDATE SKIP LOCKED
     )`,
    [new Date(cutoffMs)],
  );
  return rowCount ?? 0;
}
