import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { createLogger } from '../../../relay/src/logger';
import { createServer } from '../../../relay/src/routes/createServer';

afterEach(() => jest.useRealTimers());

it('drops a request that is still incomplete 8 s into a shutdown', async () => {
  const logger = createLogger({ write: () => undefined });
  const app = createServer({ logger, getNowMs: Date.now, trustProxy: false });
  app.post('/', () => 'unused');
  app.addHook('preClose', async () => jest.advanceTimersByTime(8000));
  const request = createRequest(await app.listen({ host: '127.0.0.1', port: 0 }), {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

  const [[error]] = await Promise.all([once(request, 'error'), app.close()]);

  expect(error.code).toBe('ECONNRESET');
});
