import { z } from 'zod';
import { lineSchema } from './network';

export const arrivalSchema = z.object({
  stationId: z.string(),
  directionId: z.string(),
  trainId: z.string(),
  /** Counts from `fetchedAt`. */
  etaSeconds: z.number(),
  fetchedAt: z.iso.datetime(),
  /** The train's last station; differs from the direction's terminus on a short turn. */
  destinationId: z.string(),
  /** True when the train is not moving, so `etaSeconds` does not count down. */
  isHeld: z.boolean().optional(),
});
export type Arrival = z.infer<typeof arrivalSchema>;
export type PlatformIds = Pick<Arrival, 'stationId' | 'directionId'>;

export const trainPositionSchema = z.object({
  trainId: z.string(),
  lineId: z.string(),
  directionId: z.string(),
  fromStationId: z.string(),
  toStationId: z.string(),
  progress: z.number().min(0).max(1),
  observedAt: z.iso.datetime(),
  /** Time from `observedAt` until the train reaches `toStationId`, any turnaround included. */
  etaSeconds: z.number(),
  destinationId: z.string(),
  isHeld: z.boolean().optional(),
});
export type TrainPosition = z.infer<typeof trainPositionSchema>;

export const noticeSchema = z.object({
  id: z.string(),
  lineIds: z.array(z.string()),
  title: z.string(),
  body: z.string(),
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime().nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const rideTimeSchema = z.object({
  directionId: z.string(),
  fromStationId: z.string(),
  toStationId: z.string(),
  seconds: z.number(),
  sampleCount: z.number(),
});
export type RideTime = z.infer<typeof rideTimeSchema>;

/** The last successful operator poll, or null before the first one. */
const updatedAtSchema = z.iso.datetime().nullable();

export const arrivalsSnapshotSchema = z.object({
  updatedAt: updatedAtSchema,
  arrivals: z.array(arrivalSchema),
});
export type ArrivalsSnapshot = z.infer<typeof arrivalsSnapshotSchema>;

export const positionsSnapshotSchema = z.object({
  updatedAt: updatedAtSchema,
  positions: z.array(trainPositionSchema),
});
export type PositionsSnapshot = z.infer<typeof positionsSnapshotSchema>;

export const statusSnapshotSchema = z.object({
  updatedAt: updatedAtSchema,
  lines: z.array(lineSchema),
  notices: z.array(noticeSchema),
});
export type StatusSnapshot = z.infer<typeof statusSnapshotSchema>;

export const rideTimesSnapshotSchema = z.object({ rideTimes: z.array(rideTimeSchema) });
export type RideTimesSnapshot = z.infer<typeof rideTimesSnapshotSchema>;
