import Flatbush from 'flatbush';
import { groupBy } from '../../collections/groupBy';
import type { Locality } from '../dataset/datasetFormat';
import { calculatePlanarDistance, type PlanarPoint } from '../projection';
import { isSignificantWord } from './addressQuery';
import { tokenizeName } from './tokenizer';

/** Localities are mapped as points, so a radius stands in for their boundaries. */
const RADIUS_METERS_BY_KIND: Record<Locality['kind'], number> = {
  neighbourhood: 3000,
  city: 15_000,
};

export interface LocalityIndex {
  /**
   * Reads `tokens` as a list of locality names, the last possibly unfinished, and returns the
   * localities with the first name. Empty when any part is unknown.
   */
  findLocalities(tokens: string[]): Locality[];
  findNeighbourhoodName(point: PlanarPoint): string | null;
}

export function createLocalityIndex(localities: Locality[]): LocalityIndex {
  const localitiesByKey = groupBy(localities, ({ name }) =>
    tokenizeName(name).filter(isSignificantWord).join(' '),
  );
  const keys = [...localitiesByKey.keys()];
  const neighbourhoods = localities.filter(({ kind }) => kind === 'neighbourhood');
  const neighbourhoodTree = buildPointTree(neighbourhoods);

  function findLocalities(tokens: string[]): Locality[] {
    for (let length = tokens.length; length > 0; length--) {
      const matches = localitiesByKey.get(tokens.slice(0, length).join(' '));
      if (!matches) continue;
      if (length === tokens.length || findLocalities(tokens.slice(length)).length > 0)
        return matches;
      break;
    }
    const prefix = tokens.join(' ');
    return keys.filter((key) => key.startsWith(prefix)).flatMap((key) => localitiesByKey.get(key)!);
  }

  function findNeighbourhoodName({ x, y }: PlanarPoint): string | null {
    const index = neighbourhoodTree?.neighbors(x, y, 1, RADIUS_METERS_BY_KIND.neighbourhood)[0];
    return index === undefined ? null : neighbourhoods[index]!.name;
  }

  return { findLocalities, findNeighbourhoodName };
}

/** 0 at the centre of one of `localities`, 1 at its edge, and above 1 outside all of them. */
export function calculateRelativeDistance(localities: Locality[], point: PlanarPoint): number {
  return Math.min(
    ...localities.map(
      (locality) => calculatePlanarDistance(locality, point) / RADIUS_METERS_BY_KIND[locality.kind],
    ),
  );
}

function buildPointTree(points: PlanarPoint[]): Flatbush | null {
  if (points.length === 0) return null;
  const tree = new Flatbush(points.length);
  for (const { x, y } of points) tree.add(x, y);
  tree.finish();
  return tree;
}
