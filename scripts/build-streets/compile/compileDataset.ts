import { gzipSync } from 'node:zlib';
import {
  createPlanarProjection,
  STREET_DATASET_FORMAT,
  STREET_DATASET_VERSION,
  type EncodedStreetDataset,
} from '@bora/core';
import { calculateCentre } from '../centre';
import type { StreetSource } from '../streetSource';
import { compileGraph } from './compileGraph';
import { compileLocalities } from './compileLocalities';
import { compilePlaces } from './compilePlaces';
import { compileStreets } from './compileStreets';
import { roundPoint } from './encodeColumns';
import { encodeFeatures } from './encodeFeatures';
import { createStreetNameSearch } from './streetNameSearch';

const MAX_ENTRANCE_STREET_DISTANCE_METERS = 120;

/** `source` must have at least one path. */
export function compileDataset(source: StreetSource): EncodedStreetDataset {
  const { attribution, paths, addresses, places } = source;
  const origin = calculateCentre(paths.flatMap(({ nodes }) => nodes));
  const projection = createPlanarProjection(origin);
  const lines = source.streetWays.map(({ name, aliases, nodes }) => ({
    name,
    aliases,
    points: nodes.map(projection.projectPoint),
  }));
  const findNearbyNames = createStreetNameSearch(lines);

  const entrances = source.entrances.map((entrance) => {
    const point = projection.projectPoint(entrance);
    const [streetName] = findNearbyNames(point, MAX_ENTRANCE_STREET_DISTANCE_METERS);
    return { ...roundPoint(point), name: entrance.name, streetName };
  });

  return {
    format: STREET_DATASET_FORMAT,
    version: STREET_DATASET_VERSION,
    attribution,
    origin,
    graph: compileGraph(paths, projection),
    entrances,
    localities: compileLocalities(source, projection),
    ...encodeFeatures([
      ...compileStreets({ lines, addresses, findNearbyNames, projection }),
      ...compilePlaces({ places, findNearbyNames, projection }),
    ]),
  };
}

export function compressDataset(dataset: EncodedStreetDataset): Buffer {
  return gzipSync(JSON.stringify(dataset));
}
