import type { NetworkLine } from '@bora/core';
import { markerColors } from '../../src/constants/mapColors';

function buildSvg(width: number, height: number, content: string): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
        <feDropShadow dx="0" dy="0" stdDeviation="0.9" flood-opacity="0.4" />
      </filter>
      ${content}
    </svg>`;
}

/** A capsule with a chevron that points up. */
export function buildTrainSvg({ colour, textColour }: NetworkLine): string {
  return buildSvg(
    24,
    34,
    `<rect x="3" y="3" width="18" height="28" rx="9" fill="${markerColors.outline}"
       filter="url(#shadow)" />
     <rect x="4.75" y="4.75" width="14.5" height="24.5" rx="7.25" fill="${colour}" />
     <path d="M8.4 17.6 12 13.6 15.6 17.6" fill="none" stroke="${textColour}" stroke-width="2.2"
       stroke-linecap="round" stroke-linejoin="round" />`,
  );
}

/** A pin with its tip at the bottom centre. */
export function buildPinSvg(color: string): string {
  return buildSvg(
    30,
    38,
    `<path d="M15 35.5C11.5 29 4 23 4 15a11 11 0 0 1 22 0c0 8-7.5 14-11 20.5Z" fill="${color}"
       stroke="${markerColors.outline}" stroke-width="2" stroke-linejoin="round"
       filter="url(#shadow)" />
     <circle cx="15" cy="15" r="4" fill="${markerColors.outline}" />`,
  );
}

/** A cone that opens upwards from the centre of the image. */
export function buildHeadingConeSvg(): string {
  return buildSvg(
    64,
    112,
    `<radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="32" cy="56" r="56">
       <stop offset="0.15" stop-color="${markerColors.rider}" stop-opacity="0.7" />
       <stop offset="1" stop-color="${markerColors.rider}" stop-opacity="0" />
     </radialGradient>
     <path d="M26 56 2 8.7a56 56 0 0 1 60 0L38 56Z" fill="url(#fade)" />`,
  );
}
