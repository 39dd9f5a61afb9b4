import { decodeDeltas, decodeIntegers, decodeOffsets } from '../dataset/columns';
import type { EncodedStreetDataset } from '../dataset/datasetFormat';

/** An inverted index. An entry is one name of a feature; entries are in feature order. */
export interface NameIndex {
  /** Sorted, so the terms with a given prefix are contiguous. */
  terms: string[];
  termIds: Map<string, number>;
  entryFeatures: Int32Array;
  /** Each entry's range in `entryTerms`. */
  entryOffsets: Int32Array;
  entryTerms: Int32Array;
  /** Each term's range in `postings`, which lists the entries that contain it. */
  postingOffsets: Int32Array;
  postings: Int32Array;
}

/** Term ids from `start` up to, and excluding, `end`. */
export interface TermRange {
  start: number;
  end: number;
}

export function decodeNameIndex(
  encoded: EncodedStreetDataset['nameIndex'],
  featureCount: number,
): NameIndex {
  const { terms } = encoded;
  const entryFeatures = decodeDeltas(encoded.entryFeatures, {
    name: 'nameIndex.entryFeatures',
    max: featureCount - 1,
  });
  const entryTerms = decodeIntegers(encoded.entryTerms, {
    name: 'nameIndex.entryTerms',
    max: terms.length - 1,
  });
  const entryOffsets = decodeOffsets(encoded.entryTermCounts, {
    name: 'nameIndex.entryTermCounts',
    length: entryFeatures.length,
    total: entryTerms.length,
  });
  return {
    terms,
    termIds: new Map(terms.map((term, termId) => [term, termId])),
    entryFeatures,
    entryOffsets,
    entryTerms,
    ...buildPostings(terms.length, entryOffsets, entryTerms),
  };
}

/** A counting sort of the entries by term. */
function buildPostings(termCount: number, entryOffsets: Int32Array, entryTerms: Int32Array) {
  const postingOffsets = new Int32Array(termCount + 1);
  entryTerms.forEach((termId) => postingOffsets[termId + 1]!++);
  for (let termId = 0; termId < termCount; termId++) {
    postingOffsets[termId + 1]! += postingOffsets[termId]!;
  }

  const postings = new Int32Array(entryTerms.length);
  const writeOffsets = postingOffsets.slice();
  const entryCount = entryOffsets.length - 1;
  for (let entry = 0; entry < entryCount; entry++) {
    for (let index = entryOffsets[entry]!; index < entryOffsets[entry + 1]!; index++) {
      postings[writeOffsets[entryTerms[index]!]!++] = entry;
    }
  }
  return { postingOffsets, postings };
}

export function findPrefixRange({ terms }: NameIndex, prefix: string): TermRange {
  return { start: findLowerBound(terms, prefix), end: findLowerBound(terms, `${prefix}\uffff`) };
}

export function getPostings(nameIndex: NameIndex, { start, end }: TermRange): Int32Array {
  const { postings, postingOffsets } = nameIndex;
  return postings.subarray(postingOffsets[start], postingOffsets[end]);
}

function findLowerBound(sortedTerms: string[], term: string): number {
  let low = 0;
  let high = sortedTerms.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedTerms[middle]! < term) low = middle + 1;
    else high = middle;
  }
  return low;
}
