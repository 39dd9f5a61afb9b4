import { z } from 'zod';
import type { LocationSource } from '@/services/location/locationSource';

const STORAGE_KEY = 'preview.location';

/** Defaults to a street near Alameda. Any field can be overridden in `localStorage`. */
const previewLocationSchema = z.object({
  access: z.enum(['granted', 'undetermined', 'denied', 'servicesOff']).default('undetermined'),
  lat: z.number().default(38.7352),
  lon: z.number().default(-9.129),
  accuracyMeters: z.number().default(10),
  heading: z.number().default(160),
});

function readPreviewLocation() {
  return previewLocationSchema.parse(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
}

/** Puts the rider in Lisbon, wherever the browser is. */
export const previewLocationSource: LocationSource = {
  getAccess: () => Promise.resolve(readPreviewLocation().access),
  requestAccess() {
    const location = readPreviewLocation();
    const access = location.access === 'undetermined' ? 'granted' : location.access;
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...location, access }));
    return Promise.resolve(access);
  },
  watchPosition(onFix) {
    onFix({ ...readPreviewLocation(), timestampMs: Date.now() });
    return () => undefined;
  },
  watchHeading(onHeading) {
    onHeading(readPreviewLocation().heading);
    return () => undefined;
  },
};
