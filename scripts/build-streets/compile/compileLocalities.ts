import { buildLocalityKey, groupBy, type Locality, type PlanarProjection } from '@bora/core';
import type { StreetSource } from '../streetSource';
import { roundPoint } from './encodeColumns';
import { findCentralPoint } from './proximity';

/** Mapped localities, and the postal towns that addresses name. */
export function compileLocalities(
  { localities, addresses }: StreetSource,
  { projectPoint }: PlanarProjection,
): Locality[] {
  const mappedLocalities = localities.flatMap((locality) => {
    const { name, aliases, kind } = locality;
    // A neighbourhood's name labels results, so it has only one.
    const names = kind === 'city' ? [name, ...aliases] : [name];
    return names.map((name) => ({ name, kind, ...roundPoint(projectPoint(locality)) }));
  });

  const mappedKeys = new Set(mappedLocalities.map(({ name }) => buildLocalityKey(name)));
  const postalTowns = [...groupBy(addresses, ({ city }) => city)].flatMap(
    ([name, townAddresses]) => {
      if (!name || mappedKeys.has(buildLocalityKey(name))) return [];
      const centre = findCentralPoint(townAddresses.map(projectPoint));
      return { name, kind: 'city' as const, ...roundPoint(centre) };
    },
  );

  return [...mappedLocalities, ...postalTowns];
}
