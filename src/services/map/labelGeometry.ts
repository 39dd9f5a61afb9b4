import type { PlanarPoint } from '@bora/core';
import type { Rectangle } from './rectangle';

/**
 * Keyed by the side of a label that faces its station, as in MapLibre's `text-anchor`. The value is
 * the direction from the station to the label. The most readable come first.
 */
export const ANCHOR_DIRECTIONS = {
  left: { x: 1, y: 0 },
  right: { x: -1, y: 0 },
  bottom: { x: 0, y: -1 },
  top: { x: 0, y: 1 },
  'bottom-left': { x: 1, y: -1 },
  'top-left': { x: 1, y: 1 },
  'bottom-right': { x: -1, y: -1 },
  'top-right': { x: -1, y: 1 },
};
export type LabelAnchor = keyof typeof ANCHOR_DIRECTIONS;
export type TextAlign = 'left' | 'center' | 'right';

export const LINE_HEIGHT_EMS = 1.1;

/** Approximate advances in San Francisco and Roboto. */
const CHARACTER_WIDTHS = [
  { pattern: /[ iíjl/]/, ems: 0.28 },
  { pattern: /[frt-]/, ems: 0.38 },
  { pattern: /[mwMW]/, ems: 0.9 },
  { pattern: /[A-Z]/, ems: 0.68 },
];
const DEFAULT_CHARACTER_EMS = 0.59;

export interface LabelShape {
  textLines: string[];
  anchor: LabelAnchor;
  fontSize: number;
  /** From the station to the label. */
  distance: number;
}

function estimateTextEms(text: string): number {
  return [...text]
    .map((character) => CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.ems)
    .reduce((sum: number, ems) => sum + (ems ?? DEFAULT_CHARACTER_EMS), 0);
}

/** Breaks `text` at the space nearest to its middle. */
export function wrapText(text: string): string[] {
  const [breakIndex] = [...text.matchAll(/ /g)]
    .map((match) => match.index)
    .sort((left, right) => Math.abs(left - text.length / 2) - Math.abs(right - text.length / 2));
  return breakIndex ? [text.slice(0, breakIndex), text.slice(breakIndex + 1)] : [text];
}

export function getTextAlign(anchor: LabelAnchor): TextAlign {
  const { x } = ANCHOR_DIRECTIONS[anchor];
  if (x === 0) return 'center';
  return x > 0 ? 'left' : 'right';
}

/** The vector of length `distance` from a station to its label's anchor. */
export function calculateLabelOffset(anchor: LabelAnchor, distance: number): PlanarPoint {
  const { x, y } = ANCHOR_DIRECTIONS[anchor];
  const scale = distance / Math.hypot(x, y);
  return { x: x * scale, y: y * scale };
}

export function estimateLabelBox(stationPoint: PlanarPoint, shape: LabelShape): Rectangle {
  const { textLines, anchor, fontSize, distance } = shape;
  const width = Math.max(...textLines.map(estimateTextEms)) * fontSize;
  const height = textLines.length * LINE_HEIGHT_EMS * fontSize;
  const direction = ANCHOR_DIRECTIONS[anchor];
  const offset = calculateLabelOffset(anchor, distance);
  return {
    x: stationPoint.x + offset.x + ((direction.x - 1) * width) / 2,
    y: stationPoint.y + offset.y + ((direction.y - 1) * height) / 2,
    width,
    height,
  };
}
