import { z } from 'zod';

export const STREET_DATASET_FORMAT = 'bora-streets';
/** Increment when the layout or `tokenizeName` changes: the file stores tokenized names. */
export const STREET_DATASET_VERSION = 1;

/** Columns hold about a million values, so they are validated while decoding and not by zod. */
const integerColumnSchema = z.custom<number[]>(Array.isArray, 'expected an array');
const stringColumnSchema = z.custom<string[]>(
  (column) => Array.isArray(column) && column.every((value) => typeof value === 'string'),
  'expected an array of strings',
);

/** Delta-encoded whole metres from `origin`. */
const pointColumnsSchema = z.object({ xs: integerColumnSchema, ys: integerColumnSchema });
export type EncodedPoints = z.infer<typeof pointColumnsSchema>;

const entranceSchema = z.object({
  x: z.int32(),
  y: z.int32(),
  /** The OpenStreetMap name, which is usually the station's. */
  name: z.string().optional(),
  streetName: z.string().optional(),
});
export type MetroEntrance = z.infer<typeof entranceSchema>;

const localitySchema = z.object({
  x: z.int32(),
  y: z.int32(),
  name: z.string(),
  kind: z.enum(['city', 'neighbourhood']),
});
export type Locality = z.infer<typeof localitySchema>;

export const streetDatasetHeaderSchema = z.object({
  format: z.literal(STREET_DATASET_FORMAT),
  version: z.int(),
});

/** docs/street-data.md describes each column. */
export const encodedStreetDatasetSchema = streetDatasetHeaderSchema.extend({
  attribution: z.string(),
  origin: z.object({ lat: z.number().min(-89).max(89), lon: z.number().min(-180).max(180) }),
  graph: z.object({
    nodes: pointColumnsSchema,
    componentSizes: integerColumnSchema,
    edgeNodes: integerColumnSchema,
    stepFlags: integerColumnSchema,
    shapePointCounts: integerColumnSchema,
    shapePoints: pointColumnsSchema,
  }),
  entrances: z.array(entranceSchema),
  localities: z.array(localitySchema),
  features: z.object({
    names: stringColumnSchema,
    points: pointColumnsSchema,
    streetFlags: integerColumnSchema,
    addressCounts: integerColumnSchema,
  }),
  addresses: z.object({
    numbers: integerColumnSchema,
    letters: stringColumnSchema,
    points: pointColumnsSchema,
  }),
  nameIndex: z.object({
    terms: stringColumnSchema,
    entryFeatures: integerColumnSchema,
    entryTermCounts: integerColumnSchema,
    entryTerms: integerColumnSchema,
  }),
});
export type EncodedStreetDataset = z.infer<typeof encodedStreetDatasetSchema>;
