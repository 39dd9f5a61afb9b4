import type { Coordinates } from '@bora/core';
import { z } from 'zod';

export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

const decimalSchema = z.string().trim().min(1).transform(Number);
const lonSchema = decimalSchema.pipe(z.number().min(-180).max(180));
const latSchema = decimalSchema.pipe(z.number().min(-90).max(90));
const boundingBoxSchema = z
  .tuple([lonSchema, latSchema, lonSchema, latSchema])
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine(({ west, south, east, north }) => west < east && south < north);

export function parseBoundingBox(text: string): BoundingBox {
  const result = boundingBoxSchema.safeParse(text.split(','));
  if (result.success) return result.data;
  throw new Error(
    `--bbox must be west,south,east,north in degrees, with west < east and south < north, received "${text}"`,
  );
}

export function isInBoundingBox(box: BoundingBox, { lat, lon }: Coordinates): boolean {
  return lon >= box.west && lon <= box.east && lat >= box.south && lat <= box.north;
}
