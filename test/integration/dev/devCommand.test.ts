import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { arrivalsSnapshotSchema } from '@bora/core';
import { assertPortIsFree, findFreePort } from '../../../dev/stack/ports';
import { createTestDatabase, type TestDatabase } from '../../support/testDatabase';

const START_TIMEOUT_MS = 120_000;

/** Resolves when the stack reports that it runs, or when it exits. */
async function runDevCommand(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    env: { ...process.env, DEV_HOST: 'localhost', ...environment },
  });
  const closed = once(child, 'close');
  const output = { stdout: '', stderr: '' };
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const started = new Promise<void>((resolve) => {
    child.stdout.on('data', (chunk) => {
      output.stdout += chunk;
      if (output.stdout.includes('Bora is running')) resolve();
    });
  });
  await Promise.race([started, closed]);
  return { child, closed, output };
}

describe('npm run dev', () => {
  let database: TestDatabase;
  let ports: Record<'RELAY_PORT' | 'SIMULATOR_PORT' | 'METRO_PORT', string>;
  let stack: Awaited<ReturnType<typeof runDevCommand>>;

  const fetchFromRelay = (path: string) => fetch(`http://localhost:${ports.RELAY_PORT}${path}`);

  beforeAll(async () => {
    database = await createTestDatabase({ isMigrated: false });
    await database.drop();
    ports = {
      RELAY_PORT: String(await findFreePort()),
      SIMULATOR_PORT: String(await findFreePort()),
      METRO_PORT: String(await findFreePort()),
    };
    stack = await runDevCommand({ ...ports, DATABASE_URL: database.url });
  }, START_TIMEOUT_MS);

  afterAll(async () => {
    stack.child.kill();
    await stack.closed;
    await database.drop();
  });

  it.each(['RELAY_PORT', 'SIMULATOR_PORT', 'METRO_PORT'] as const)(
    'prints the URL on %s',
    (name) => {
      expect(stack.output.stdout).toContain(`http://localhost:${ports[name]}`);
    },
  );

  it('creates and migrates a missing database', async () => {
    const response = await fetchFromRelay(`/alerts/${'a'.repeat(21)}`);
    expect(response.status).toBe(404);
  });

  it('serves three simulated trains for each of the 104 platforms', async () => {
    const response = await fetchFromRelay('/arrivals');
    expect(arrivalsSnapshotSchema.parse(await response.json()).arrivals).toHaveLength(3 * 104);
  });

  it('serves a street dataset', async () => {
    expect((await fetchFromRelay('/streets')).status).toBe(200);
  });

  it("lets the browser preview read the relay's clock", async () => {
    const { headers } = await fetchFromRelay('/status');
    expect(headers.get('access-control-expose-headers')).toContain('Server-Time');
  });

  it('names the variable of a port that is in use', async () => {
    await expect(assertPortIsFree('RELAY_PORT', Number(ports.RELAY_PORT))).rejects.toThrow(
      'set RELAY_PORT',
    );
  });

  // Last, because it ends the stack that the tests above share.
  it('stops all three servers on SIGINT', async () => {
    stack.child.kill('SIGINT');
    await stack.closed;
    const requests = Object.values(ports).map((port) => fetch(`http://localhost:${port}/status`));
    const results = await Promise.allSettled(requests);
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
  });
});

describe('npm run dev without PostgreSQL', () => {
  it('fails with one line that names DATABASE_URL', async () => {
    const DATABASE_URL = `postgres://bora:secret@localhost:${await findFreePort()}/bora`;
    const { child, output } = await runDevCommand({ DATABASE_URL });
    expect({ exitCode: child.exitCode, ...output }).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringMatching(/^Cannot reach PostgreSQL at localhost.* DATABASE_URL\.\n$/),
    });
  });
});
