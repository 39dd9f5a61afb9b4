import { z } from 'zod';

/** The high-importance Android channel that the app creates and FCM messages name. */
export const ALERT_CHANNEL_ID = 'leave-alerts';

export const pushKindSchema = z.enum([
  'leave_now',
  'leave_disrupted',
  'leave_unconfirmed',
  'line_closed',
]);
export type PushKind = z.infer<typeof pushKindSchema>;

export const pushPayloadSchema = z.object({
  alertId: z.string(),
  kind: pushKindSchema,
  stationId: z.string(),
  directionId: z.string(),
  trainArrivalAt: z.iso.datetime(),
  /** The push is dropped after this instant, when the train can no longer be reached. */
  expiresAt: z.iso.datetime(),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

export type DeliveryResult =
  | { status: 'delivered' }
  | { status: 'rejected'; reason: string }
  | { status: 'retryable'; reason: string; retryAfterMs?: number };

/** The app depends on `register` only, and the relay on `deliver` only. */
export interface PushGateway {
  /** Resolves to `apns:<token>` or `fcm:<token>`. */
  register(): Promise<string>;
  deliver(token: string, payload: PushPayload): Promise<DeliveryResult>;
}
