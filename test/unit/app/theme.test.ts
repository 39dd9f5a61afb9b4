import { loadNetwork } from '@bora/core';
import { themes, TONE_COLORS } from '@/constants/theme';
import { calculateContrastRatio } from '../../support/app/contrast';

const MIN_TEXT_CONTRAST = 4.5;

const combine = (texts: string[], backgrounds: string[]) =>
  texts.flatMap((text) => backgrounds.map((background) => [text, background]));

const tones = Object.values(TONE_COLORS);
const COLOR_PAIRS = [
  ...combine(
    ['text', 'secondaryText', 'accent'],
    ['page', 'surface', 'control', 'controlSelected', ...tones.map((tone) => tone.fill)],
  ),
  ...combine(['success', 'warning', 'error'], ['page', 'surface']),
  ...combine(['onFill'], ['accentFill', 'errorFill']),
  ...tones.map((tone) => [tone.content, tone.fill]),
];

describe.each(Object.values(themes))('the $scheme theme', ({ colors }) => {
  it.each(COLOR_PAIRS)('has 4.5:1 contrast for %s on %s', (text, background) => {
    const ratio = calculateContrastRatio(colors[text], colors[background]);
    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

it.each(loadNetwork().lines)('has 4.5:1 contrast for text on line $id', (line) => {
  const ratio = calculateContrastRatio(line.textColour, line.colour);
  expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
