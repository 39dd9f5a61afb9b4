import { z } from 'zod';

export const MAX_ACTIVE_ALERT_COUNT = 3;
export const MAX_WALK_SECONDS = 2 * 60 * 60;
export const MAX_BUFFER_SECONDS = 300;
export const DEFAULT_BUFFER_SECONDS = 60;
/** Upper bound of `leaveAt - now` when an alert is created. */
export const MAX_ALERT_LEAD_MS = 24 * 60 * 60 * 1000;
export const ALERT_ID_LENGTH = 21;

export const alertStateSchema = z.enum([
  'scheduled',
  'updated',
  'fired',
  'cancelled',
  'missed',
  'failed',
]);
export type AlertState = z.infer<typeof alertStateSchema>;

/** An alert as the relay returns it: never with `installId` or `pushToken`. */
export const leaveAlertSchema = z.object({
  id: z.nanoid(),
  stationId: z.string(),
  directionId: z.string(),
  /** Null while `leaveAt` is an estimate from headways. */
  trainId: z.string().nullable(),
  leaveAt: z.iso.datetime(),
  /** Null once the alert has ended, because walk times can locate a home. */
  walkSeconds: z.number().nullable(),
  bufferSeconds: z.number(),
  state: alertStateSchema,
});
export type LeaveAlert = z.infer<typeof leaveAlertSchema>;

const feedIdSchema = z
  .string()
  .regex(/^[\w-]{1,32}$/, 'must be 1 to 32 letters, digits or hyphens');

/** The body of `POST /alerts`. */
export const alertRequestSchema = z.strictObject({
  id: z.nanoid(),
  installId: z.uuid(),
  stationId: feedIdSchema,
  directionId: feedIdSchema,
  trainId: feedIdSchema.nullable(),
  leaveAt: z.iso.datetime({ offset: true }),
  walkSeconds: z.int().min(0).max(MAX_WALK_SECONDS),
  bufferSeconds: z.int().min(0).max(MAX_BUFFER_SECONDS),
  pushToken: z.string().regex(/^(apns|fcm):[\w:-]{1,4096}$/, 'must be apns:<token> or fcm:<token>'),
});
export type AlertRequest = z.infer<typeof alertRequestSchema>;

export type RelayErrorCode =
  | 'INVALID_REQUEST'
  | 'TRAIN_UNREACHABLE'
  | 'ALERT_LIMIT_REACHED'
  | 'ALERT_ID_CONFLICT'
  | 'PUSH_PLATFORM_UNSUPPORTED'
  | 'NOT_FOUND'
  | 'RATE_LIMITED'
  | 'UNAVAILABLE'
  | 'INTERNAL_ERROR';

export const relayErrorSchema = z.object({ code: z.string(), message: z.string() });
