import {
  calculatePlanarLength,
  formatHouseNumber,
  groupBy,
  type HouseNumber,
  type PlanarProjection,
} from '@bora/core';
import type { SourceAddress } from '../streetSource';
import type { Feature, House, StreetLine } from './feature';
import { parseHouseNumberTag } from './houseNumberTag';
import { buildNameKey, isSimilarName } from './nameKey';
import { clusterShapes, findCentralPoint } from './proximity';
import type { StreetNameSearch } from './streetNameSearch';

/** Parts of one name that are farther apart than this are separate streets. */
const MAX_STREET_GAP_METERS = 250;
const MAX_ADDRESS_SETBACK_METERS = 150;

const MIN_STREET_IMPORTANCE = 0.3;
const MAX_STREET_IMPORTANCE = 0.9;
/** A street's size is its length plus a share for each known house. */
const SIZE_METERS_PER_HOUSE = 30;
const MAJOR_STREET_SIZE_METERS = 4000;

/** A way, which has no `houseNumbers`, or an address, which has one point. */
interface StreetPart extends StreetLine {
  houseNumbers?: HouseNumber[];
}

interface StreetInputs {
  lines: StreetLine[];
  addresses: SourceAddress[];
  findNearbyNames: StreetNameSearch;
  projection: PlanarProjection;
}

export function compileStreets(inputs: StreetInputs): Feature[] {
  const addressParts = inputs.addresses.map((address) => buildAddressPart(address, inputs));
  const parts: StreetPart[] = [...inputs.lines, ...addressParts];
  return [...groupBy(parts, ({ name }) => buildNameKey(name)).values()]
    .flatMap((namesakes) => clusterShapes(namesakes, MAX_STREET_GAP_METERS))
    .map(buildStreet);
}

/** An address that misspells the street beside it joins that street, and adds an alias to it. */
function buildAddressPart(
  address: SourceAddress,
  { findNearbyNames, projection }: StreetInputs,
): StreetPart {
  const { streetName } = address;
  const point = projection.projectPoint(address);
  const nearbyNames = findNearbyNames(point, MAX_ADDRESS_SETBACK_METERS);
  const streetKey = buildNameKey(streetName);
  const name =
    nearbyNames.find((nearbyName) => buildNameKey(nearbyName) === streetKey) ??
    nearbyNames.find((nearbyName) => isSimilarName(nearbyName, streetName)) ??
    streetName;
  const houseNumbers = parseHouseNumberTag(address.houseNumber);
  return { name, aliases: [streetName], points: [point], houseNumbers };
}

function buildStreet(parts: StreetPart[]): Feature {
  const ways = parts.filter(({ houseNumbers }) => !houseNumbers);
  const definingParts = ways.length > 0 ? ways : parts;
  const houses = listHouses(parts);
  return {
    name: findMostCommonName(definingParts),
    aliases: parts.flatMap(({ name, aliases }) => [name, ...aliases]),
    point: findCentralPoint(definingParts.flatMap(({ points }) => points)),
    isStreet: true,
    importance: ways.length > 0 ? calculateImportance(ways, houses) : 0,
    houses,
  };
}

function findMostCommonName(parts: StreetPart[]): string {
  const groups = [...groupBy(parts, ({ name }) => name).values()];
  return groups.sort((left, right) => right.length - left.length)[0]![0]!.name;
}

function calculateImportance(ways: StreetPart[], houses: House[]): number {
  const lengthMeters = ways.reduce((sum, { points }) => sum + calculatePlanarLength(points), 0);
  const sizeMeters = lengthMeters + houses.length * SIZE_METERS_PER_HOUSE;
  const relativeSize = Math.min(1, sizeMeters / MAJOR_STREET_SIZE_METERS);
  return MIN_STREET_IMPORTANCE + relativeSize * (MAX_STREET_IMPORTANCE - MIN_STREET_IMPORTANCE);
}

/** One house for each number, sorted; a building and the shops in it repeat the same one. */
function listHouses(parts: StreetPart[]): House[] {
  const houses = parts.flatMap(({ houseNumbers = [], points }) =>
    houseNumbers.map((houseNumber) => ({ ...houseNumber, point: points[0]! })),
  );
  return [...groupBy(houses, formatHouseNumber).values()]
    .map((copies) => ({ ...copies[0]!, point: findCentralPoint(copies.map(({ point }) => point)) }))
    .sort((left, right) => left.number - right.number || left.letter.localeCompare(right.letter));
}
