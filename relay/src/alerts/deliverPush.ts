import type { DeliveryResult, PushPayload } from '@bora/core';
import { PUSH_TIMEOUT_MS, type PushSender } from '../push/pushGateways';
import { waitWithTimeout } from '../waitWithTimeout';

/** Resolves within `PUSH_TIMEOUT_MS` and never rejects, so one push cannot stop its batch. */
export async function deliverPush(
  gateway: PushSender,
  pushToken: string,
  payload: PushPayload,
): Promise<DeliveryResult> {
  try {
    const result = await waitWithTimeout(gateway.deliver(pushToken, payload), PUSH_TIMEOUT_MS);
    return result ?? { status: 'retryable', reason: 'timeout' };
  } catch (error) {
    // The reason is logged, and an unknown error's message may quote the token.
    return { status: 'retryable', reason: error instanceof Error ? error.name : 'exception' };
  }
}
