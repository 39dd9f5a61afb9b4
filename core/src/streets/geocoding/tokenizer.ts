import { normalizeText } from '../../text/normalizeText';
import { NUMBER_WORDS } from './vocabulary';

const ORDINAL_MARK = 'º';
/** Letters that Unicode normalization does not decompose. */
const ASCII_BY_LETTER: Record<string, string> = { æ: 'ae', œ: 'oe', ø: 'o', ß: 'ss', ł: 'l' };
const COMPOUND_NUMBER_PATTERN = new RegExp(
  `\\b(vinte|trinta) e (${NUMBER_WORDS.slice(0, 9).join('|')})\\b`,
  'g',
);

/**
 * Splits `text` into lower-case tokens without accents. Ordinals become "2º", which tells a floor
 * from a house number, and markers such as "n.º" before a number are dropped.
 */
export function tokenizeAddress(text: string): string[] {
  const markedText = text.replace(/(\d?) ?\.?[º°ª]/g, (_match, digit: string) =>
    digit ? `${digit}${ORDINAL_MARK} ` : ' ',
  );
  return normalizeText(markedText)
    .replace(/[æœøßł]/g, (letter) => ASCII_BY_LETTER[letter]!)
    .replace(/([a-z]{3})(\d)/g, '$1 $2')
    .replace(/\b(?:(?:n|no|nr|nro|num|numero|lote|lt) ?){1,2}(?=\d)/g, '')
    .replace(/\b(?:r c|res do chao)\b/g, 'rc')
    .replace(/\be ?u ?a\b/g, 'estados unidos america')
    .replace(COMPOUND_NUMBER_PATTERN, formatCompoundNumber)
    .split(' ')
    .filter(Boolean);
}

/** The search terms of a street or place name: "1º de Maio" and "1 de Maio" have the same ones. */
export function tokenizeName(name: string): string[] {
  return tokenizeAddress(name).map(stripOrdinalMark);
}

export function stripOrdinalMark(token: string): string {
  return token.replace(ORDINAL_MARK, '');
}

function formatCompoundNumber(_match: string, tens: string, units: string): string {
  return `${tens === 'vinte' ? 2 : 3}${NUMBER_WORDS.indexOf(units) + 1}`;
}
