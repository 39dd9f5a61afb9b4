import {
  assertLength,
  decodeDeltas,
  decodeIntegers,
  decodeOffsets,
  decodePoints,
  getPoint,
  type PointColumns,
} from '../dataset/columns';
import type { EncodedStreetDataset } from '../dataset/datasetFormat';
import type { AddressMatch } from '../../models';
import { interpolatePlanarPoint, type PlanarPoint } from '../projection';
import { formatHouseNumber, MAX_HOUSE_NUMBER, type HouseNumber } from './houseNumber';

/** A mapped house this few numbers away locates an address better than the middle of the street. */
const MAX_NEIGHBOUR_NUMBER_GAP = 40;

/** Features (streets and named places), most important first, and the addresses of each. */
export interface Gazetteer {
  names: string[];
  points: PointColumns;
  streetFlags: Int32Array;
  /** Each feature's range in the address columns, which is sorted by number and then letter. */
  addressOffsets: Int32Array;
  addressNumbers: Int32Array;
  addressLetters: string[];
  addressPoints: PointColumns;
}

export interface FeatureLocation extends Pick<AddressMatch, 'label' | 'precision'> {
  point: PlanarPoint;
}

export function decodeGazetteer({ features, addresses }: EncodedStreetDataset): Gazetteer {
  const featureCount = features.names.length;
  const addressCount = addresses.numbers.length;
  assertLength('addresses.letters', addresses.letters.length, addressCount);
  return {
    names: features.names,
    points: decodePoints(features.points, { name: 'features.points', length: featureCount }),
    streetFlags: decodeIntegers(features.streetFlags, {
      name: 'features.streetFlags',
      length: featureCount,
      max: 1,
    }),
    addressOffsets: decodeOffsets(features.addressCounts, {
      name: 'features.addressCounts',
      length: featureCount,
      total: addressCount,
    }),
    addressNumbers: decodeDeltas(addresses.numbers, {
      name: 'addresses.numbers',
      max: MAX_HOUSE_NUMBER,
    }),
    addressLetters: addresses.letters,
    addressPoints: decodePoints(addresses.points, {
      name: 'addresses.points',
      length: addressCount,
    }),
  };
}

/** The exact house, else an interpolated one, else the feature itself. */
export function locateFeature(
  gazetteer: Gazetteer,
  feature: number,
  houseNumber: HouseNumber | null,
): FeatureLocation {
  const name = gazetteer.names[feature]!;
  const house = houseNumber && locateHouse(gazetteer, feature, houseNumber);
  if (house) return { ...house, label: `${name} ${formatHouseNumber(houseNumber)}` };
  const neighbourPoint = houseNumber && findNeighbourPoint(gazetteer, feature, houseNumber);
  return {
    label: name,
    point: neighbourPoint ?? getPoint(gazetteer.points, feature),
    precision: gazetteer.streetFlags[feature] ? 'street' : 'place',
  };
}

function findNeighbourPoint(
  { addressOffsets, addressNumbers, addressPoints }: Gazetteer,
  street: number,
  { number }: HouseNumber,
): PlanarPoint | null {
  const startIndex = addressOffsets[street]!;
  const gaps = addressNumbers
    .subarray(startIndex, addressOffsets[street + 1])
    .map((knownNumber) => Math.abs(knownNumber - number));
  const minGap = Math.min(...gaps);
  if (minGap > MAX_NEIGHBOUR_NUMBER_GAP) return null;
  return getPoint(addressPoints, startIndex + gaps.indexOf(minGap));
}

function locateHouse(
  { addressOffsets, addressNumbers, addressLetters, addressPoints }: Gazetteer,
  street: number,
  { number, letter }: HouseNumber,
): Omit<FeatureLocation, 'label'> | null {
  let lowerIndex: number | undefined;
  let upperIndex: number | undefined;
  for (let index = addressOffsets[street]!; index < addressOffsets[street + 1]!; index++) {
    const knownNumber = addressNumbers[index]!;
    if (knownNumber === number && addressLetters[index] === letter) {
      return { point: getPoint(addressPoints, index), precision: 'exact' };
    }
    // Odd and even numbers are on opposite sides, and often advance at different rates.
    if (knownNumber % 2 !== number % 2) continue;
    if (knownNumber < number) lowerIndex = index;
    else upperIndex ??= index;
  }
  if (upperIndex === undefined) return null;

  const upperNumber = addressNumbers[upperIndex]!;
  const upperPoint = getPoint(addressPoints, upperIndex);
  if (upperNumber === number) return { point: upperPoint, precision: 'interpolated' };
  if (lowerIndex === undefined) return null;

  const lowerNumber = addressNumbers[lowerIndex]!;
  const fraction = (number - lowerNumber) / (upperNumber - lowerNumber);
  const point = interpolatePlanarPoint(getPoint(addressPoints, lowerIndex), upperPoint, fraction);
  return { point, precision: 'interpolated' };
}
