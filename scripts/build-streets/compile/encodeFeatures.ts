import { tokenizeName, type EncodedStreetDataset } from '@bora/core';
import { encodeDeltas, encodePoints } from './encodeColumns';
import type { Feature } from './feature';

const METERS_PER_IMPORTANCE_UNIT = 30_000;

export function encodeFeatures(
  unsortedFeatures: Feature[],
): Pick<EncodedStreetDataset, 'features' | 'addresses' | 'nameIndex'> {
  const features = [...unsortedFeatures].sort(
    (left, right) => calculateRank(right) - calculateRank(left),
  );
  const houses = features.flatMap((feature) => feature.houses);
  return {
    features: {
      names: features.map(({ name }) => name),
      points: encodePoints(features.map(({ point }) => point)),
      streetFlags: features.map(({ isStreet }) => Number(isStreet)),
      addressCounts: features.map((feature) => feature.houses.length),
    },
    addresses: {
      numbers: encodeDeltas(houses.map(({ number }) => number)),
      letters: houses.map(({ letter }) => letter),
      points: encodePoints(houses.map(({ point }) => point)),
    },
    nameIndex: encodeNameIndex(features),
  };
}

/** The origin is the centre of the city, where a namesake is more likely to be the intended one. */
function calculateRank({ importance, point }: Feature): number {
  return importance - Math.hypot(point.x, point.y) / METERS_PER_IMPORTANCE_UNIT;
}

function encodeNameIndex(features: Feature[]): EncodedStreetDataset['nameIndex'] {
  const entries = features.flatMap(({ name, aliases }, feature) => {
    const spellings = new Set([name, ...aliases].map((text) => tokenizeName(text).join(' ')));
    return [...spellings]
      .filter(Boolean)
      .map((spelling) => ({ feature, terms: spelling.split(' ') }));
  });
  const entryTerms = entries.flatMap((entry) => entry.terms);
  const terms = [...new Set(entryTerms)].sort();
  const termIds = new Map(terms.map((term, termId) => [term, termId]));
  return {
    terms,
    entryFeatures: encodeDeltas(entries.map(({ feature }) => feature)),
    entryTermCounts: entries.map((entry) => entry.terms.length),
    entryTerms: entryTerms.map((term) => termIds.get(term)!),
  };
}
