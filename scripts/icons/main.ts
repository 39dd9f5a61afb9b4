import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { ICON_VARIANTS, type IconVariant } from './variants';

const ASSET_DIRECTORY = 'assets';
const SOURCE_SIZE = 100;

function renderVariant(sourceSvg: string, { sizePixels, scale, styles }: IconVariant): Buffer {
  const canvasSize = SOURCE_SIZE / scale;
  const origin = (SOURCE_SIZE - canvasSize) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}"
      viewBox="${origin} ${origin} ${canvasSize} ${canvasSize}">
      <style>${styles.join('\n')}</style>
      ${sourceSvg}
    </svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}

const sourceSvg = readFileSync(path.join(ASSET_DIRECTORY, 'icon.svg'), 'utf8');
for (const variant of ICON_VARIANTS) {
  const outputPath = path.join(ASSET_DIRECTORY, variant.fileName);
  writeFileSync(outputPath, renderVariant(sourceSvg, variant));
  console.log(`Wrote ${outputPath}`);
}
