export const MAX_HOUSE_NUMBER = 9999;
const HOUSE_NUMBER_PATTERN = /^(\d{1,4})([a-z]{0,3})$/;
const LETTER_PATTERN = /^[a-z]$/;

export interface HouseNumber {
  number: number;
  /** The upper-case suffix of "100A"; empty when there is none. */
  letter: string;
}

/** Reads "100", "100a" or "100" followed by "a" at `tokens[index]`. */
export function readHouseNumber(tokens: string[], index: number): HouseNumber | null {
  const match = HOUSE_NUMBER_PATTERN.exec(tokens[index] ?? '');
  if (!match) return null;
  const nextToken = tokens[index + 1] ?? '';
  const letter = match[2] || (LETTER_PATTERN.test(nextToken) ? nextToken : '');
  return { number: Number(match[1]), letter: letter.toUpperCase() };
}

export function formatHouseNumber({ number, letter }: HouseNumber): string {
  return `${number}${letter}`;
}
