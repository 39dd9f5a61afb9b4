import { readFileSync } from 'node:fs';
import {
  getPushTextArguments,
  getPushTextKeys,
  type DeliveryResult,
  type Network,
  type PushPayload,
} from '@bora/core';
import { Notification, Provider, type ResponseFailure } from '@parse/node-apn';
import {
  isRetryableStatus,
  parsePushToken,
  PUSH_TIMEOUT_MS,
  type PushSender,
} from './pushGateways';

export interface ApnsConfig {
  network: Network;
  /** An https URL; APNs has no cleartext endpoint. */
  url: string;
  keyPath: string;
  keyId: string;
  teamId: string;
  /** The app's bundle id. */
  topic: string;
  /** PEM certificates that replace Node's trusted roots. */
  trustedCertificates?: string[];
}

const HTTPS_PORT = 443;
/** node-apn renews the provider token on `ExpiredProviderToken`, so the next attempt passes. */
const RETRYABLE_REASONS = ['ExpiredProviderToken', 'IdleTimeout'];

function createProvider(config: ApnsConfig, key: Buffer): Provider {
  const { hostname, port } = new URL(config.url);
  return new Provider({
    token: { key, keyId: config.keyId, teamId: config.teamId },
    address: hostname,
    port: port ? Number(port) : HTTPS_PORT,
    ca: config.trustedCertificates,
    requestTimeout: PUSH_TIMEOUT_MS,
    // node-apn retries with no delay; the dispatcher retries with backoff instead.
    connectionRetryLimit: 0,
  });
}

function buildNotification(config: ApnsConfig, payload: PushPayload): Notification {
  const { titleKey, bodyKey } = getPushTextKeys(payload.kind);
  return new Notification({
    topic: config.topic,
    pushType: 'alert',
    priority: 10,
    expiry: Math.floor(Date.parse(payload.expiresAt) / 1000),
    collapseId: payload.alertId,
    titleLocKey: titleKey,
    locKey: bodyKey,
    locArgs: getPushTextArguments(config.network, payload),
    sound: 'default',
    interruptionLevel: 'time-sensitive',
    // expo-notifications exposes the top-level `body` as the notification's data.
    payload: { body: payload },
  });
}

function classifyFailure({ status, response, error }: ResponseFailure): DeliveryResult {
  const reason = response?.reason ?? error?.message ?? `HTTP ${status}`;
  const isRetryable =
    typeof status !== 'number' || isRetryableStatus(status) || RETRYABLE_REASONS.includes(reason);
  return { status: isRetryable ? 'retryable' : 'rejected', reason };
}

/** Throws when `keyPath` is not a readable ES256 key. */
export function createApnsGateway(config: ApnsConfig): Required<PushSender> {
  const key = readFileSync(config.keyPath);
  let currentProvider = createProvider(config, key);

  return {
    async deliver(pushToken, payload) {
      const provider = currentProvider;
      const { deviceToken } = parsePushToken(pushToken);
      const { failed } = await provider.send(buildNotification(config, payload), deviceToken);
      const [failure] = failed;
      if (!failure) return { status: 'delivered' };

      // node-apn keeps using a connection that has stopped answering.
      if (failure.status === undefined && provider === currentProvider) {
        currentProvider = createProvider(config, key);
        // Shutting down aborts the other pushes in flight, which would then be sent twice.
        setTimeout(() => void provider.shutdown(), PUSH_TIMEOUT_MS).unref();
      }
      return classifyFailure(failure);
    },
    close: () => currentProvider.shutdown(),
  };
}
