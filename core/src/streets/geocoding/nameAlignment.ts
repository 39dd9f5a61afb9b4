import type { NameIndex } from './nameIndex';
import { matchTerm, type TermMatchKind, type TokenMatcher } from './tokenMatcher';
import { STOP_WORDS, STREET_TYPE_WORDS, TITLE_WORDS } from './vocabulary';

/** How the tokens of a query pair up with the terms of one name. */
export interface NameAlignment {
  prefixCount: number;
  /** The one token that needed a correction. */
  typoToken: string | null;
  isReordered: boolean;
  matchedKeywordCount: number;
  /** Terms of the name that the query omits. */
  omitted: WordCounts;
  /** Tokens of the query that the name lacks. */
  extra: WordCounts;
}

type WordClass = 'stopWord' | 'streetType' | 'title' | 'keyword';
type WordCounts = Record<WordClass, number>;

/** The last word always identifies a name, as in "Rua A" or "Rua do Capitão". */
export function classifyWord(word: string, isLast: boolean): WordClass {
  if (isLast) return 'keyword';
  if (STOP_WORDS.has(word)) return 'stopWord';
  if (STREET_TYPE_WORDS.has(word)) return 'streetType';
  return TITLE_WORDS.has(word) ? 'title' : 'keyword';
}

/** Null when the name lacks a keyword of the query, or needs more than one correction. */
export function alignName(
  { terms, entryOffsets, entryTerms }: NameIndex,
  entry: number,
  matchers: TokenMatcher[],
): NameAlignment | null {
  const start = entryOffsets[entry]!;
  const end = entryOffsets[entry + 1]!;
  const alignment = createEmptyAlignment();
  const matchedIndexes: number[] = [];

  for (let tokenIndex = 0; tokenIndex < matchers.length; tokenIndex++) {
    const matcher = matchers[tokenIndex]!;
    const match = findBestTerm(matcher, entryTerms, start, end, matchedIndexes);
    const wordClass = classifyWord(matcher.token, tokenIndex === matchers.length - 1);
    if (!match || (match.kind === 'typo' && wordClass === 'stopWord')) {
      if (wordClass === 'keyword') return null;
      alignment.extra[wordClass]++;
      continue;
    }
    if (match.kind === 'typo') {
      if (alignment.typoToken !== null) return null;
      alignment.typoToken = matcher.token;
    }
    if (match.kind === 'prefix') alignment.prefixCount++;
    if (wordClass === 'keyword' && matchedIndexes.some((index) => index > match.index)) {
      alignment.isReordered = true;
    }
    matchedIndexes.push(match.index);
  }

  for (let index = start; index < end; index++) {
    const wordClass = classifyWord(terms[entryTerms[index]!]!, index === end - 1);
    if (!matchedIndexes.includes(index)) alignment.omitted[wordClass]++;
    else if (wordClass === 'keyword') alignment.matchedKeywordCount++;
  }
  return alignment;
}

/** Prefers an exact match to a prefix, and a prefix to a typo. */
function findBestTerm(
  matcher: TokenMatcher,
  entryTerms: Int32Array,
  start: number,
  end: number,
  matchedIndexes: number[],
) {
  let best: { index: number; kind: TermMatchKind } | null = null;
  for (let index = start; index < end; index++) {
    const kind = matchTerm(matcher, entryTerms[index]!);
    if (!kind || matchedIndexes.includes(index)) continue;
    if (kind === 'exact') return { index, kind };
    if (!best || (best.kind === 'typo' && kind === 'prefix')) best = { index, kind };
  }
  return best;
}

function createEmptyAlignment(): NameAlignment {
  return {
    prefixCount: 0,
    typoToken: null,
    isReordered: false,
    matchedKeywordCount: 0,
    omitted: { stopWord: 0, streetType: 0, title: 0, keyword: 0 },
    extra: { stopWord: 0, streetType: 0, title: 0, keyword: 0 },
  };
}
