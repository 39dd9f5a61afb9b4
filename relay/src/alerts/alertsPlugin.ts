import type { FastifyPluginAsync } from 'fastify';
import { alertRoutes } from '../routes/alertRoutes';
import { createAlertEvaluator } from './alertEvaluator';
import type { AlertsOptions } from './alertsContext';
import { startAlertWorkers } from './alertWorkers';

/** Registers the alert routes, and runs the workers from `onReady` until `onClose`. */
export const alertsPlugin: FastifyPluginAsync<AlertsOptions> = async (app, options) => {
  let stopWorkers: (() => Promise<void>) | undefined;

  await app.register(alertRoutes, options);

  app.addHook('onReady', (done) => {
    const evaluateNow = createAlertEvaluator(options);
    stopWorkers = startAlertWorkers({ ...options, evaluateNow, logger: app.log });
    done();
  });
  app.addHook('onClose', async () => {
    await stopWorkers?.();
    for (const gateway of Object.values(options.pushGateways)) await gateway?.close?.();
  });
};
