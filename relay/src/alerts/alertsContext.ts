import type { ActiveAlert, AlertDecision, AlertFeed, Network } from '@bora/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { PushGateways } from '../push/pushGateways';

export interface AlertsOptions {
  pool: Pool;
  network: Network;
  pushGateways: PushGateways;
  getSnapshot: () => AlertFeed;
  getNowMs: () => number;
}

export interface AlertsContext extends AlertsOptions {
  evaluateNow: (alert: ActiveAlert) => AlertDecision;
  /** Never pass it an alert id, installId or push token. */
  logger: Pick<FastifyBaseLogger, 'warn'>;
}
