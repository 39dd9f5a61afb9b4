export interface IconVariant {
  fileName: string;
  sizePixels: number;
  /** The source's size relative to the canvas. */
  scale: number;
  /** CSS that overrides the source's colours. */
  styles: string[];
}

const NO_BACKGROUND = '#background { fill: none }';
const WHITE_SILHOUETTE = 'path { stroke: #FFFFFF }';
const LIGHT_COLOURS = `
  #background { fill: #F2EFE9 } #arrow { stroke: #1C1C2E }
  #blue { stroke: #2272DA } #green { stroke: #00856F } #red { stroke: #DE2360 }`;
/** iOS maps the brightness of a greyscale image to the rider's tint colour. */
const GREYSCALE_COLOURS =
  '#background { fill: #000000 } path { stroke: #B0B0B0 } #arrow { stroke: #FFFFFF }';

/** Launchers show at most the central 72 of an adaptive icon's 108 dp, and may crop to a circle. */
const ADAPTIVE_SCALE = 0.6;

export const ICON_VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', sizePixels: 1024, scale: 1, styles: [] },
  { fileName: 'ios-light.png', sizePixels: 1024, scale: 1, styles: [LIGHT_COLOURS] },
  { fileName: 'ios-dark.png', sizePixels: 1024, scale: 1, styles: [NO_BACKGROUND] },
  { fileName: 'ios-tinted.png', sizePixels: 1024, scale: 1, styles: [GREYSCALE_COLOURS] },
  {
    fileName: 'android-foreground.png',
    sizePixels: 1024,
    scale: ADAPTIVE_SCALE,
    styles: [NO_BACKGROUND],
  },
  {
    fileName: 'android-monochrome.png',
    sizePixels: 1024,
    scale: ADAPTIVE_SCALE,
    styles: [NO_BACKGROUND, WHITE_SILHOUETTE],
  },
  {
    fileName: 'android-notification.png',
    sizePixels: 96,
    scale: 1.25,
    styles: [NO_BACKGROUND, WHITE_SILHOUETTE],
  },
  {
    fileName: 'splash-light.png',
    sizePixels: 1024,
    scale: 1,
    styles: [LIGHT_COLOURS, NO_BACKGROUND],
  },
  { fileName: 'splash-dark.png', sizePixels: 1024, scale: 1, styles: [NO_BACKGROUND] },
];
