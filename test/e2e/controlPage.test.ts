import { loadNetwork } from '@bora/core';
import type { FastifyInstance } from 'fastify';
import type { Browser, Page } from 'playwright-core';
import { createSimulatorServer } from '../../dev/server/createSimulatorServer';
import { createSimulation } from '../../dev/server/simulation';
import { NO_VARIABILITY } from '../../dev/simulator';
import { buildPushPayload } from '../support/alertBuilders';
import { NOW_MS } from '../support/builders';
import { launchBrowser } from '../support/preview/browser';

const simulation = createSimulation({
  network: loadNetwork(),
  seed: 1,
  variability: NO_VARIABILITY,
  getNowMs: () => NOW_MS,
});
let server: FastifyInstance;
let browser: Browser;
let page: Page;

async function runCommandAction(action: () => Promise<void>) {
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'POST'),
    action(),
  ]);
  return simulation.getState();
}

const clickFirstButton = (name: string) =>
  runCommandAction(() => page.getByRole('button', { name }).first().click());

function uploadRecording(recording: unknown) {
  const file = {
    name: 'reply.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(recording)),
  };
  return runCommandAction(() => page.getByLabel('Recorded reply').setInputFiles(file));
}

beforeAll(async () => {
  server = await createSimulatorServer(simulation);
  browser = await launchBrowser();
  page = await browser.newPage({ baseURL: await server.listen({ host: '127.0.0.1', port: 0 }) });
});

beforeEach(async () => {
  simulation.applyCommand({ type: 'reset' });
  await page.goto('/');
  await page.getByText('trains running').waitFor();
});

afterAll(async () => {
  await browser.close();
  await server.close();
});

describe('the control page', () => {
  it.each([
    ['Delay 60 s', { delaySeconds: 60 }],
    ['Hold', { isHeld: true }],
  ])('applies "%s" to a train', async (label, expectedChange) => {
    const { trains } = await clickFirstButton(label);
    expect(trains).toContainEqual(expect.objectContaining(expectedChange));
  });

  it('withdraws a train', async () => {
    const trainCount = simulation.getState().trains.length;
    expect((await clickFirstButton('Withdraw')).trains).toHaveLength(trainCount - 1);
  });

  it.each(['disrupted', 'closed'])('sets a line to %s', async (state) => {
    expect((await clickFirstButton(state)).lines[0].state).toBe(state);
  });

  it('empties the selected station', async () => {
    await page.getByLabel('Station').selectOption('Alameda');
    await page.getByText('To Telheiras').waitFor();
    expect((await clickFirstButton('Empty station')).emptyStationIds).toEqual(['AM']);
  });

  it.each([
    ['Night', 'isNight'],
    ['Take the feed down', 'isFeedDown'],
    ['Reject pushes', 'isPushRejected'],
  ])('switches on "%s"', async (label, stateKey) => {
    expect(await runCommandAction(() => page.getByLabel(label).click())).toHaveProperty(
      stateKey,
      true,
    );
  });

  it('hides "None yet" once a push was delivered', async () => {
    await simulation.pushGateway.deliver('apns:token', buildPushPayload());
    await page.reload();
    await page.getByText('trains running').waitFor();
    expect(await page.getByText('None yet').isVisible()).toBe(false);
  });

  it('replays an uploaded recording', async () => {
    expect((await uploadRecording(simulation.getWaitingTimesReply())).isReplaying).toBe(true);
  });

  it('explains why a file is not a recording', async () => {
    await uploadRecording({ codigo: '200' });
    expect(await page.getByRole('alert').filter({ hasText: /\S/ }).textContent()).toContain(
      'resposta',
    );
  });
});
