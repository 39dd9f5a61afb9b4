import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { loadNetwork } from '@bora/core';
import { Resvg } from '@resvg/resvg-js';
import { markerColors } from '../../src/constants/mapColors';
import { MAP_IMAGE_SCALE } from '../../src/services/map/mapImageScale';
import { buildHeadingConeSvg, buildPinSvg, buildTrainSvg } from './markerShapes';

const IMAGE_DIRECTORY = 'assets/map';

function writeImage(imageName: string, svg: string): void {
  const outputPath = path.join(IMAGE_DIRECTORY, `${imageName}.png`);
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'zoom', value: MAP_IMAGE_SCALE },
    font: { loadSystemFonts: false },
  });
  writeFileSync(outputPath, renderer.render().asPng());
  console.log(`Wrote ${outputPath}`);
}

for (const line of loadNetwork().lines) writeImage(`train-${line.id}`, buildTrainSvg(line));
writeImage('origin-pin', buildPinSvg(markerColors.rider));
writeImage('destination-pin', buildPinSvg(markerColors.destination));
writeImage('heading-cone', buildHeadingConeSvg());
