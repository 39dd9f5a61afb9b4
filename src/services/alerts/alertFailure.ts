import type { RelayErrorCode } from '@bora/core';
import { RelayRefusalError } from '@/services/relay/relayClient';

export type AlertFailure =
  | 'unreachable'
  | 'limitReached'
  | 'rateLimited'
  | 'pushUnsupported'
  | 'pushUnavailable'
  | 'refused'
  /** The only failure after which the relay may hold the alert. */
  | 'relayUnavailable';

const FAILURES_BY_CODE: Record<string, AlertFailure> = {
  TRAIN_UNREACHABLE: 'unreachable',
  ALERT_LIMIT_REACHED: 'limitReached',
  RATE_LIMITED: 'rateLimited',
  PUSH_PLATFORM_UNSUPPORTED: 'pushUnsupported',
} satisfies Partial<Record<RelayErrorCode, AlertFailure>>;

export function classifyRelayError(error: unknown): AlertFailure {
  if (!(error instanceof RelayRefusalError)) return 'relayUnavailable';
  return FAILURES_BY_CODE[error.code] ?? 'refused';
}
