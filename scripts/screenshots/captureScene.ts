import { rm } from 'node:fs/promises';
import type { Preview } from '../../test/support/preview';
import type { Capture } from './variants';

const OUTPUT_DIRECTORY = 'build/screenshots';
/** Countdowns and trains never stop moving, so the end of a transition cannot be detected. */
const TRANSITION_MS = 1000;

/** Logs each picture and each failure. Resolves to whether the scene ran without an error. */
export async function captureScene(preview: Preview, capture: Capture): Promise<boolean> {
  const { scene, device, variants } = capture;
  const failurePath = `${OUTPUT_DIRECTORY}/${scene.name}.failed-${device.locale}.png`;
  await rm(failurePath, { force: true });

  const app = await preview.startSession({ ...scene, device });
  try {
    await scene.setUp(app);
    await app.page.mouse.move(0, 0);
    for (const { name, colorScheme } of variants) {
      const path = `${OUTPUT_DIRECTORY}/${scene.name}.${name}.png`;
      await app.page.emulateMedia({ colorScheme });
      await app.page.waitForTimeout(scene.transitionMs ?? TRANSITION_MS);
      await app.page.screenshot({ path });
      console.log(path);
    }
  } catch (error) {
    app.errors.push(`${String(error)}\nSee ${failurePath}`);
    await app.page.screenshot({ path: failurePath }).catch(() => undefined);
  }

  const errors = [...new Set(app.errors)];
  await app.stop();
  for (const error of errors) console.error(`FAILED ${scene.name} (${device.locale}): ${error}`);
  return errors.length === 0;
}
