import { listSingleEdits } from './spelling';
import { tokenizeAddress } from './tokenizer';
import { classifyWord, STOP_WORDS, UNIT_WORDS } from './vocabulary';

const POSTCODE_PATTERN = /\b(\d{4}) ?[-‐‑–] ?(\d{1,3})\b/g;
const BUILDING_NAME_PATTERN = /, ?(?:ed\.|edif)[^,]*/gi;
/** One edit covers typos, "Lisbon" and "Lisbona". */
const CITY_NAMES = new Set(['lisbonne', 'lissabon', ...listSingleEdits('lisboa')]);
/** Words after an address that hold for every result, or announce a number not yet typed. */
const FILLER_WORDS = ['lisboa', 'portugal', 'numero'];
const IGNORED_SUFFIX_WORDS = [...UNIT_WORDS, ...STOP_WORDS, ...FILLER_WORDS];

export type LocalityPredicate = (words: string[]) => boolean;

/** The tokens of `query`, without the comma-separated parts that a pasted address adds. */
export function tokenizeQuery(query: string, isLocality: LocalityPredicate): string[] {
  const parts = query
    .replace(BUILDING_NAME_PATTERN, '')
    // A postcode becomes one token that cannot be read as a house number.
    .replace(POSTCODE_PATTERN, '$1$2')
    .split(',')
    .map(tokenizeAddress);
  return removeUnknownLocalities(removeAddressee(parts), isLocality).flat();
}

/** Drops what precedes the street in "Hotel Tivoli, Avenida da Liberdade 185". */
function removeAddressee(parts: string[][]): string[][] {
  const streetIndex = findStreetIndex(parts);
  const isNumberOnly = (part: string[]) =>
    part.every((token) => isHouseNumber(token) || token.length === 1);
  return parts.filter((part, index) => index >= streetIndex || isNumberOnly(part));
}

function findStreetIndex(parts: string[][]): number {
  const typedIndex = parts.findIndex(startsWithStreetType);
  if (typedIndex !== -1) return typedIndex;
  if (parts[0]!.some(isHouseNumber)) return 0;
  return parts.findIndex((part) => isSignificantWord(part[0] ?? '') && part.some(isHouseNumber));
}

/** Four digits are more often a postcode. */
function isHouseNumber(token: string): boolean {
  return /^\d{1,3}[a-z]?$/.test(token);
}

function startsWithStreetType(part: string[]): boolean {
  const words = part.filter((token) => !/\d/.test(token));
  return words.length > 1 && classifyWord(words[0]!, false) === 'streetType';
}

/**
 * The data lacks some districts, as in "Rua da Rosa 10, Bairro Alto, Lisboa". Without a known
 * locality beside it, an unknown name may be another city, so it stays and nothing matches.
 */
function removeUnknownLocalities(parts: string[][], isLocality: LocalityPredicate): string[][] {
  const suffixIndex = parts.findIndex((part) => part.some(isSignificantWord)) + 1;
  const suffixParts = parts.slice(suffixIndex);
  const namesLocality = (part: string[]) => isLocality(part.filter(isSignificantWord));
  const namesCity = (part: string[]) => part.some((token) => CITY_NAMES.has(token));
  if (!suffixParts.some((part) => namesCity(part) || namesLocality(part))) return parts;

  const knownParts = suffixParts.map((part) =>
    namesLocality(part) ? part : part.filter((token) => !isSignificantWord(token)),
  );
  return [...parts.slice(0, suffixIndex), ...knownParts];
}

export function isFillerWord(token: string): boolean {
  return FILLER_WORDS.includes(token) || CITY_NAMES.has(token);
}

/** False for the parts of a house number, a floor or a postcode, and for the city and country. */
export function isSignificantWord(token: string): boolean {
  if (token.length <= 2 || /\d/.test(token)) return false;
  return !IGNORED_SUFFIX_WORDS.includes(token) && !CITY_NAMES.has(token);
}

export function isIgnoredWordPrefix(token: string): boolean {
  return IGNORED_SUFFIX_WORDS.some((word) => word.startsWith(token));
}
