import Flatbush from 'flatbush';
import { groupBy } from '../../collections/groupBy';
import type { Locality, MetroEntrance } from '../dataset/datasetFormat';
import { calculatePlanarDistance, type PlanarPoint } from '../projection';
import { isSignificantWord } from './queryTokens';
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
  /** True when `words` are the whole name of one locality. */
  isLocality: (words: string[]) => boolean;
  findNeighbourhoodName(point: PlanarPoint): string | null;
}

/** Equal for "Benfica" and "Lisboa - Benfica". */
export function buildLocalityKey(name: string): string {
  return tokenizeName(name).filter(isSignificantWord).join(' ');
}

/** Riders also name an area by its station, so the names of `entrances` count as localities. */
export function createLocalityIndex(
  localities: Locality[],
  entrances: MetroEntrance[],
): LocalityIndex {
  const stationAreas = entrances.flatMap(({ x, y, name }): Locality[] =>
    name ? [{ x, y, name, kind: 'neighbourhood' }] : [],
  );
  const localitiesByKey = groupBy([...localities, ...stationAreas], ({ name }) =>
    buildLocalityKey(name),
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

  const isLocality = (words: string[]) => words.length > 0 && localitiesByKey.has(words.join(' '));
  return { findLocalities, isLocality, findNeighbourhoodName };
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
