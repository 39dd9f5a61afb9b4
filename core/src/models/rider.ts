import { z } from 'zod';

const originModeSchema = z.enum(['gps', 'address']);

export const originSchema = z.object({
  mode: originModeSchema,
  label: z.string(),
  lat: z.number(),
  lon: z.number(),
  heading: z.number().nullable(),
  updatedAt: z.iso.datetime(),
});
export type Origin = z.infer<typeof originSchema>;

export const favoriteSchema = z.object({ stationId: z.string(), addedAt: z.iso.datetime() });
export type Favorite = z.infer<typeof favoriteSchema>;

export const walkingPaceSchema = z.enum(['slow', 'average', 'fast']);
export type WalkingPace = z.infer<typeof walkingPaceSchema>;

export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  originMode: originModeSchema,
  walkingPace: walkingPaceSchema,
  installId: z.uuid(),
});
export type Settings = z.infer<typeof settingsSchema>;
