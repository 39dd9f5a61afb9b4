import { loadNetwork, type PushPayload } from '@bora/core';
import type { FastifyInstance } from 'fastify';
import { createSimulatorServer } from '../../../dev/server/createSimulatorServer';
import { buildOperatorConfig } from '../../../dev/server/operatorRoutes';
import { createSimulation, type Simulation } from '../../../dev/server/simulation';
import { createOperatorClient } from '../../../relay/src/operator/operatorClient';
import { buildPushPayload } from '../../support/alertBuilders';
import { NOW_MS } from '../../support/builders';

const { signal } = new AbortController();
const payload = buildPushPayload();

let nowMs: number;
let simulation: Simulation;
let server: FastifyInstance;
let operatorConfig: ReturnType<typeof buildOperatorConfig>;

function postCommand(body: object) {
  return server.inject({ method: 'POST', url: '/control', body });
}

async function fetchPushes(token: string): Promise<PushPayload[]> {
  return (await server.inject({ url: '/pushes', query: { token } })).json();
}

beforeEach(async () => {
  nowMs = NOW_MS;
  simulation = createSimulation({ network: loadNetwork(), seed: 1, getNowMs: () => nowMs });
  server = await createSimulatorServer(simulation, __filename);
  operatorConfig = buildOperatorConfig(await server.listen({ host: '127.0.0.1', port: 0 }));
});

afterEach(() => server.close());

describe('the simulated operator API', () => {
  it("serves the relay's operator client", async () => {
    const { body } = await createOperatorClient(operatorConfig).fetchWaitingTimes(signal);
    expect(body).toEqual(simulation.getWaitingTimesReply());
  });

  it('refuses a wrong client secret', async () => {
    const client = createOperatorClient({ ...operatorConfig, clientSecret: 'wrong' });
    await expect(client.fetchLineStatus(signal)).rejects.toThrow('401');
  });

  it('refuses a request with no token', async () => {
    const response = await server.inject(`${operatorConfig.apiUrl}/estadoLinha/todos`);
    expect(response.statusCode).toBe(401);
  });

  it('reports its own clock in the Date header', async () => {
    nowMs += 60_000;
    const { operatorTimeMs } = await createOperatorClient(operatorConfig).fetchLineStatus(signal);
    expect(operatorTimeMs).toBe(nowMs);
  });

  it('fails while the feed is down', async () => {
    await postCommand({ type: 'setFeedDown', isEnabled: true });
    await expect(createOperatorClient(operatorConfig).fetchLineStatus(signal)).rejects.toThrow(
      '503',
    );
  });
});

describe('POST /control', () => {
  it('names the field of an invalid command', async () => {
    const response = await postCommand({ type: 'delayTrain', trainId: '1C', seconds: -5 });
    expect([response.statusCode, response.json().message]).toEqual([
      400,
      expect.stringContaining('seconds'),
    ]);
  });

  it('replies 404 for an unknown station', async () => {
    const response = await postCommand({ type: 'setStationEmpty', stationId: 'ZZ', isEmpty: true });
    expect(response.statusCode).toBe(404);
  });

  it('replaces the simulated rows with a replayed recording', async () => {
    const recording = {
      resposta: simulation.getWaitingTimesReply().resposta.slice(0, 1),
      codigo: '200',
    };
    await postCommand({ type: 'startReplay', recording });
    expect(simulation.getWaitingTimesReply()).toEqual(recording);
  });

  it('undoes every control on reset', async () => {
    const initialState = simulation.getState();
    await postCommand({ type: 'withdrawTrain', trainId: '1C' });
    await postCommand({ type: 'setFeedDown', isEnabled: true });
    expect((await postCommand({ type: 'reset' })).json()).toEqual(initialState);
  });
});

describe('the fake push gateway', () => {
  it('lists a delivered push for its token only', async () => {
    await simulation.pushGateway.deliver('fcm:first', payload);
    expect([await fetchPushes('fcm:first'), await fetchPushes('fcm:second')]).toEqual([
      [payload],
      [],
    ]);
  });

  it('rejects a push on command', async () => {
    await postCommand({ type: 'setPushRejection', isEnabled: true });
    const result = await simulation.pushGateway.deliver('fcm:first', payload);
    expect([result.status, await fetchPushes('fcm:first')]).toEqual(['rejected', []]);
  });
});

describe('GET /basemap.pmtiles', () => {
  it('serves a byte range to another origin', async () => {
    const headers = { range: 'bytes=0-5', origin: 'http://localhost:8081' };
    const response = await server.inject({ url: '/basemap.pmtiles', headers });
    expect(response).toMatchObject({
      statusCode: 206,
      body: 'import',
      headers: { 'access-control-allow-origin': '*' },
    });
  });
});

describe('the night control in the morning', () => {
  beforeEach(() => postCommand({ type: 'setNight', isEnabled: true }));

  it('moves the clock to the following night', () => {
    expect(new Date(simulation.getNowMs()).toISOString()).toMatch(/^2027-01-12T02:/);
  });

  it('restores the clock when it is turned off', async () => {
    await postCommand({ type: 'setNight', isEnabled: false });
    expect(simulation.getNowMs()).toBe(NOW_MS);
  });
});
