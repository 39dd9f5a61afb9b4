import {
  ALERT_CHANNEL_ID,
  getPushTextArguments,
  getPushTextKeys,
  type DeliveryResult,
  type Network,
  type PushPayload,
} from '@bora/core';
import { z } from 'zod';
import {
  isRetryableStatus,
  parsePushToken,
  PUSH_TIMEOUT_MS,
  type PushSender,
} from './pushGateways';
import { createAuthClient, readServiceAccount } from './serviceAccount';

export interface FcmConfig {
  network: Network;
  /** The origin of the FCM HTTP v1 API. */
  url: string;
  serviceAccountPath: string;
}

const UNAUTHORIZED_STATUS = 401;

const errorReplySchema = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

function buildMessage(network: Network, pushToken: string, payload: PushPayload) {
  const { titleKey, bodyKey } = getPushTextKeys(payload.kind);
  const ttlSeconds = Math.max(0, Math.floor((Date.parse(payload.expiresAt) - Date.now()) / 1000));
  return {
    token: parsePushToken(pushToken).deviceToken,
    // expo-notifications parses `data.body` into the notification's data.
    data: { body: JSON.stringify(payload) },
    android: {
      priority: 'HIGH',
      ttl: `${ttlSeconds}s`,
      notification: {
        channel_id: ALERT_CHANNEL_ID,
        tag: payload.alertId,
        title_loc_key: titleKey,
        body_loc_key: bodyKey,
        body_loc_args: getPushTextArguments(network, payload),
        default_sound: true,
      },
    },
  };
}

/** `Retry-After` is either a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null): number | undefined {
  if (header === null) return undefined;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : undefined;
}

function findErrorCode(body: unknown): string | undefined {
  const error = errorReplySchema.safeParse(body).data?.error;
  return error?.details.find(({ errorCode }) => errorCode)?.errorCode ?? error?.status;
}

async function classifyResponse(response: Response): Promise<DeliveryResult> {
  // The body of a 5xx may be HTML.
  const body: unknown = await response.json().catch(() => null);
  if (response.ok) return { status: 'delivered' };

  const reason = findErrorCode(body) ?? `HTTP ${response.status}`;
  if (response.status !== UNAUTHORIZED_STATUS && !isRetryableStatus(response.status)) {
    return { status: 'rejected', reason };
  }
  const retryAfterMs = parseRetryAfterMs(response.headers.get('retry-after'));
  return { status: 'retryable', reason, retryAfterMs };
}

/** Throws when `serviceAccountPath` is not a readable service account file. */
export function createFcmGateway(config: FcmConfig): PushSender {
  const account = readServiceAccount(config.serviceAccountPath);
  const sendUrl = new URL(`/v1/projects/${account.project_id}/messages:send`, config.url);
  let authClient = createAuthClient(account);

  async function sendMessage(pushToken: string, payload: PushPayload): Promise<DeliveryResult> {
    const { token: accessToken } = await authClient.getAccessToken();
    const response = await fetch(sendUrl, {
      method: 'POST',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify({ message: buildMessage(config.network, pushToken, payload) }),
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    });
    // A new client has no cached access token, so the next attempt requests one.
    if (response.status === UNAUTHORIZED_STATUS) authClient = createAuthClient(account);
    return classifyResponse(response);
  }

  return {
    deliver: (pushToken, payload) =>
      sendMessage(pushToken, payload).catch((error: unknown) => ({
        status: 'retryable',
        reason: String(error),
      })),
  };
}
