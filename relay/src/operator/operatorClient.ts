import { createAccessTokenCache, type OperatorCredentials } from './accessTokenCache';
import { parseJsonReply, sendRequest, type HttpReply } from './operatorRequest';

const WAITING_TIMES_PATH = '/tempoEspera/Estacao/todos';
const LINE_STATUS_PATH = '/estadoLinha/todos';

export interface OperatorConfig extends OperatorCredentials {
  apiUrl: string;
}

export interface OperatorResponse {
  /** The reply's JSON, not yet validated. */
  body: unknown;
  /** The operator's clock when it replied; null without a valid `Date` header. */
  operatorTimeMs: number | null;
}

/** `signal` aborts the whole call, a token request and a retry included. */
export interface OperatorClient {
  fetchWaitingTimes(signal: AbortSignal): Promise<OperatorResponse>;
  fetchLineStatus(signal: AbortSignal): Promise<OperatorResponse>;
}

/** A cache keeps the original `Date` and reports the time since then as `Age`. */
function parseOperatorTime(headers: Headers): number | null {
  const dateMs = Date.parse(headers.get('date') ?? '');
  const ageSeconds = Number(headers.get('age')) || 0;
  return Number.isNaN(dateMs) ? null : dateMs + ageSeconds * 1000;
}

export function createOperatorClient(config: OperatorConfig): OperatorClient {
  const tokenCache = createAccessTokenCache(config);
  const baseUrl = config.apiUrl.replace(/\/$/, '');

  async function sendAuthorizedRequest(url: string, signal: AbortSignal): Promise<HttpReply> {
    const token = await tokenCache.getToken(signal);
    const headers = { Accept: 'application/json', Authorization: `Bearer ${token}` };
    const reply = await sendRequest(url, { headers, signal });
    if (reply.statusCode === 401) tokenCache.invalidateToken(token);
    return reply;
  }

  async function fetchJson(path: string, signal: AbortSignal): Promise<OperatorResponse> {
    const url = baseUrl + path;
    let reply = await sendAuthorizedRequest(url, signal);
    if (reply.statusCode === 401) reply = await sendAuthorizedRequest(url, signal);
    return { body: parseJsonReply(reply, url), operatorTimeMs: parseOperatorTime(reply.headers) };
  }

  return {
    fetchWaitingTimes: (signal) => fetchJson(WAITING_TIMES_PATH, signal),
    fetchLineStatus: (signal) => fetchJson(LINE_STATUS_PATH, signal),
  };
}
