import type { NameIndex } from './nameIndex';
import { matchTerm, type TermMatchKind, type TokenMatcher } from './tokenMatcher';
import { classifyWord, type WordClass } from './vocabulary';

/** How the tokens of a query pair up with the terms of one name. */
export interface NameAlignment {
  prefixCount: number;
  /** The one token that needed a correction. */
  typoToken: string | null;
  isReordered: boolean;
  matchedKeywordCount: number;
  /** Terms of the name that the query omits. */
  omitted: Record<WordClass, number>;
  extraStopWordCount: number;
}

/** Null when the name lacks a word of the query, or needs more than one correction. */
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
      if (wordClass !== 'stopWord') return null;
      alignment.extraStopWordCount++;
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
    extraStopWordCount: 0,
  };
}
