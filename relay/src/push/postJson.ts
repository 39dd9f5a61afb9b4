import http, { type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import https from 'node:https';
import { json } from 'node:stream/consumers';
import { PUSH_TIMEOUT_MS } from './pushGateways';

export interface JsonReply {
  status: number;
  headers: IncomingHttpHeaders;
  /** Null when the reply is not JSON, like the HTML page of a 5xx. */
  body: unknown;
}

/** Uses node:http because `fetch` costs about twice the CPU, which limits the dispatch rate. */
export async function postJson(url: URL, bearerToken: string, body: unknown): Promise<JsonReply> {
  const transport = url.protocol === 'https:' ? https : http;
  const headers = { authorization: `Bearer ${bearerToken}`, 'content-type': 'application/json' };
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    const request = transport.request(url, { method: 'POST', headers, timeout: PUSH_TIMEOUT_MS });
    request.on('timeout', () => request.destroy(new Error(`No reply in ${PUSH_TIMEOUT_MS} ms`)));
    request.on('response', resolve).on('error', reject).end(JSON.stringify(body));
  });
  return {
    status: response.statusCode!,
    headers: response.headers,
    body: await json(response).catch(() => null),
  };
}
