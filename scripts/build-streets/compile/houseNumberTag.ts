import { readHouseNumber, tokenizeAddress, type HouseNumber } from '@bora/core';

/** A postcode, or a plot code such as "4.40.01", in the house number's tag. */
const NON_HOUSE_NUMBER_PATTERN = /\d{4}-\d{3}\b|\d\.\d/;
/** A later number that is lower than the first, or this much higher, is a floor or a shop. */
const MAX_NUMBER_SPAN = 60;

/** Lists the numbers in "100", "100-A", "25;27" or "9 A-B", and both ends of "60-68". */
export function parseHouseNumberTag(text: string): HouseNumber[] {
  if (NON_HOUSE_NUMBER_PATTERN.test(text)) return [];
  const tokens = tokenizeAddress(text);
  const first = readHouseNumber(tokens, 0);
  if (!first) return [];

  const houseNumbers = [first];
  for (let index = 1; index < tokens.length; index++) {
    const previous = houseNumbers.at(-1)!;
    const token = tokens[index]!.toUpperCase();
    if (/^[A-Z]$/.test(token)) {
      if (token !== previous.letter) houseNumbers.push({ number: previous.number, letter: token });
      continue;
    }
    const next = readHouseNumber(tokens, index);
    if (!next || next.number < first.number || next.number > first.number + MAX_NUMBER_SPAN) break;
    houseNumbers.push(next);
  }
  return houseNumbers;
}
