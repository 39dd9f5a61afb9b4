import { alignName, classifyWord, type NameAlignment } from './nameAlignment';
import type { NameIndex } from './nameIndex';
import { calculateNamePenalty, isPlausibleMatch, PENALTIES } from './ranking';
import { listSpacingVariants } from './spelling';
import { buildTokenMatcher, type TokenMatcher } from './tokenMatcher';
import { STOP_WORDS } from './vocabulary';

/** Bounds the work for a query such as "rua". Entries are visited most important first. */
const MAX_MATCHES_PER_POSTING_LIST = 150;

export interface NameMatch {
  feature: number;
  penalty: number;
  alignment: NameAlignment;
}

/** `isUnfinished` is true when nothing follows the name, so its last token may be a prefix. */
export type NameSearch = (tokens: string[], isUnfinished: boolean) => NameMatch[];

/** Create one for each query: it caches the tokens that the query's interpretations share. */
export function createNameSearch(nameIndex: NameIndex, abbreviatedTokens: Set<string>): NameSearch {
  const matcherCache = new Map<string, TokenMatcher>();

  function getMatcher(token: string, isPrefix: boolean): TokenMatcher {
    const key = isPrefix ? `${token}*` : token;
    const matcher = matcherCache.get(key) ?? buildTokenMatcher(nameIndex, token, isPrefix);
    matcherCache.set(key, matcher);
    return matcher;
  }

  function searchTokens(tokens: string[], isUnfinished: boolean): NameMatch[] {
    const matchers = tokens.map((token, index) => {
      const isBeingTyped = isUnfinished && index === tokens.length - 1;
      return getMatcher(token, isBeingTyped || abbreviatedTokens.has(token));
    });
    return findMatches(nameIndex, matchers, isUnfinished);
  }

  return (tokens, isUnfinished) => {
    const spacingMatches = listSpacingVariants(nameIndex, tokens)
      .flatMap((variant) => searchTokens(variant, false))
      .filter(({ alignment }) => isFullName(alignment))
      .map((match) => ({ ...match, penalty: match.penalty + PENALTIES.spacing }));
    return [...searchTokens(tokens, isUnfinished), ...spacingMatches];
  };
}

function isFullName({ typoToken, omitted, extra }: NameAlignment): boolean {
  return (
    typoToken === null && omitted.keyword + extra.stopWord + extra.streetType + extra.title === 0
  );
}

function findMatches(
  nameIndex: NameIndex,
  matchers: TokenMatcher[],
  isUnfinished: boolean,
): NameMatch[] {
  const tokenCount = matchers.filter(({ token }) => !STOP_WORDS.has(token)).length;
  const matches: NameMatch[] = [];
  for (const postings of findRarestKeyword(matchers).postingLists) {
    const entries = postings.slice().sort();
    const maxMatchCount = matches.length + MAX_MATCHES_PER_POSTING_LIST;
    for (let index = 0; index < entries.length && matches.length < maxMatchCount; index++) {
      const entry = entries[index]!;
      const alignment = alignName(nameIndex, entry, matchers);
      if (!alignment || !isPlausibleMatch(alignment, { tokenCount, isUnfinished })) continue;
      const feature = nameIndex.entryFeatures[entry]!;
      matches.push({ feature, alignment, penalty: calculateNamePenalty(alignment) });
    }
  }
  return matches;
}

/** Every match contains every keyword, so the rarest one gives the shortest candidate list. */
function findRarestKeyword(matchers: TokenMatcher[]): TokenMatcher {
  return matchers
    .filter(({ token }, index) => classifyWord(token, index === matchers.length - 1) === 'keyword')
    .reduce((rarest, matcher) => (matcher.postingCount < rarest.postingCount ? matcher : rarest));
}
