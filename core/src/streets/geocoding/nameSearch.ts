import { alignName, type NameAlignment } from './nameAlignment';
import type { NameIndex } from './nameIndex';
import { calculateNamePenalty, isPlausibleMatch, PENALTIES } from './ranking';
import { listQualifierVariants, listSpacingVariants } from './spelling';
import {
  buildTokenMatcher,
  canHaveShortTypo,
  matchesEntry,
  type TokenMatcher,
  type TokenOptions,
} from './tokenMatcher';
import { classifyWord, isGenericName, STOP_WORDS } from './vocabulary';

/** Bounds the work for a query such as "rua". Entries are visited most important first. */
const MAX_MATCHES_PER_POSTING_LIST = 100;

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

  function getMatcher(token: string, options: TokenOptions): TokenMatcher {
    const key = `${token} ${options.isPrefix} ${options.allowsShortTypo}`;
    const matcher = matcherCache.get(key) ?? buildTokenMatcher(nameIndex, token, options);
    matcherCache.set(key, matcher);
    return matcher;
  }

  function searchTokens(tokens: string[], isUnfinished: boolean): NameMatch[] {
    const matchers = tokens.map((token, index) => {
      const isLast = index === tokens.length - 1;
      return getMatcher(token, {
        isPrefix: (isUnfinished && isLast) || abbreviatedTokens.has(token),
        allowsShortTypo: canHaveShortTypo(token, isLast),
      });
    });
    return findMatches(nameIndex, matchers, isUnfinished);
  }

  /** A variant is already a correction, so it must match a whole name with no typo. */
  function searchVariants(variants: string[][], variantPenalty: number): NameMatch[] {
    return variants
      .flatMap((variant) => searchTokens(variant, false))
      .filter(({ alignment }) => isVerbatimMatch(alignment))
      .map((match) => ({ ...match, penalty: match.penalty + variantPenalty }));
  }

  return (tokens, isUnfinished) => [
    ...searchTokens(tokens, isUnfinished),
    ...searchVariants(listSpacingVariants(nameIndex, tokens), PENALTIES.spacing),
    ...searchVariants(listQualifierVariants(tokens), PENALTIES.extraQualifier),
  ];
}

function isVerbatimMatch(alignment: NameAlignment): boolean {
  const { typoToken, isReordered, omitted, extraStopWordCount } = alignment;
  return typoToken === null && !isReordered && omitted.keyword === 0 && extraStopWordCount === 0;
}

function findMatches(
  nameIndex: NameIndex,
  matchers: TokenMatcher[],
  isUnfinished: boolean,
): NameMatch[] {
  const { entryOffsets, entryFeatures } = nameIndex;
  const tokens = matchers.map(({ token }) => token);
  const wordCount = tokens.filter((token) => !STOP_WORDS.has(token)).length;
  const context = { wordCount, isUnfinished };
  const mustBeFullName = !isUnfinished && isGenericName(tokens);
  const [rarestMatcher, ...otherMatchers] = listRequiredMatchers(matchers);

  function isCandidate(entry: number): boolean {
    const termCount = entryOffsets[entry + 1]! - entryOffsets[entry]!;
    if (mustBeFullName && termCount !== matchers.length) return false;
    return otherMatchers.every((matcher) => matchesEntry(nameIndex, matcher, entry));
  }

  const matches: NameMatch[] = [];
  for (const postings of rarestMatcher!.postingLists) {
    const entries = postings.slice().sort();
    const maxMatchCount = matches.length + MAX_MATCHES_PER_POSTING_LIST;
    for (let index = 0; index < entries.length && matches.length < maxMatchCount; index++) {
      const entry = entries[index]!;
      const alignment = isCandidate(entry) && alignName(nameIndex, entry, matchers);
      if (!alignment || !isPlausibleMatch(alignment, context)) continue;
      const feature = entryFeatures[entry]!;
      matches.push({ feature, alignment, penalty: calculateNamePenalty(alignment) });
    }
  }
  return matches;
}

/** Rarest first: every match contains all of them, so the first gives the fewest candidates. */
function listRequiredMatchers(matchers: TokenMatcher[]): TokenMatcher[] {
  return matchers
    .filter(({ token }, index) => classifyWord(token, index === matchers.length - 1) !== 'stopWord')
    .sort((left, right) => left.postingCount - right.postingCount);
}
