import {
  ALERT_CHANNEL_ID,
  getPushTextArguments,
  getPushTextKeys,
  type DeliveryResult,
  type Network,
  type PushPayload,
} from '@bora/core';
import { z } from 'zod';
import { parseRetryAfterMs } from '../parseRetryAfter';
import { postJson, type JsonReply } from './postJson';
import { isRetryableStatus, parsePushToken, type PushSender } from './pushGateways';
import { createAuthClient, readServiceAccount } from './serviceAccount';

export interface FcmConfig {
  network: Network;
  /** The origin of the FCM HTTP v1 API. */
  url: string;
  serviceAccountPath: string;
}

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

function findErrorCode(body: unknown): string | undefined {
  const error = errorReplySchema.safeParse(body).data?.error;
  return error?.details.find(({ errorCode }) => errorCode)?.errorCode ?? error?.status;
}

function classifyReply({ status, headers, body }: JsonReply): DeliveryResult {
  if (status === 200) return { status: 'delivered' };

  const reason = findErrorCode(body) ?? `HTTP ${status}`;
  return status === 401 || isRetryableStatus(status)
    ? { status: 'retryable', reason, retryAfterMs: parseRetryAfterMs(headers['retry-after']) }
    : { status: 'rejected', reason };
}

/** Throws when `serviceAccountPath` is not a readable service account file. */
export function createFcmGateway(config: FcmConfig): PushSender {
  const account = readServiceAccount(config.serviceAccountPath);
  const sendUrl = new URL(`/v1/projects/${account.project_id}/messages:send`, config.url);
  let authClient = createAuthClient(account);

  async function sendMessage(pushToken: string, payload: PushPayload): Promise<DeliveryResult> {
    const { token } = await authClient.getAccessToken();
    const message = buildMessage(config.network, pushToken, payload);
    const reply = await postJson(sendUrl, token!, { message });
    // A new client has no cached access token, so the next attempt requests one.
    if (reply.status === 401) authClient = createAuthClient(account);
    return classifyReply(reply);
  }

  return {
    deliver: (pushToken, payload) =>
      sendMessage(pushToken, payload).catch((error: unknown) => ({
        status: 'retryable',
        reason: String(error),
      })),
  };
}
