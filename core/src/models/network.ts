import { z } from 'zod';

export const lineStateSchema = z.enum(['normal', 'disrupted', 'closed']);
export type LineState = z.infer<typeof lineStateSchema>;

export const lineSchema = z.object({
  id: z.string(),
  name: z.string(),
  colour: z.string(),
  state: lineStateSchema,
  noticeIds: z.array(z.string()),
});
export type Line = z.infer<typeof lineSchema>;

export const stationSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  lineIds: z.array(z.string()),
  /** Ids of the directions that end here and cannot be boarded. */
  isTerminalFor: z.array(z.string()),
  platformLat: z.number(),
  platformLon: z.number(),
  depthMeters: z.number(),
});
export type Station = z.infer<typeof stationSchema>;

export const directionSchema = z.object({
  /** `<lineId>-<terminusStationId>` */
  id: z.string(),
  lineId: z.string(),
  terminusStationId: z.string(),
  /** Stations in travel order, terminus last. */
  stationIds: z.array(z.string()),
  /** `segmentSeconds[i]` is the scheduled time from `stationIds[i]` to `stationIds[i + 1]`. */
  segmentSeconds: z.array(z.number()),
});
export type Direction = z.infer<typeof directionSchema>;
