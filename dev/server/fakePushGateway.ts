import type { DeliveryResult, PushPayload } from '@bora/core';

const MAX_STORED_PUSH_COUNT = 100;

interface PushAttempt {
  token: string;
  payload: PushPayload;
  isRejected: boolean;
}

/** Stands in for APNs and FCM: it stores each push, and the app's dev entry fetches them. */
export function createFakePushGateway(shouldReject: () => boolean) {
  let attempts: PushAttempt[] = [];

  return {
    deliver(token: string, payload: PushPayload): Promise<DeliveryResult> {
      const isRejected = shouldReject();
      attempts = [...attempts, { token, payload, isRejected }].slice(-MAX_STORED_PUSH_COUNT);
      return Promise.resolve(
        isRejected ? { status: 'rejected', reason: 'BadDeviceToken' } : { status: 'delivered' },
      );
    },

    listDeliveredPayloads: (token: string): PushPayload[] =>
      attempts
        .filter((attempt) => attempt.token === token && !attempt.isRejected)
        .map((attempt) => attempt.payload),

    listAttempts: () => attempts.map(({ payload, isRejected }) => ({ payload, isRejected })),
  };
}
