import { z } from 'zod';
import type { Located } from './gtfsTable';

/** `h:mm:ss` to seconds. Hours pass 24 after midnight. */
const timeSchema = z
  .string()
  .regex(/^[0-3]?\d:[0-5]\d:[0-5]\d$/)
  .transform((time) => time.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0));

/** `yyyymmdd` to epoch milliseconds at UTC midnight. */
const dateSchema = z
  .string()
  .transform((date) => date.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'))
  .pipe(z.iso.date())
  .transform(Date.parse);

/** Text that riders see: no control characters, and accents in composed form. */
const nameSchema = z
  .string()
  .regex(/^\P{Cc}+$/u)
  .normalize();

/** `rrggbb` to `#RRGGBB`. */
const colourSchema = z
  .string()
  .regex(/^[\da-f]{6}$/i)
  .transform((colour) => `#${colour.toUpperCase()}`);

const flagSchema = z.enum(['0', '1']).transform((flag) => flag === '1');

export const routeRowSchema = z.object({
  route_id: z.string(),
  route_short_name: nameSchema.optional(),
  route_long_name: nameSchema.optional(),
  route_color: colourSchema.optional(),
  route_text_color: colourSchema.default('#000000'),
});
export type RouteRow = Located<z.output<typeof routeRowSchema>>;

export const stopRowSchema = z.object({
  stop_id: z.string(),
  stop_name: nameSchema,
  stop_lat: z.coerce.number().min(-90).max(90),
  stop_lon: z.coerce.number().min(-180).max(180),
  parent_station: z.string().optional(),
});
export type StopRow = Located<z.output<typeof stopRowSchema>>;

export const calendarRowSchema = z.object({
  service_id: z.string(),
  wednesday: flagSchema,
  saturday: flagSchema,
  sunday: flagSchema,
  start_date: dateSchema,
  end_date: dateSchema,
});
export type CalendarRow = Located<z.output<typeof calendarRowSchema>>;

export const calendarDateRowSchema = z.object({ service_id: z.string() });

export const frequencyRowSchema = z.object({ trip_id: z.string() });

export const tripRowSchema = z.object({
  route_id: z.string(),
  service_id: z.string(),
  trip_id: z.string(),
});
export type TripRow = Located<z.output<typeof tripRowSchema>>;

export const stopTimeRowSchema = z.object({
  trip_id: z.string(),
  arrival_time: timeSchema,
  stop_id: z.string(),
  stop_sequence: z.coerce.number().int().nonnegative(),
});
export type StopTimeRow = Located<z.output<typeof stopTimeRowSchema>>;
