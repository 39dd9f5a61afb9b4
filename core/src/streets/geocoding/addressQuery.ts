import { readHouseNumber, type HouseNumber } from './houseNumber';
import { stripOrdinalMark, tokenizeAddress } from './tokenizer';
import { isGenericName, STOP_WORDS, UNIT_WORDS } from './vocabulary';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;
const MAX_NAME_TOKEN_COUNT = 14;
const MAX_NUMBER_TOKEN_COUNT = 4;
const POSTCODE_PATTERN = /\b(\d{4}) ?[-‐‑–] ?(\d{1,3})\b/g;
const BUILDING_NAME_PATTERN = /, ?(?:ed\.|edif)[^,]*/gi;
/** Words after an address that hold for every result, or announce a number not yet typed. */
const FILLER_WORDS = ['lisboa', 'lisbon', 'portugal', 'numero'];
const IGNORED_SUFFIX_WORDS = [...UNIT_WORDS, ...STOP_WORDS, ...FILLER_WORDS];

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
export function parseAddressQuery(text: string): AddressQuery {
  const query = text.replace(/\s+/g, ' ').trim();
  if (query.length < MIN_QUERY_LENGTH || query.length > MAX_QUERY_LENGTH) {
    return { interpretations: [], abbreviatedTokens: new Set() };
  }

  // A postcode becomes one token that cannot be read as a house number.
  const tokens = tokenizeAddress(
    query.replace(BUILDING_NAME_PATTERN, '').replace(POSTCODE_PATTERN, '$1$2'),
  );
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
    const hasSuffix = restTokens.some((token) => !FILLER_WORDS.includes(token));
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
    if (isBeingTyped && IGNORED_SUFFIX_WORDS.some((word) => word.startsWith(token))) return false;
    return isSignificantWord(token);
  });
  return { suffixTokenCount: tokens.length, localityTokens };
}

/** False for the parts of a house number, a floor or a postcode. */
export function isSignificantWord(token: string): boolean {
  return token.length > 2 && !/\d/.test(token) && !IGNORED_SUFFIX_WORDS.includes(token);
}
