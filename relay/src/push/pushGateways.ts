import type { PushGateway } from '@bora/core';

/** Upper bound of one delivery attempt, and so of the time for which an alert's row is locked. */
export const PUSH_TIMEOUT_MS = 3000;
export const PUSH_PLATFORMS = ['apns', 'fcm'] as const;

export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** `deliver` receives the whole token, platform prefix included. */
export interface PushSender extends Pick<PushGateway, 'deliver'> {
  /** Called when the relay closes, after the last delivery. */
  close?(): Promise<void>;
}

export type PushGateways = Partial<Record<PushPlatform, PushSender>>;

/** Splits a `pushToken` that `alertRequestSchema` has accepted. */
export function parsePushToken(pushToken: string): { platform: PushPlatform; deviceToken: string } {
  const separatorIndex = pushToken.indexOf(':');
  return {
    platform: pushToken.slice(0, separatorIndex) as PushPlatform,
    deviceToken: pushToken.slice(separatorIndex + 1),
  };
}

export function isRetryableStatus(httpStatus: number): boolean {
  return httpStatus === 408 || httpStatus === 429 || httpStatus >= 500;
}
