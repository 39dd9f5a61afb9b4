import {
  alertRequestSchema,
  leaveAlertSchema,
  relayErrorSchema,
  type LeaveAlert,
} from '@bora/core';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { cancelAlert, deleteInstallAlerts, findAlert } from '../alerts/alertRepository';
import type { AlertsOptions } from '../alerts/alertsContext';
import { createAlert } from '../alerts/createAlert';
import { summarizeError } from '../database';
import { RelayError } from './relayError';

const idParamsSchema = leaveAlertSchema.pick({ id: true });
const errorResponses = { '4xx': relayErrorSchema, 503: relayErrorSchema };

const createSchema = {
  summary: 'Create an alert. A repeat of the same id by the same install returns 200.',
  body: alertRequestSchema,
  response: { 200: leaveAlertSchema, 201: leaveAlertSchema, ...errorResponses },
};
const getSchema = {
  summary: 'Get an alert. Its id is the credential.',
  params: idParamsSchema,
  response: { 200: leaveAlertSchema, ...errorResponses },
};
const cancelSchema = {
  ...getSchema,
  summary: 'Cancel an alert. One that has already ended is returned unchanged.',
  body: z.strictObject({ state: z.literal('cancelled') }),
};
const deleteSchema = {
  summary: 'Delete every alert of an install.',
  querystring: alertRequestSchema.pick({ installId: true }),
  response: { 204: z.null(), ...errorResponses },
};

function requireAlert(alert: LeaveAlert | undefined): LeaveAlert {
  if (!alert) throw new RelayError(404, 'NOT_FOUND', 'id matches no alert');
  return alert;
}

export const alertRoutes: FastifyPluginCallbackZod<AlertsOptions> = (app, options, done) => {
  const { pool } = options;

  function handleDatabaseError(error: unknown): never {
    if (error instanceof RelayError) throw error;
    app.log.warn(summarizeError(error), 'Alert query failed');
    throw new RelayError(503, 'UNAVAILABLE', 'Alerts are unavailable. Try again shortly.');
  }

  app.post('/alerts', { schema: createSchema }, async ({ body }, reply) => {
    const { status, alert } = await createAlert(options, body).catch(handleDatabaseError);
    return reply.code(status === 'created' ? 201 : 200).send(alert);
  });

  app.get('/alerts/:id', { schema: getSchema }, async ({ params }) =>
    requireAlert(await findAlert(pool, params.id).catch(handleDatabaseError)),
  );

  app.patch('/alerts/:id', { schema: cancelSchema }, async ({ params }) =>
    requireAlert(await cancelAlert(pool, params.id).catch(handleDatabaseError)),
  );

  app.delete('/alerts', { schema: deleteSchema }, async ({ query }, reply) => {
    await deleteInstallAlerts(pool, query.installId).catch(handleDatabaseError);
    return reply.code(204).send(null);
  });

  done();
};
