import { groupBy, type PlanarProjection } from '@bora/core';
import type { SourcePlace } from '../streetSource';
import type { Feature } from './feature';
import { buildNameKey } from './nameKey';
import { clusterShapes } from './proximity';
import type { StreetNameSearch } from './streetNameSearch';

/** Namesakes this close are one place: a museum, its building and the bus stops outside it. */
const MAX_PLACE_GAP_METERS = 200;

interface PlaceInputs {
  places: SourcePlace[];
  findNearbyNames: StreetNameSearch;
  projection: PlanarProjection;
}

/** Omits a place that only repeats the name of the street that it is on. */
export function compilePlaces({ places, findNearbyNames, projection }: PlaceInputs): Feature[] {
  const shapes = places.map((place) => ({ ...place, points: [projection.projectPoint(place)] }));

  function isNamedAfterStreet({ name, point }: Feature): boolean {
    const key = buildNameKey(name);
    const streetNames = findNearbyNames(point, MAX_PLACE_GAP_METERS);
    return streetNames.some((streetName) => buildNameKey(streetName) === key);
  }

  return [...groupBy(shapes, ({ name }) => buildNameKey(name)).values()]
    .flatMap((namesakes) => clusterShapes(namesakes, MAX_PLACE_GAP_METERS))
    .map((copies) => mergePlaces(copies, projection))
    .filter((place) => !isNamedAfterStreet(place));
}

function mergePlaces(copies: SourcePlace[], projection: PlanarProjection): Feature {
  const mainCopy = copies.reduce((best, copy) => (copy.importance > best.importance ? copy : best));
  return {
    name: mainCopy.name,
    aliases: mainCopy.aliases,
    point: projection.projectPoint(mainCopy),
    isStreet: false,
    importance: mainCopy.importance,
    houses: [],
  };
}
