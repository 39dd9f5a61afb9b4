import type { z } from 'zod';
import type { Coordinates } from '../../geo/distance';
import { decodeGazetteer, type Gazetteer } from '../geocoding/gazetteer';
import { decodeNameIndex, type NameIndex } from '../geocoding/nameIndex';
import { decodeStreetGraph, type StreetGraph } from '../routing/streetGraph';
import {
  encodedStreetDatasetSchema,
  STREET_DATASET_VERSION,
  streetDatasetHeaderSchema,
  type Locality,
  type MetroEntrance,
} from './datasetFormat';
import { createCorruptDatasetError, StreetDatasetError } from './streetDatasetError';

export interface StreetDataset {
  origin: Coordinates;
  graph: StreetGraph;
  entrances: MetroEntrance[];
  localities: Locality[];
  gazetteer: Gazetteer;
  nameIndex: NameIndex;
}

/** @throws StreetDatasetError when `json` is corrupt or has another format version. */
export function parseStreetDataset(json: string): StreetDataset {
  const document = parseJson(json);
  const { version } = validateDocument(streetDatasetHeaderSchema, document);
  if (version !== STREET_DATASET_VERSION) {
    throw new StreetDatasetError(
      'unsupported_version',
      `Street dataset version must be ${STREET_DATASET_VERSION}, received ${version}`,
    );
  }

  const encoded = validateDocument(encodedStreetDatasetSchema, document);
  return {
    origin: encoded.origin,
    graph: decodeStreetGraph(encoded.graph),
    entrances: encoded.entrances,
    localities: encoded.localities,
    gazetteer: decodeGazetteer(encoded),
    nameIndex: decodeNameIndex(encoded.nameIndex, encoded.features.names.length),
  };
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw createCorruptDatasetError('the text is not valid JSON');
  }
}

function validateDocument<T>(schema: z.ZodType<T>, document: unknown): T {
  const result = schema.safeParse(document);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  throw createCorruptDatasetError(`${path.join('.') || 'root'}: ${message}`);
}
