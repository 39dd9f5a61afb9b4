import type { NameIndex } from './nameIndex';
import { classifyWord, STOP_WORDS } from './vocabulary';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Every string that is one insertion, deletion, substitution or transposition from `word`. */
export function listSingleEdits(word: string): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    const shortTail = tail.slice(1);
    for (const letter of ALPHABET) edits.push(head + letter + tail, head + letter + shortTail);
    edits.push(head + shortTail, head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
  }
  return edits;
}

/** `tokens` with one space removed ("boa vista") or added ("entrecampos") to form known terms. */
export function listSpacingVariants({ termIds }: NameIndex, tokens: string[]): string[][] {
  const variants: string[][] = [];

  function addVariant(index: number, replacedCount: number, replacements: string[]): void {
    if (!replacements.every((term) => termIds.has(term) && !/\d/.test(term))) return;
    variants.push([
      ...tokens.slice(0, index),
      ...replacements,
      ...tokens.slice(index + replacedCount),
    ]);
  }

  tokens.forEach((token, index) => {
    const nextToken = tokens[index + 1];
    if (nextToken) addVariant(index, 2, [token + nextToken]);
    for (let splitIndex = 1; splitIndex < token.length - 1; splitIndex++) {
      addVariant(index, 1, [token.slice(0, splitIndex), token.slice(splitIndex)]);
    }
  });
  return variants;
}

/**
 * `tokens` without one street type or title, as long as two words remain: "Rua Almirante Reis" is
 * the avenue, but "Travessa Augusta" is not "Rua Augusta".
 */
export function listQualifierVariants(tokens: string[]): string[][] {
  return tokens.flatMap((token, index) => {
    const wordClass = classifyWord(token, index === tokens.length - 1);
    if (wordClass !== 'streetType' && wordClass !== 'title') return [];
    const variant = tokens.filter((_token, otherIndex) => otherIndex !== index);
    return variant.filter((word) => !STOP_WORDS.has(word)).length >= 2 ? [variant] : [];
  });
}
