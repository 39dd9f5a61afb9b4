import { classifyWord, expandAbbreviation, listSingleEdits, tokenizeName } from '@bora/core';

/** "Rua A" and "Rua B" are one edit apart, and different streets. */
const MIN_CORRECTABLE_KEY_LENGTH = 6;

/** Every address and place is compared with each street around it. */
const keyCache = new Map<string, string>();

function listWords(name: string) {
  const tokens = tokenizeName(name);
  return tokens.map((token, index) => ({
    word: expandAbbreviation(token)[0] ?? token,
    wordClass: classifyWord(token, index === tokens.length - 1),
  }));
}

/** Equal for spellings of one name: "Av. 5 de Outubro" and "Avenida Cinco Outubro". */
export function buildNameKey(name: string): string {
  let key = keyCache.get(name);
  if (key === undefined) {
    const words = listWords(name).filter(({ wordClass }) => wordClass !== 'stopWord');
    key = words.map(({ word }) => word).join('');
    keyCache.set(name, key);
  }
  return key;
}

/** True when the names differ only in street type, titles and at most one typo. */
export function isSimilarName(leftName: string, rightName: string): boolean {
  const leftKey = buildKeywordKey(leftName);
  const rightKey = buildKeywordKey(rightName);
  if (leftKey === rightKey) return true;
  return (
    leftKey.length >= MIN_CORRECTABLE_KEY_LENGTH && listSingleEdits(leftKey).includes(rightKey)
  );
}

function buildKeywordKey(name: string): string {
  const words = listWords(name).filter(({ wordClass }) => wordClass === 'keyword');
  return words.map(({ word }) => word).join('');
}
