import { findPrefixRange, getPostings, type NameIndex, type TermRange } from './nameIndex';
import { listSingleEdits } from './spelling';
import { classifyWord, listSynonyms } from './vocabulary';

/** Numbers and single letters are never corrected: every edit changes their meaning. */
const CORRECTABLE_TOKEN_PATTERN = /^\D{2,30}$/;
const MIN_KEYWORD_LENGTH = 3;
const EMPTY_RANGE: TermRange = { start: 0, end: 0 };

export type TermMatchKind = 'exact' | 'prefix' | 'typo';

/** The index terms that one query token can stand for. */
export interface TokenMatcher {
  token: string;
  kindByTermId: Map<number, 'exact' | 'typo'>;
  prefixRange: TermRange;
  /** The entries that contain any of those terms, as one list for each term or range. */
  postingLists: Int32Array[];
  postingCount: number;
}

export interface TokenOptions {
  isPrefix: boolean;
  /** Also corrects to and from two letters, as in "ua Augusta" and "Rua dda Prata". */
  allowsShortTypo: boolean;
}

/** The words that follow a short token tell whether its correction is right. */
export function canHaveShortTypo(token: string, isLast: boolean): boolean {
  return !isLast && token.length <= MIN_KEYWORD_LENGTH && classifyWord(token, false) === 'keyword';
}

export function buildTokenMatcher(
  nameIndex: NameIndex,
  token: string,
  { isPrefix, allowsShortTypo }: TokenOptions,
): TokenMatcher {
  const kindByTermId: TokenMatcher['kindByTermId'] = new Map();
  const edits = CORRECTABLE_TOKEN_PATTERN.test(token) ? listSingleEdits(token) : [];
  for (const edit of edits) {
    const termId = nameIndex.termIds.get(edit);
    if (termId === undefined || !CORRECTABLE_TOKEN_PATTERN.test(edit)) continue;
    const isShort = Math.min(token.length, edit.length) < MIN_KEYWORD_LENGTH;
    if (allowsShortTypo || !isShort) kindByTermId.set(termId, 'typo');
  }
  for (const spelling of [token, ...listSynonyms(token)]) {
    const termId = nameIndex.termIds.get(spelling);
    if (termId !== undefined) kindByTermId.set(termId, 'exact');
  }

  const prefixRange = isPrefix ? findPrefixRange(nameIndex, token) : EMPTY_RANGE;
  const termRanges = [...kindByTermId.keys()].map((termId) => ({ start: termId, end: termId + 1 }));
  const postingLists = [...termRanges, prefixRange].map((range) => getPostings(nameIndex, range));
  const postingCount = postingLists.reduce((sum, postings) => sum + postings.length, 0);
  return { token, kindByTermId, prefixRange, postingLists, postingCount };
}

export function matchTerm(matcher: TokenMatcher, termId: number): TermMatchKind | undefined {
  const kind = matcher.kindByTermId.get(termId);
  if (kind === 'exact') return kind;
  return termId >= matcher.prefixRange.start && termId < matcher.prefixRange.end ? 'prefix' : kind;
}

export function matchesEntry(nameIndex: NameIndex, matcher: TokenMatcher, entry: number): boolean {
  const { entryOffsets, entryTerms } = nameIndex;
  for (let index = entryOffsets[entry]!; index < entryOffsets[entry + 1]!; index++) {
    if (matchTerm(matcher, entryTerms[index]!)) return true;
  }
  return false;
}
