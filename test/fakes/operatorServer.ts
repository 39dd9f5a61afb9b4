import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { listenOnLoopback } from '../support/listenOnLoopback';
import {
  buildLineStatusReply,
  buildOperatorReply,
  buildOperatorRow,
} from '../support/operatorBuilders';

const CLIENT_ID = 'test-client';
const CLIENT_SECRET = randomUUID();
const API_PATH = '/estadoServicoML/1.0.1';

export type ReplyHandler = (response: ServerResponse) => void;
export type OperatorServer = Awaited<ReturnType<typeof startOperatorServer>>;

/** `dateMs` is the operator's clock, sent as the `Date` header. */
export function sendJson(response: ServerResponse, body: unknown, dateMs = Date.now()): void {
  const headers = { 'content-type': 'application/json', date: new Date(dateMs).toUTCString() };
  response.writeHead(200, headers).end(JSON.stringify(body));
}

async function isValidGrant(request: IncomingMessage): Promise<boolean> {
  return (
    request.method === 'POST' &&
    request.headers.authorization === `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}` &&
    (await text(request)) === 'grant_type=client_credentials'
  );
}

/** A loopback operator API that enforces OAuth. Tests change its replies through `behaviour`. */
export async function startOperatorServer(getNowMs = Date.now) {
  const validTokens = new Set<string>();
  const requestPaths: string[] = [];
  const behaviour = {
    tokenLifetimeSeconds: 3600,
    sendWaitingTimes(response: ServerResponse): void {
      const rows = [buildOperatorRow({ observedMs: getNowMs() })];
      sendJson(response, buildOperatorReply(rows), getNowMs());
    },
    sendLineStatus(response: ServerResponse): void {
      sendJson(response, buildLineStatusReply(), getNowMs());
    },
  };

  function sendToken(response: ServerResponse): void {
    const token = randomUUID();
    validTokens.add(token);
    sendJson(response, {
      access_token: token,
      token_type: 'Bearer',
      expires_in: behaviour.tokenLifetimeSeconds,
    });
  }

  const server = createServer(async (request, response) => {
    const { url = '', headers } = request;
    requestPaths.push(url);
    const token = headers.authorization?.match(/^Bearer (.+)$/)?.[1] ?? '';
    if (url === '/token' && (await isValidGrant(request))) sendToken(response);
    else if (!validTokens.has(token)) response.writeHead(401).end();
    else if (url === `${API_PATH}/tempoEspera/Estacao/todos`) behaviour.sendWaitingTimes(response);
    else if (url === `${API_PATH}/estadoLinha/todos`) behaviour.sendLineStatus(response);
    else response.writeHead(404).end();
  });
  const origin = `http://${await listenOnLoopback(server)}`;

  return {
    config: {
      apiUrl: origin + API_PATH,
      tokenUrl: `${origin}/token`,
      clientId: CLIENT_ID,
      clientSecret: CLIENT_SECRET,
    },
    behaviour,
    validTokens,
    requestPaths,
    async close(): Promise<void> {
      const closeEvent = once(server.close(), 'close');
      server.closeAllConnections();
      await closeEvent;
    },
  };
}
