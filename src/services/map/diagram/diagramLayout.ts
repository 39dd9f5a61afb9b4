import type { PlanarPoint } from '@bora/core';
import type { LabelAnchor } from '../labelGeometry';

export const DIAGRAM_WIDTH = 390;
export const DIAGRAM_HEIGHT = 592;
export const DIAGRAM_STROKE_WIDTH = 7;
export const DIAGRAM_FONT_SIZE = 11;

interface StationLayout extends PlanarPoint {
  /** The side of the label that faces the station: `left` puts the label on the right. */
  anchor: LabelAnchor;
  isWrapped?: boolean;
}

/** Keyed by station id. */
export const STATION_LAYOUTS: Record<string, StationLayout> = {
  SS: { x: 60, y: 330, anchor: 'bottom-left', isWrapped: true },
  MP: { x: 140, y: 410, anchor: 'right' },
  BC: { x: 222, y: 492, anchor: 'left' },
  CG: { x: 140, y: 216, anchor: 'bottom-left' },
  SA: { x: 140, y: 330, anchor: 'top-left' },
  AM: { x: 240, y: 330, anchor: 'top-left' },

  RB: { x: 22, y: 32, anchor: 'left' },
  AS: { x: 22, y: 56, anchor: 'left' },
  AF: { x: 22, y: 80, anchor: 'left' },
  PO: { x: 22, y: 104, anchor: 'left' },
  CA: { x: 22, y: 128, anchor: 'left' },
  CM: { x: 22, y: 154, anchor: 'left', isWrapped: true },
  AH: { x: 22, y: 186, anchor: 'left', isWrapped: true },
  LA: { x: 22, y: 228, anchor: 'left' },
  JZ: { x: 22, y: 255, anchor: 'left' },
  PE: { x: 22, y: 282, anchor: 'left' },
  PA: { x: 108, y: 378, anchor: 'right' },
  AV: { x: 168, y: 438, anchor: 'left' },
  RE: { x: 196, y: 466, anchor: 'right' },
  TP: { x: 272, y: 522, anchor: 'top', isWrapped: true },
  SP: { x: 340, y: 522, anchor: 'top', isWrapped: true },

  OD: { x: 140, y: 66, anchor: 'left' },
  SR: { x: 140, y: 92, anchor: 'left' },
  AX: { x: 140, y: 118, anchor: 'left' },
  LU: { x: 140, y: 144, anchor: 'left' },
  QC: { x: 140, y: 171, anchor: 'left' },
  CU: { x: 140, y: 246, anchor: 'left', isWrapped: true },
  EC: { x: 140, y: 274, anchor: 'left' },
  CP: { x: 140, y: 302, anchor: 'left', isWrapped: true },
  PI: { x: 140, y: 372, anchor: 'left' },
  RA: { x: 108, y: 442, anchor: 'right' },

  TE: { x: 107, y: 216, anchor: 'bottom' },
  AL: { x: 240, y: 246, anchor: 'left' },
  RM: { x: 240, y: 274, anchor: 'left' },
  AE: { x: 240, y: 302, anchor: 'left' },
  AR: { x: 240, y: 368, anchor: 'left' },
  AN: { x: 240, y: 392, anchor: 'left' },
  IN: { x: 240, y: 416, anchor: 'left' },
  MM: { x: 240, y: 440, anchor: 'left' },
  RO: { x: 240, y: 464, anchor: 'left' },
  CS: { x: 190, y: 524, anchor: 'right' },

  OL: { x: 318, y: 312, anchor: 'top-left' },
  BV: { x: 348, y: 282, anchor: 'top-left', isWrapped: true },
  CH: { x: 368, y: 246, anchor: 'right' },
  OS: { x: 368, y: 214, anchor: 'right' },
  CR: { x: 368, y: 182, anchor: 'right' },
  OR: { x: 368, y: 150, anchor: 'right' },
  MO: { x: 368, y: 118, anchor: 'right' },
  EN: { x: 322, y: 66, anchor: 'bottom' },
  AP: { x: 252, y: 66, anchor: 'bottom' },
};

/** The corners between two adjacent stations, keyed `<fromStationId>-<toStationId>`. */
// prettier-ignore
export const SEGMENT_BENDS: Record<string, PlanarPoint[]> = {
  'PE-SS': [{ x: 22, y: 292 }],
  'BC-TP': [{ x: 252, y: 522 }],
  'CG-AL': [{ x: 220, y: 216 }, { x: 240, y: 236 }],
  'RO-BC': [{ x: 240, y: 474 }],
  'AM-OL': [{ x: 300, y: 330 }],
  'BV-CH': [{ x: 368, y: 262 }],
  'MO-EN': [{ x: 368, y: 98 }, { x: 336, y: 66 }],
};

/** The SVG path of the river, and where its name ends. */
export const RIVER_LAYOUT = {
  path: `M0 574 H148 L160 562 H${DIAGRAM_WIDTH} V${DIAGRAM_HEIGHT} H0 Z`,
  label: { x: 236, y: 581 },
};
