import { groupBy } from '../../collections/groupBy';
import type { AddressMatch, Geocoder } from '../../models';
import type { StreetDataset } from '../dataset/parseStreetDataset';
import { createPlanarProjection } from '../projection';
import { parseAddressQuery, type QueryInterpretation } from './addressQuery';
import { locateFeature, type FeatureLocation } from './gazetteer';
import { calculateRelativeDistance, createLocalityIndex } from './localityIndex';
import { createNameSearch, type NameSearch } from './nameSearch';
import {
  calculateImportancePenalty,
  MAX_PENALTY_GAP,
  PENALTIES,
  PENALTY_BY_PRECISION,
} from './ranking';
import { classifyWord } from './vocabulary';

const MAX_RESULT_COUNT = 8;

interface Candidate {
  feature: number;
  location: FeatureLocation;
  penalty: number;
}

export function createStreetGeocoder(dataset: StreetDataset): Geocoder {
  const { gazetteer, nameIndex } = dataset;
  const projection = createPlanarProjection(dataset.origin);
  const localityIndex = createLocalityIndex(dataset.localities, dataset.entrances);

  function findCandidates(
    interpretation: QueryInterpretation,
    searchNames: NameSearch,
  ): Candidate[] {
    const { nameTokens, houseNumber, isUnfinished, localityTokens } = interpretation;
    const hasStreetType = classifyWord(nameTokens[0]!, false) === 'streetType';
    const hasLocality = localityTokens.length > 0;
    const localities = hasLocality ? localityIndex.findLocalities(localityTokens) : [];
    if (hasLocality && localities.length === 0) return [];

    return searchNames(nameTokens, isUnfinished).flatMap((match) => {
      const { feature, alignment, penalty: namePenalty } = match;
      const isStreet = gazetteer.streetFlags[feature] === 1;
      const isPlaceSearch = !isStreet && !hasStreetType;
      const relativeRank = feature / gazetteer.names.length;
      // "Metro Saldanha" is not the "Metro Hostel" in Saldanha.
      const isPartialName = hasLocality && nameTokens.length === 1 && alignment.omitted.keyword > 0;
      if (!isStreet && (houseNumber || isPartialName)) return [];
      const location = locateFeature(gazetteer, feature, houseNumber);
      const distance = hasLocality ? calculateRelativeDistance(localities, location.point) : 0;
      if (distance > 1) return [];

      const penalty =
        namePenalty +
        (houseNumber ? PENALTY_BY_PRECISION[location.precision] : 0) +
        interpretation.suffixTokenCount * PENALTIES.suffixToken +
        (hasLocality ? PENALTIES.locality + distance * PENALTIES.localityDistance : 0) +
        calculateImportancePenalty(alignment, { relativeRank, isPlaceSearch });
      return { feature, location, penalty };
    });
  }

  function buildMatch({ label, point, precision }: FeatureLocation): AddressMatch {
    const neighbourhood = localityIndex.findNeighbourhoodName(point);
    return { label, ...projection.unprojectPoint(point), neighbourhood, precision };
  }

  function findMatches(query: string): AddressMatch[] {
    const { interpretations, abbreviatedTokens } = parseAddressQuery(
      query,
      localityIndex.isLocality,
    );
    const searchNames = createNameSearch(nameIndex, abbreviatedTokens);
    const candidates = interpretations.flatMap((reading) => findCandidates(reading, searchNames));
    return disambiguateLabels(removeDuplicates(selectBestLocations(candidates).map(buildMatch)));
  }

  return { findAddresses: (query) => Promise.resolve(findMatches(query)) };
}

/** At most one location for each feature, best first. */
function selectBestLocations(candidates: Candidate[]): FeatureLocation[] {
  const sortedCandidates = [...candidates].sort((left, right) => left.penalty - right.penalty);
  const locationByFeature = new Map<number, FeatureLocation>();
  for (const { feature, location, penalty } of sortedCandidates) {
    if (penalty - sortedCandidates[0]!.penalty >= MAX_PENALTY_GAP) break;
    if (!locationByFeature.has(feature)) locationByFeature.set(feature, location);
    if (locationByFeature.size === MAX_RESULT_COUNT) break;
  }
  return [...locationByFeature.values()];
}

/** Keeps the best of the matches that a rider could not tell apart. */
function removeDuplicates(matches: AddressMatch[]): AddressMatch[] {
  const groups = groupBy(matches, ({ label, neighbourhood }) => `${label}|${neighbourhood}`);
  return [...groups.values()].map((group) => group[0]!);
}

/** Appends the neighbourhood to each label that several matches share. */
function disambiguateLabels(matches: AddressMatch[]): AddressMatch[] {
  return matches.map((match) => {
    const { label, neighbourhood } = match;
    const isShared = matches.some((other) => other !== match && other.label === label);
    if (!isShared || !neighbourhood || neighbourhood === label) return match;
    return { ...match, label: `${label}, ${neighbourhood}` };
  });
}
