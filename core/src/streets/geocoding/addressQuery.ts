import { readHouseNumber, type HouseNumber } from './houseNumber';
import {
  isFillerWord,
  isIgnoredWordPrefix,
  isSignificantWord,
  tokenizeQuery,
  type LocalityPredicate,
} from './queryTokens';
import { stripOrdinalMark, tokenizeAddress } from './tokenizer';
import { isGenericName } from './vocabulary';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;
const MAX_NAME_TOKEN_COUNT = 14;
const MAX_NUMBER_TOKEN_COUNT = 4;

/** One way to split a query into a name, a house number and a suffix. */
export interface QueryInterpretation {
  nameTokens: string[];
  houseNumber: HouseNumber | null;
  /** True when nothing follows the name. */
  isUnfinished: boolean;
  suffixTokenCount: number;
  /** The suffix without its floor and postcode, which must name a locality. */
  localityTokens: string[];
}

export interface AddressQuery {
  interpretations: QueryInterpretation[];
  /** Tokens that end in a full stop, such as "Visc.", and so match as prefixes. */
  abbreviatedTokens: Set<string>;
}

/**
 * Names contain numbers and localities too ("Avenida 5 de Outubro 12", "Estrada de Benfica"), so
 * this lists every reading of `text` and leaves the choice to the data.
 */
export function parseAddressQuery(text: string, isLocality: LocalityPredicate): AddressQuery {
  const query = text.replace(/\s+/g, ' ').trim();
  if (query.length < MIN_QUERY_LENGTH || query.length > MAX_QUERY_LENGTH) {
    return { interpretations: [], abbreviatedTokens: new Set() };
  }

  const tokens = tokenizeQuery(query, isLocality);
  const abbreviations = query.match(/[\p{L}\p{M}]+\./gu) ?? [];
  return {
    interpretations: [...listNameFirstReadings(tokens), ...listNumberFirstReadings(tokens)],
    abbreviatedTokens: new Set(abbreviations.flatMap(tokenizeAddress)),
  };
}

function listNameFirstReadings(tokens: string[]): QueryInterpretation[] {
  return listSplits(tokens).flatMap(({ nameTokens, restTokens }) => {
    const houseNumber = readHouseNumber(restTokens, 0);
    // "Avenida da Pz" is a misspelt street, not the station Avenida and a suffix.
    const hasSuffix = !restTokens.every(isFillerWord);
    if (!houseNumber && hasSuffix && nameTokens.length === 1 && isGenericName(nameTokens))
      return [];

    const suffix = parseSuffix(houseNumber ? restTokens.slice(1) : restTokens);
    return { nameTokens, houseNumber, isUnfinished: restTokens.length === 0, ...suffix };
  });
}

/** The number spans several tokens in "100 A Rua Augusta" and "100-102 Rua Augusta". */
function listNumberFirstReadings(tokens: string[]): QueryInterpretation[] {
  const firstWordIndex = tokens.findIndex(isSignificantWord);
  const numberTokenCounts = Array.from(
    { length: Math.min(firstWordIndex, MAX_NUMBER_TOKEN_COUNT) },
    (_, index) => index + 1,
  );
  return numberTokenCounts.flatMap((numberTokenCount) => {
    const houseNumber = readHouseNumber(tokens.slice(0, numberTokenCount), 0);
    if (!houseNumber) return [];
    return listSplits(tokens.slice(numberTokenCount)).map(({ nameTokens, restTokens }) => {
      const suffix = parseSuffix([...tokens.slice(1, numberTokenCount), ...restTokens]);
      return { nameTokens, houseNumber, isUnfinished: restTokens.length === 0, ...suffix };
    });
  });
}

function listSplits(tokens: string[]) {
  return tokens.slice(0, MAX_NAME_TOKEN_COUNT).map((_token, index) => ({
    nameTokens: tokens.slice(0, index + 1).map(stripOrdinalMark),
    restTokens: tokens.slice(index + 1),
  }));
}

function parseSuffix(tokens: string[]) {
  const localityTokens = tokens.filter((token, index) => {
    const isBeingTyped = index === tokens.length - 1;
    if (isBeingTyped && isIgnoredWordPrefix(token)) return false;
    return isSignificantWord(token);
  });
  return { suffixTokenCount: tokens.length, localityTokens };
}
