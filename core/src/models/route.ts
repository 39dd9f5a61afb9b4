import { z } from 'zod';
import { walkEstimateSchema } from './streets';

/** Listed by the operator at the station, projected from upstream, or estimated from headways. */
const departureSourceSchema = z.enum(['listed', 'projected', 'scheduled']);
export type DepartureSource = z.infer<typeof departureSourceSchema>;

const baseLegSchema = z.object({
  seconds: z.number(),
  fromId: z.string(),
  toId: z.string(),
  lineId: z.string().nullable(),
  startMs: z.number(),
});

const walkLegSchema = baseLegSchema.extend({ type: z.literal('walk'), walk: walkEstimateSchema });
export type WalkLeg = z.infer<typeof walkLegSchema>;

const rideLegSchema = baseLegSchema.extend({
  type: z.literal('ride'),
  lineId: z.string(),
  directionId: z.string(),
  /** From `fromId` to `toId`, both included. */
  stationIds: z.array(z.string()),
  trainId: z.string().nullable(),
  /** The train's last station. */
  destinationId: z.string(),
  source: departureSourceSchema,
  isHeld: z.boolean().optional(),
  /** The other segments use their scheduled time. */
  measuredSegmentCount: z.number(),
  isLastTrain: z.boolean(),
  isDisrupted: z.boolean(),
});
export type RideLeg = z.infer<typeof rideLegSchema>;

const legSchema = z.discriminatedUnion('type', [
  walkLegSchema,
  rideLegSchema,
  baseLegSchema.extend({ type: z.literal('wait') }),
  baseLegSchema.extend({ type: z.literal('transfer') }),
]);
export type Leg = z.infer<typeof legSchema>;

export const routeSchema = z.object({
  /** Names the lines and stations, so it is the same for any train on that path. */
  id: z.string(),
  /** A walk, then a wait and a ride for each train with transfers between them, then a walk. */
  legs: z.array(legSchema),
  totalSeconds: z.number(),
  startMs: z.number(),
  endMs: z.number(),
});
export type Route = z.infer<typeof routeSchema>;
