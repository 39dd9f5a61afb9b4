import { loadNetwork } from '@bora/core';
import { AxiosError, CanceledError } from 'axios';

export interface FakeRequest {
  method: string;
  path: string;
  params?: Record<string, string>;
  headers: Record<string, string>;
  body?: any;
}

export interface FakeReply {
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
}

type Handler = (request: FakeRequest) => FakeReply | Promise<FakeReply>;

/** An axios adapter that plays the relay. Tests assign to `feed`, or replace a route with `on`. */
export function createFakeRelay() {
  const handlers = new Map<string, Handler>();
  const relay = {
    feed: { arrivals: [], positions: [], rideTimes: [], notices: [], lineStates: {} } as any,
    /** Relay clock minus device clock. */
    clockOffsetMs: 0,
    isReachable: true,
    requests: [] as FakeRequest[],
    /** `route` is a method and the path's first segment, such as `PATCH /alerts`. */
    on: (route: string, handler: Handler) => void handlers.set(route, handler),
    countRequests: (path: string) =>
      relay.requests.filter((request) => request.path === path).length,
    adapter,
  };

  const getServerTimeMs = () => Date.now() + relay.clockOffsetMs;
  const buildSnapshot = (fields) => ({
    body: { updatedAt: new Date(getServerTimeMs()).toISOString(), ...fields },
  });
  const buildLine = ({ id, name, colour }) => ({
    id,
    name,
    colour,
    state: relay.feed.lineStates[id] ?? 'normal',
    noticeIds: relay.feed.notices
      .filter((notice) => notice.lineIds.includes(id))
      .map((notice) => notice.id),
  });

  relay.on('GET /arrivals', () => buildSnapshot({ arrivals: relay.feed.arrivals }));
  relay.on('GET /positions', () => buildSnapshot({ positions: relay.feed.positions }));
  relay.on('GET /ride-times', () => ({ body: { rideTimes: relay.feed.rideTimes } }));
  relay.on('GET /streets', () => ({ body: '{}', headers: { etag: '"1"' } }));
  relay.on('GET /status', () =>
    buildSnapshot({ lines: loadNetwork().lines.map(buildLine), notices: relay.feed.notices }),
  );

  async function adapter(config) {
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      params: config.params,
      headers: config.headers.toJSON(),
      body: config.data && JSON.parse(config.data),
    };
    relay.requests.push(request);
    if (!relay.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);

    const route = `${request.method} /${request.path.split(/[/?]/)[1]}`;
    const handler = handlers.get(route);
    if (!handler) throw new Error(`Unexpected request ${route}`);

    const abortion = new Promise<never>((_resolve, reject) => {
      config.signal?.addEventListener('abort', () => reject(new CanceledError()));
    });
    const { status = 200, headers, body } = await Promise.race([handler(request), abortion]);
    const response = {
      config,
      status,
      statusText: '',
      headers: { 'server-time': String(getServerTimeMs()), ...headers },
      data: typeof body === 'string' ? body : (JSON.stringify(body) ?? ''),
    };
    if (config.validateStatus(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  return relay;
}
