import path from 'node:path';
import fastifyCors from '@fastify/cors';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';
import { z } from 'zod';
import { commandSchema } from './commands';
import { registerOperatorRoutes } from './operatorRoutes';
import type { Simulation } from './simulation';

export const BASEMAP_URL_PATH = '/basemap.pmtiles';

function registerControlRoutes(server: FastifyInstance, simulation: Simulation): void {
  server.get('/control', simulation.getState);

  server.post('/control', (request, reply) => {
    const command = commandSchema.safeParse(request.body);
    if (!command.success) return reply.code(400).send({ message: z.prettifyError(command.error) });
    try {
      simulation.applyCommand(command.data);
    } catch (error) {
      if (error instanceof RangeError) return reply.code(404).send({ message: error.message });
      throw error;
    }
    return simulation.getState();
  });

  server.get<{ Querystring: { token: string } }>('/pushes', (request) =>
    simulation.pushGateway.listDeliveredPayloads(request.query.token),
  );
}

/** Serves the operator's API, the control page and its API, fake pushes and the basemap. */
export async function createSimulatorServer(
  simulation: Simulation,
  basemapPath?: string,
): Promise<FastifyInstance> {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyCors, { exposedHeaders: ['Content-Range', 'ETag'] });
  await server.register(fastifyStatic, { root: path.join(__dirname, 'controlPage') });
  registerOperatorRoutes(server, simulation);
  registerControlRoutes(server, simulation);

  if (basemapPath) {
    const { base, dir } = path.parse(path.resolve(basemapPath));
    server.get(BASEMAP_URL_PATH, (_request, reply) => reply.sendFile(base, dir));
  }
  return server;
}
