import type { Coordinates } from '@bora/core';
import type { Named, SourceAddress, SourceLocality, SourcePlace } from '../streetSource';
import { splitTagValues, type OsmTags } from './osmElement';

const ALIAS_KEYS = ['alt_name', 'short_name', 'loc_name', 'official_name', 'name:en'];

/** Named ways that nobody lives on. */
const NON_STREET_HIGHWAYS = new Set([
  'motorway',
  'motorway_link',
  'trunk_link',
  'cycleway',
  'construction',
  'proposed',
  'corridor',
  'elevator',
  'platform',
  'services',
  'raceway',
]);

const CITY_PLACE_VALUES = new Set(['city', 'town', 'municipality']);
const NEIGHBOURHOOD_PLACE_VALUES = new Set([
  'borough',
  'suburb',
  'quarter',
  'neighbourhood',
  'village',
  'hamlet',
]);

/** The first rule with a matching `key` or `key=value` applies. With none, a name is not a place. */
const PLACE_RULES = [
  { importance: 0, selectors: ['attraction=animal'] },
  {
    importance: 0.8,
    selectors: [
      'place',
      'railway=station',
      'aeroway=aerodrome',
      'aeroway=terminal',
      'amenity=hospital',
      'amenity=university',
      'amenity=arts_centre',
      'amenity=theatre',
      'amenity=ferry_terminal',
      'tourism=museum',
      'tourism=attraction',
      'tourism=zoo',
      'tourism=aquarium',
      'leisure=stadium',
      'leisure=park',
      'shop=mall',
    ],
  },
  {
    importance: 0,
    selectors: [
      'public_transport',
      'highway=bus_stop',
      'amenity=parking',
      'amenity=parking_entrance',
      'amenity=bicycle_rental',
    ],
  },
  {
    importance: 0.2,
    selectors: [
      'amenity',
      'shop',
      'tourism',
      'leisure',
      'historic',
      'office',
      'craft',
      'healthcare',
      'building',
      'man_made',
    ],
  },
];
const WIKIDATA_IMPORTANCE_BONUS = 0.2;

function readNames(tags: OsmTags): Named | null {
  const [name, ...otherNames] = splitTagValues(tags.name);
  if (name === undefined) return null;
  return {
    name,
    aliases: [...otherNames, ...ALIAS_KEYS.flatMap((key) => splitTagValues(tags[key]))],
  };
}

export function readStreetNames(tags: OsmTags): Named | null {
  if (tags.highway === undefined || NON_STREET_HIGHWAYS.has(tags.highway)) return null;
  return readNames(tags);
}

export function readAddress(tags: OsmTags, { lat, lon }: Coordinates): SourceAddress | null {
  const [streetName] = splitTagValues(tags['addr:street'] ?? tags['addr:place']);
  const houseNumber = tags['addr:housenumber'];
  if (!streetName || !houseNumber) return null;
  return { streetName, houseNumber, city: tags['addr:city'], lat, lon };
}

export function readLocality(tags: OsmTags, { lat, lon }: Coordinates): SourceLocality | null {
  const isCity = CITY_PLACE_VALUES.has(tags.place ?? '');
  if (!isCity && !NEIGHBOURHOOD_PLACE_VALUES.has(tags.place ?? '')) return null;
  const names = readNames(tags);
  return names && { ...names, kind: isCity ? 'city' : 'neighbourhood', lat, lon };
}

export function readPlace(tags: OsmTags, { lat, lon }: Coordinates): SourcePlace | null {
  const names = readNames(tags);
  if (!names) return null;
  const tagSelectors = Object.entries(tags).flatMap(([key, value]) => [key, `${key}=${value}`]);
  const rule = PLACE_RULES.find(({ selectors }) =>
    selectors.some((selector) => tagSelectors.includes(selector)),
  );
  if (!rule) return null;
  const importance = rule.importance + (tags.wikidata ? WIKIDATA_IMPORTANCE_BONUS : 0);
  const aliases = [...names.aliases, ...listStationAliases(tags, names.name)];
  return { name: names.name, aliases, importance, lat, lon };
}

/** A station is mapped as "Rossio", and typed as "Estação do Rossio" or "Metro Rossio". */
function listStationAliases(tags: OsmTags, name: string): string[] {
  if (tags.railway !== 'station') return [];
  return tags.station === 'subway' ? [`Estação ${name}`, `Metro ${name}`] : [`Estação ${name}`];
}
