import { SMALL_PORTUGUESE_PHONE, STANDARD_PHONE, type Device } from '../../test/support/preview';
import type { Scene } from './scene';

interface Variant {
  name: string;
  device: Device;
  colorScheme: 'light' | 'dark';
}

/** The variants of one scene that share a device, and so a page. */
export interface Capture {
  scene: Scene;
  device: Device;
  variants: Variant[];
}

const VARIANTS: Variant[] = [
  { name: 'light', device: STANDARD_PHONE, colorScheme: 'light' },
  { name: 'dark', device: STANDARD_PHONE, colorScheme: 'dark' },
  { name: 'small-pt', device: SMALL_PORTUGUESE_PHONE, colorScheme: 'light' },
];
export const VARIANT_NAMES = VARIANTS.map(({ name }) => name);

export function listCaptures(scene: Scene, variantNames: string[]): Capture[] {
  const devices = scene.isMain ? [STANDARD_PHONE, SMALL_PORTUGUESE_PHONE] : [STANDARD_PHONE];
  const variants = VARIANTS.filter(({ name }) => variantNames.includes(name));
  return devices
    .map((device) => ({
      scene,
      device,
      variants: variants.filter((variant) => variant.device === device),
    }))
    .filter((capture) => capture.variants.length > 0);
}
