import { loadNetwork } from '@bora/core';
import fastifySwagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { Pool } from 'pg';
import { version } from '../../relay/package.json';
import { EMPTY_FEED_SNAPSHOT } from '../../relay/src/feed/feedSnapshot';
import { createLogger } from '../../relay/src/logger';
import { alertRoutes } from '../../relay/src/routes/alertRoutes';
import { createServer } from '../../relay/src/routes/createServer';
import { healthRoutes } from '../../relay/src/routes/healthRoutes';
import { snapshotRoutes } from '../../relay/src/routes/snapshotRoutes';
import { streetRoutes } from '../../relay/src/routes/streetRoutes';

export const OPENAPI_PATH = 'docs/openapi.json';

/** Collects the routes' schemas. No request is handled, so the pool never connects. */
export async function buildOpenApiDocument(): Promise<object> {
  const options = {
    pool: new Pool(),
    network: loadNetwork(),
    pushGateways: {},
    streetDataset: undefined,
    getSnapshot: () => EMPTY_FEED_SNAPSHOT,
    getNowMs: Date.now,
  };
  const app = createServer({ logger: createLogger(), getNowMs: Date.now, trustProxy: false });
  await app.register(fastifySwagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Bora relay', version } },
    transform: jsonSchemaTransform,
  });
  await app.register(snapshotRoutes, options);
  await app.register(streetRoutes, options);
  await app.register(alertRoutes, options);
  await app.register(healthRoutes, options);
  await app.ready();
  return app.swagger();
}
