import type { AddressMatch } from '../../models';
import type { NameAlignment } from './nameAlignment';

/** Results are ordered by the sum of the penalties that apply to them, lowest first. */
export const PENALTIES = {
  stopWord: 1,
  omittedStreetType: 3,
  omittedTitle: 5,
  omittedKeyword: 8,
  prefix: 6,
  reordered: 12,
  spacing: 14,
  typo: 22,
  /** For a street type or title that the query has and the name lacks. */
  extraQualifier: 24,
  /** For each token that is read as a floor, postcode or locality and not as part of the name. */
  suffixToken: 4,
  /** For a reading that takes the last words as a locality. */
  locality: 10,
  /** For the least important feature; the most important has none. */
  importance: 10,
  /** For a result at the edge of the locality that the query names; its centre has none. */
  localityDistance: 30,
};

/** Applies when the query has a house number. */
export const PENALTY_BY_PRECISION: Record<AddressMatch['precision'], number> = {
  exact: 0,
  interpolated: 7,
  street: 12,
  place: 20,
};

/** A place within this fraction of the features, by importance, is a landmark. */
const LANDMARK_FRACTION = 0.1;
/** Offsets `omittedKeyword`: a landmark is known by a part of its name, such as "Colombo". */
const LANDMARK_KEYWORD_DISCOUNT = 5;

/** A result this much worse than the best one is noise. */
export const MAX_PENALTY_GAP = 22;

/** Shorter words are one edit from too many others, and are corrected only within a whole name. */
const MIN_TYPO_LENGTH = 5;
/** The same, for the only matched keyword of a longer name. */
const MIN_SOLE_KEYWORD_TYPO_LENGTH = 8;

/** `isUnfinished` is true when the rider may still be typing the name. */
export function isPlausibleMatch(
  alignment: NameAlignment,
  { wordCount, isUnfinished }: { wordCount: number; isUnfinished: boolean },
): boolean {
  const { omitted, typoToken, matchedKeywordCount, isReordered } = alignment;
  if (isReordered && typoToken !== null) return false;
  if (!isUnfinished && (omitted.keyword > matchedKeywordCount || matchedKeywordCount === 0)) {
    return false;
  }
  if (typoToken === null) return true;
  if (omitted.keyword === 0) return wordCount >= 2 || typoToken.length >= MIN_TYPO_LENGTH;
  return (
    typoToken.length >= (matchedKeywordCount >= 2 ? MIN_TYPO_LENGTH : MIN_SOLE_KEYWORD_TYPO_LENGTH)
  );
}

export function calculateNamePenalty(alignment: NameAlignment): number {
  const { omitted, extraStopWordCount, prefixCount, typoToken, isReordered } = alignment;
  return (
    (omitted.stopWord + extraStopWordCount) * PENALTIES.stopWord +
    omitted.streetType * PENALTIES.omittedStreetType +
    omitted.title * PENALTIES.omittedTitle +
    omitted.keyword * PENALTIES.omittedKeyword +
    prefixCount * PENALTIES.prefix +
    (typoToken === null ? 0 : PENALTIES.typo) +
    (isReordered ? PENALTIES.reordered : 0)
  );
}

/** `relativeRank` runs from 0, the most important feature, to 1. */
export function calculateImportancePenalty(
  { omitted }: NameAlignment,
  { relativeRank, isPlaceSearch }: { relativeRank: number; isPlaceSearch: boolean },
): number {
  const isLandmark = isPlaceSearch && relativeRank < LANDMARK_FRACTION;
  const discount = isLandmark ? omitted.keyword * LANDMARK_KEYWORD_DISCOUNT : 0;
  return relativeRank * PENALTIES.importance - discount;
}
