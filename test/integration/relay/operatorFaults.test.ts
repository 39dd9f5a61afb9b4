import { gzipSync } from 'node:zlib';
import { createOperatorClient } from '../../../relay/src/operator/operatorClient';
import { MAX_REPLY_BYTES } from '../../../relay/src/operator/operatorRequest';
import {
  sendJson,
  startOperatorServer,
  type OperatorServer,
  type ReplyHandler,
} from '../../fakes/operatorServer';
import { NOW_MS } from '../../support/builders';
import { buildOperatorReply, buildOperatorRow } from '../../support/operatorBuilders';
import { startTestRelay, type TestRelay } from '../../support/testRelay';

const oversizedBody = ' '.repeat(MAX_REPLY_BYTES + 1);

const FAULTS: [name: string, expectedLog: string, sendReply: ReplyHandler][] = [
  ['401', 'HTTP 401', (response) => response.writeHead(401).end()],
  ['429', 'HTTP 429', (response) => response.writeHead(429).end()],
  ['500', 'HTTP 500', (response) => response.writeHead(500).end()],
  ['a redirect', 'HTTP 302', (response) => response.writeHead(302, { location: '/login' }).end()],
  ['HTML', 'not valid JSON', (response) => response.end('<html>Manutenção</html>')],
  ['truncated JSON', 'not valid JSON', (response) => response.end('{"resposta":[{"stop_id":')],
  ['a dropped connection', 'UND_ERR_SOCKET', (response) => response.destroy()],
  ['an oversized reply', 'exceeds', (response) => response.end(oversizedBody)],
  [
    'a reply that is oversized once decompressed',
    'exceeds',
    (response) => response.setHeader('content-encoding', 'gzip').end(gzipSync(oversizedBody)),
  ],
  [
    'an error envelope',
    'codigo 500',
    (response) => sendJson(response, buildOperatorReply('Erro', '500')),
  ],
  ['no envelope', 'codigo and resposta', (response) => sendJson(response, [])],
  [
    'changed field types',
    'invalid stop_id',
    (response) => sendJson(response, buildOperatorReply([{ ...buildOperatorRow(), stop_id: 7 }])),
  ],
];

describe('the relay with a faulty operator', () => {
  let operator: OperatorServer;
  let relay: TestRelay;
  let sendValidReply: ReplyHandler;
  let nowMs = NOW_MS;

  /** Polls 5 s later, and resolves to the arrivals served afterwards. */
  async function pollWith(sendReply: ReplyHandler) {
    nowMs += 5000;
    operator.behaviour.sendWaitingTimes = sendReply;
    await relay.pollOperator();
    return relay.getJson('/arrivals');
  }

  beforeAll(async () => {
    const getNowMs = () => nowMs;
    operator = await startOperatorServer(getNowMs);
    sendValidReply = operator.behaviour.sendWaitingTimes;
    relay = await startTestRelay({
      operatorClient: createOperatorClient(operator.config),
      getNowMs,
    });
  });
  beforeEach(async () => {
    await pollWith(sendValidReply);
    relay.logLines.length = 0;
  });
  afterAll(() => Promise.all([relay.close(), operator.close()]));

  describe.each(FAULTS)('%s', (_name, expectedLog, sendReply) => {
    it('keeps the last snapshot and its updatedAt', async () => {
      const expectedSnapshot = await relay.getJson('/arrivals');

      expect(await pollWith(sendReply)).toEqual(expectedSnapshot);
    });

    it('logs the cause once', async () => {
      await pollWith(sendReply);
      await pollWith(sendReply);

      expect(relay.logLines).toEqual([expect.stringContaining(expectedLog)]);
    });

    it('recovers at the next poll', async () => {
      await pollWith(sendReply);

      expect((await pollWith(sendValidReply)).updatedAt).toBe(new Date(nowMs).toISOString());
    });
  });

  it('updates the status while waiting times fail', async () => {
    await pollWith((response) => response.writeHead(500).end());

    expect((await relay.getJson('/status')).updatedAt).toBe(new Date(nowMs).toISOString());
  });

  it("serves times on its own clock when the operator's is 10 minutes slow", async () => {
    const { arrivals } = await pollWith((response) => {
      const observedMs = nowMs - 600_000;
      sendJson(response, buildOperatorReply([buildOperatorRow({ observedMs })]), observedMs);
    });

    expect(arrivals).toMatchObject([{ fetchedAt: new Date(nowMs).toISOString() }]);
  });

  it('logs a new station once and serves the known ones', async () => {
    const sendReply: ReplyHandler = (response) => {
      const rows = ['ES', 'AM'].map((stationId) =>
        buildOperatorRow({ stationId, observedMs: nowMs }),
      );
      sendJson(response, buildOperatorReply(rows), nowMs);
    };
    await pollWith(sendReply);

    expect((await pollWith(sendReply)).arrivals).toMatchObject([{ stationId: 'AM' }]);
    expect(relay.logLines).toEqual([expect.stringMatching(/stop_id ..ES.*Operator rows skipped/)]);
  });
});
