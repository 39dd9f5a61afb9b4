import type { DeliveryResult, PushPayload } from '@bora/core';
import { PUSH_TIMEOUT_MS, type PushSender } from '../push/pushGateways';

/** Resolves within `PUSH_TIMEOUT_MS` and never rejects, so one push cannot stop its batch. */
export async function deliverPush(
  gateway: PushSender,
  pushToken: string,
  payload: PushPayload,
): Promise<DeliveryResult> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<DeliveryResult>((resolve) => {
    timer = setTimeout(() => resolve({ status: 'retryable', reason: 'timeout' }), PUSH_TIMEOUT_MS);
  });
  try {
    return await Promise.race([gateway.deliver(pushToken, payload), timeout]);
  } catch (error) {
    // The reason is logged, and an unknown error's message may quote the token.
    return { status: 'retryable', reason: error instanceof Error ? error.name : 'exception' };
  } finally {
    clearTimeout(timer);
  }
}
