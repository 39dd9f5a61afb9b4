import {
  createOperatorClient,
  type OperatorClient,
} from '../../../relay/src/operator/operatorClient';
import { sendJson, startOperatorServer, type OperatorServer } from '../../fakes/operatorServer';
import { NOW_MS } from '../../support/builders';

const { signal } = new AbortController();

describe('createOperatorClient', () => {
  let operator: OperatorServer;
  let client: OperatorClient;

  const countTokenRequests = () => operator.requestPaths.filter((path) => path === '/token').length;

  beforeEach(async () => {
    operator = await startOperatorServer();
    client = createOperatorClient(operator.config);
  });
  afterEach(async () => {
    jest.restoreAllMocks();
    await operator.close();
  });

  it('requests one token for concurrent calls', async () => {
    await Promise.all([client.fetchWaitingTimes(signal), client.fetchLineStatus(signal)]);

    expect(countTokenRequests()).toBe(1);
  });

  it.each([
    { lifetimeSeconds: 17, elapsedSeconds: 10, expectedCount: 1 },
    { lifetimeSeconds: 17, elapsedSeconds: 15, expectedCount: 2 },
    { lifetimeSeconds: 3600, elapsedSeconds: 2000, expectedCount: 1 },
    { lifetimeSeconds: 3600, elapsedSeconds: 3500, expectedCount: 2 },
  ])(
    'has requested $expectedCount token(s) $elapsedSeconds s into a lifetime of $lifetimeSeconds s',
    async ({ lifetimeSeconds, elapsedSeconds, expectedCount }) => {
      operator.behaviour.tokenLifetimeSeconds = lifetimeSeconds;
      const getNowMs = jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
      await client.fetchWaitingTimes(signal);

      getNowMs.mockReturnValue(NOW_MS + elapsedSeconds * 1000);
      await client.fetchWaitingTimes(signal);

      expect(countTokenRequests()).toBe(expectedCount);
    },
  );

  it('renews a revoked token and retries', async () => {
    await client.fetchWaitingTimes(signal);
    operator.validTokens.clear();

    await expect(client.fetchWaitingTimes(signal)).resolves.toMatchObject({
      body: { codigo: '200' },
    });
  });

  it('renews only once when 401 persists', async () => {
    operator.behaviour.sendWaitingTimes = (response) => response.writeHead(401).end();

    await expect(client.fetchWaitingTimes(signal)).rejects.toThrow('HTTP 401');
    expect(countTokenRequests()).toBe(2);
  });

  it('reports the Retry-After of a 429', async () => {
    operator.behaviour.sendWaitingTimes = (response) =>
      response.writeHead(429, { 'retry-after': 20 }).end();

    await expect(client.fetchWaitingTimes(signal)).rejects.toMatchObject({ retryAfterMs: 20_000 });
  });

  it('names the token URL when the credentials are refused', async () => {
    client = createOperatorClient({ ...operator.config, clientSecret: 'wrong' });

    await expect(client.fetchLineStatus(signal)).rejects.toThrow('/token replied with HTTP 401');
  });

  it('accepts an apiUrl with a trailing slash', async () => {
    client = createOperatorClient({ ...operator.config, apiUrl: `${operator.config.apiUrl}/` });

    await expect(client.fetchLineStatus(signal)).resolves.toMatchObject({
      body: { codigo: '200' },
    });
  });

  it("reads the operator's clock from Date plus Age", async () => {
    operator.behaviour.sendWaitingTimes = (response) =>
      sendJson(response.setHeader('age', 120), {}, NOW_MS);

    expect((await client.fetchWaitingTimes(signal)).operatorTimeMs).toBe(NOW_MS + 120_000);
  });
});
