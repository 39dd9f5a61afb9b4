import { parseArgs } from 'node:util';
import { startPreview } from '../../test/support/preview';
import { parseDevConfig } from '../../dev/stack/config';
import { resolveStreetDatasetPath } from '../../dev/stack/streetDataset';
import { captureScene } from './captureScene';
import { loadScenes } from './loadScenes';
import { listCaptures, VARIANT_NAMES } from './variants';

const USAGE = `npm run screenshots -- [scene name prefix]... [--variant ${VARIANT_NAMES.join('|')}]...`;

async function captureScreenshots(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', multiple: true, default: VARIANT_NAMES } },
  });
  const scenes = await loadScenes(positionals);
  const captures = scenes.flatMap((scene) => listCaptures(scene, values.variant));
  if (captures.length === 0) throw new Error(`No scene matches. Usage: ${USAGE}`);

  const preview = await startPreview({
    streetDatasetPath: await resolveStreetDatasetPath(),
    basemapPath: parseDevConfig(process.env).BASEMAP_PMTILES_PATH,
  });
  try {
    for (const capture of captures) {
      const isSuccessful = await captureScene(preview, capture);
      if (!isSuccessful) process.exitCode = 1;
    }
  } finally {
    await preview.stop();
  }
}

captureScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
