import { createLogger } from '../../../relay/src/logger';
import { createServer } from '../../../relay/src/routes/createServer';

describe('an unexpected error that quotes rider data', () => {
  async function requestFailingRoute() {
    const logLines: string[] = [];
    const logger = createLogger({ write: (line) => logLines.push(line) });
    const app = createServer({ logger, getNowMs: Date.now, trustProxy: false });
    app.get('/alerts/:id', () => {
      throw Object.assign(new Error('invalid input "SECRET"'), { code: '22P02', detail: 'SECRET' });
    });
    const response = await app.inject({
      url: '/alerts/SECRET?installId=SECRET',
      remoteAddress: '192.0.2.1',
    });
    return { response, logLines };
  }

  it('is logged with its code and route pattern', async () => {
    const { logLines } = await requestFailingRoute();

    expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
      { req: { method: 'GET', route: '/alerts/:id' }, err: { type: 'Error', code: '22P02' } },
    ]);
  });

  it('is logged without that data, the URL or the client address', async () => {
    const { logLines } = await requestFailingRoute();

    expect(logLines.join()).not.toMatch(/SECRET|192\.0\.2\.1/);
  });

  it('is not disclosed to the client', async () => {
    const { response } = await requestFailingRoute();

    expect(response.json()).toEqual({
      code: 'INTERNAL_ERROR',
      message: 'The relay failed to handle the request',
    });
  });
});
