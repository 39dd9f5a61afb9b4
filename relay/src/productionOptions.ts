import { loadNetwork } from '@bora/core';
import { ConfigError, type RelayConfig } from './config';
import type { RelayOptions } from './createRelay';
import { createOperatorClient } from './operator/operatorClient';
import { createApnsGateway, createFcmGateway } from './push';
import type { PushGateways } from './push/pushGateways';
import { readStreetDatasetFile } from './routes/streetRoutes';

function loadConfiguredFile<Result>(variableName: string, loadFile: () => Result): Result {
  try {
    return loadFile();
  } catch (error) {
    // The message of a JSON syntax error quotes the file, which may hold a private key.
    const reason = error instanceof SyntaxError ? 'invalid JSON' : String(error);
    throw new ConfigError(`${variableName} must be the path of a valid file: ${reason}`);
  }
}

function createPushGateways(config: RelayConfig): PushGateways {
  const { apns, FCM_SERVICE_ACCOUNT_PATH: serviceAccountPath } = config;
  const network = loadNetwork();
  const gateways: PushGateways = {};
  if (apns) {
    gateways.apns = loadConfiguredFile('APNS_KEY_PATH', () =>
      createApnsGateway({
        network,
        url: config.APNS_URL,
        keyPath: apns.APNS_KEY_PATH,
        keyId: apns.APNS_KEY_ID,
        teamId: apns.APNS_TEAM_ID,
        topic: apns.APNS_TOPIC,
      }),
    );
  }
  if (serviceAccountPath) {
    gateways.fcm = loadConfiguredFile('FCM_SERVICE_ACCOUNT_PATH', () =>
      createFcmGateway({ network, url: config.FCM_URL, serviceAccountPath }),
    );
  }
  return gateways;
}

/** Creates the real adapters. Throws `ConfigError` for a missing or damaged file. */
export function createProductionOptions(config: RelayConfig): RelayOptions {
  loadConfiguredFile('STREET_DATASET_PATH', () =>
    readStreetDatasetFile(config.STREET_DATASET_PATH),
  );
  return {
    databaseUrl: config.DATABASE_URL,
    operatorClient: createOperatorClient({
      apiUrl: config.OPERATOR_API_URL,
      tokenUrl: config.OPERATOR_TOKEN_URL,
      clientId: config.OPERATOR_CLIENT_ID,
      clientSecret: config.OPERATOR_CLIENT_SECRET,
    }),
    pushGateways: createPushGateways(config),
    streetDatasetPath: config.STREET_DATASET_PATH,
    trustProxy: config.TRUST_PROXY,
    rateLimits: {
      readsPerMinute: config.READ_RATE_LIMIT_PER_MINUTE,
      writesPerMinute: config.WRITE_RATE_LIMIT_PER_MINUTE,
    },
  };
}
