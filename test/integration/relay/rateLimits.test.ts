import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import { startTestRelay, type TestRelay } from '../../support/testRelay';

const PROXY_ADDRESS = '10.0.0.1';
const readRequest: InjectOptions = { url: '/arrivals' };
const writeRequest: InjectOptions = { method: 'DELETE', url: `/alerts?installId=${randomUUID()}` };

function buildForwardedWrite(clientAddress: string): InjectOptions {
  return { ...writeRequest, headers: { 'x-forwarded-for': clientAddress } };
}

describe('rate limits of 2 reads and 1 write a minute', () => {
  let relay: TestRelay;

  async function getStatusCodes(remoteAddress: string, requests: InjectOptions[]) {
    const statusCodes = [];
    for (const request of requests) {
      statusCodes.push((await relay.app.inject({ ...request, remoteAddress })).statusCode);
    }
    return statusCodes;
  }

  beforeAll(async () => {
    relay = await startTestRelay({
      rateLimits: { readsPerMinute: 2, writesPerMinute: 1 },
      trustProxy: [PROXY_ADDRESS],
    });
  });
  afterAll(() => relay.close());

  it('shares the read limit among routes, unknown ones included', async () => {
    const requests = [readRequest, { url: '/trains' }, { url: '/status' }];

    expect(await getStatusCodes('192.0.2.1', requests)).toEqual([200, 404, 429]);
  });

  it('counts writes apart from reads', async () => {
    const requests = [readRequest, readRequest, writeRequest, writeRequest];

    expect(await getStatusCodes('192.0.2.2', requests)).toEqual([200, 200, 204, 429]);
  });

  it('refuses with RATE_LIMITED and Retry-After', async () => {
    const request = { ...writeRequest, remoteAddress: '192.0.2.3' };
    await relay.app.inject(request);

    const response = await relay.app.inject(request);

    expect(response.json()).toEqual({ code: 'RATE_LIMITED', message: expect.any(String) });
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('counts each client behind a trusted proxy apart', async () => {
    const requests = ['192.0.2.4', '192.0.2.5', '192.0.2.4'].map(buildForwardedWrite);

    expect(await getStatusCodes(PROXY_ADDRESS, requests)).toEqual([204, 204, 429]);
  });

  it('ignores X-Forwarded-For from any other address', async () => {
    const requests = ['192.0.2.6', '192.0.2.7'].map(buildForwardedWrite);

    expect(await getStatusCodes('192.0.2.8', requests)).toEqual([204, 429]);
  });
});
