import { randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Simulation } from './simulation';

const API_PATH = '/estadoServicoML/1.0.1';
const TOKEN_PATH = '/token';
const CLIENT_ID = 'bora-dev';
const CLIENT_SECRET = 'bora-dev-secret';
const TOKEN_LIFETIME_SECONDS = 3600;
const OUTAGE_PAGE = '<html><body><h1>503 Service Unavailable</h1></body></html>';

/** The settings that point the relay's operator client at the simulator on `simulatorUrl`. */
export function buildOperatorConfig(simulatorUrl: string) {
  return {
    apiUrl: simulatorUrl + API_PATH,
    tokenUrl: simulatorUrl + TOKEN_PATH,
    clientId: CLIENT_ID,
    clientSecret: CLIENT_SECRET,
  };
}

export function registerOperatorRoutes(server: FastifyInstance, simulation: Simulation): void {
  const expiryMsByAuthorization = new Map<string | undefined, number>();

  async function simulateGateway(_request: FastifyRequest, reply: FastifyReply) {
    reply.header('Date', new Date(simulation.getNowMs()).toUTCString());
    if (simulation.isFeedDown()) await reply.code(503).type('text/html').send(OUTAGE_PAGE);
  }

  async function requireAccessToken(request: FastifyRequest, reply: FastifyReply) {
    const expiryMs = expiryMsByAuthorization.get(request.headers.authorization) ?? 0;
    if (expiryMs <= simulation.getNowMs()) await reply.code(401).send({ error: 'invalid_token' });
  }

  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, body),
  );

  server.post<{ Body: string }>(TOKEN_PATH, { onRequest: simulateGateway }, (request, reply) => {
    if (request.headers.authorization !== `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}`) {
      return reply.code(401).send({ error: 'invalid_client' });
    }
    if (new URLSearchParams(request.body).get('grant_type') !== 'client_credentials') {
      return reply.code(400).send({ error: 'unsupported_grant_type' });
    }
    const accessToken = randomUUID();
    const expiryMs = simulation.getNowMs() + TOKEN_LIFETIME_SECONDS * 1000;
    expiryMsByAuthorization.set(`Bearer ${accessToken}`, expiryMs);
    return { access_token: accessToken, token_type: 'Bearer', expires_in: TOKEN_LIFETIME_SECONDS };
  });

  const apiOptions = { onRequest: [simulateGateway, requireAccessToken] };
  server.get(`${API_PATH}/tempoEspera/Estacao/todos`, apiOptions, simulation.getWaitingTimesReply);
  server.get(`${API_PATH}/estadoLinha/todos`, apiOptions, simulation.getLineStatusReply);
}
