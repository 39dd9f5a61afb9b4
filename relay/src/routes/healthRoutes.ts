import { arrivalsSnapshotSchema, isSnapshotFresh } from '@bora/core';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import { z } from 'zod';
import { checkDatabase } from '../database';
import type { FeedSnapshot } from '../feed/feedSnapshot';
import { waitWithTimeout } from '../waitWithTimeout';

/** Shorter than a load balancer's probe timeout, so that a hung database removes no replica. */
const DATABASE_CHECK_TIMEOUT_MS = 1500;

const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']),
  database: z.enum(['up', 'down']),
  feed: z.enum(['fresh', 'stale']),
  feedUpdatedAt: arrivalsSnapshotSchema.shape.updatedAt,
});

const schema = {
  summary: 'Database and feed freshness. 503 only when neither works.',
  response: { 200: healthSchema, 503: healthSchema },
};

export interface HealthRoutesOptions {
  pool: Pool;
  getSnapshot: () => FeedSnapshot;
  getNowMs: () => number;
}

export const healthRoutes: FastifyPluginCallbackZod<HealthRoutesOptions> = (
  app,
  { pool, getSnapshot, getNowMs },
  done,
) => {
  app.get('/health', { schema }, async (_request, reply) => {
    const isDatabaseUp = await waitWithTimeout(checkDatabase(pool), DATABASE_CHECK_TIMEOUT_MS);
    const { arrivals } = getSnapshot();
    const isFeedFresh = isSnapshotFresh(arrivals, getNowMs());
    return reply.code(isDatabaseUp || isFeedFresh ? 200 : 503).send({
      status: isDatabaseUp && isFeedFresh ? 'ok' : 'degraded',
      database: isDatabaseUp ? 'up' : 'down',
      feed: isFeedFresh ? 'fresh' : 'stale',
      feedUpdatedAt: arrivals.updatedAt,
    });
  });
  done();
};
