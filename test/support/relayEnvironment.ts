import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { startFcmServer } from '../fakes/fcmServer';
import { startOperatorServer } from '../fakes/operatorServer';
import { spawnServerProcess, type ServerProcess } from './serverProcess';
import { createTestDatabase } from './testDatabase';

export type RelayEnvironment = Awaited<ReturnType<typeof startRelayEnvironment>>;

/** All that the production relay needs, on loopback: a database, an operator and FCM. */
export async function startRelayEnvironment() {
  const database = await createTestDatabase();
  const operator = await startOperatorServer();
  const fcm = await startFcmServer();
  const directory = mkdtempSync(path.join(os.tmpdir(), 'bora-relay-'));
  const relayProcesses: ServerProcess[] = [];
  const variables = {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: '0',
    OPERATOR_API_URL: operator.config.apiUrl,
    OPERATOR_TOKEN_URL: operator.config.tokenUrl,
    OPERATOR_CLIENT_ID: operator.config.clientId,
    OPERATOR_CLIENT_SECRET: operator.config.clientSecret,
    FCM_URL: fcm.config.url,
    FCM_SERVICE_ACCOUNT_PATH: fcm.config.serviceAccountPath,
    STREET_DATASET_PATH: path.join(directory, 'streets.json.gz'),
  };
  writeFileSync(variables.STREET_DATASET_PATH, gzipSync('{}'));

  return {
    variables,
    operator,
    fcm,

    spawnRelay(overrides: Record<string, string> = {}): ServerProcess {
      const relayProcess = spawnServerProcess(['relay/src/main.ts'], {
        ...variables,
        ...overrides,
      });
      relayProcesses.push(relayProcess);
      return relayProcess;
    },

    async close(): Promise<void> {
      await Promise.all(relayProcesses.map((relayProcess) => relayProcess.sendSignal('SIGKILL')));
      await Promise.all([operator.close(), fcm.close(), database.drop()]);
      rmSync(directory, { recursive: true });
    },
  };
}
