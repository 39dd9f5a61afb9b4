import type { InjectOptions } from 'fastify';
import { buildAlertRequest } from '../../support/alertBuilders';
import { NOW_MS } from '../../support/builders';
import { startTestRelay, type TestRelay } from '../../support/testRelay';

function buildPost(payload: string | object, contentType = 'application/json'): InjectOptions {
  return { method: 'POST', url: '/alerts', headers: { 'content-type': contentType }, payload };
}

const REFUSALS: [name: string, statusCode: number, code: string, request: InjectOptions][] = [
  ['an unknown route', 404, 'NOT_FOUND', { url: '/trains' }],
  ['/streets with no dataset', 404, 'NOT_FOUND', { url: '/streets' }],
  ['a malformed URL', 400, 'INVALID_REQUEST', { url: '/alerts/%zz' }],
  ['malformed JSON', 400, 'INVALID_REQUEST', buildPost('{"id":')],
  ['an empty body', 400, 'INVALID_REQUEST', buildPost('')],
  ['a body over 8 KB', 413, 'INVALID_REQUEST', buildPost('{}'.padEnd(8193))],
  ['an XML body', 415, 'INVALID_REQUEST', buildPost('<alert/>', 'text/xml')],
];

describe('the rules that all routes share', () => {
  let relay: TestRelay;

  beforeAll(async () => {
    relay = await startTestRelay();
  });
  afterAll(() => relay.close());

  it.each(REFUSALS)('refuses %s with %i %s', async (_name, statusCode, code, request) => {
    const response = await relay.app.inject(request);

    expect(response.statusCode).toBe(statusCode);
    expect(response.json()).toEqual({ code, message: expect.any(String) });
  });

  it.each([
    ['bufferSeconds', { bufferSeconds: 900 }],
    ['stationId', { stationId: undefined }],
    ['latitude', { latitude: 38.7 }],
  ])('names the invalid field %s', async (fieldName, fields) => {
    const response = await relay.app.inject(buildPost({ ...buildAlertRequest(), ...fields }));

    expect(response.json()).toEqual({
      code: 'INVALID_REQUEST',
      message: expect.stringContaining(fieldName),
    });
  });

  it('sends an uncacheable Server-Time with every reply', async () => {
    const requests = [
      { url: '/arrivals' },
      { url: '/health' },
      ...REFUSALS.map((refusal) => refusal[3]),
    ];

    for (const request of requests) {
      const { headers } = await relay.app.inject(request);

      expect(headers).toMatchObject({ 'server-time': String(NOW_MS), 'cache-control': 'no-store' });
    }
  });
});
