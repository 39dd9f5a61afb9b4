import {
  createStreetGeocoder,
  createStreetRouter,
  parseStreetDataset,
  type Geocoder,
  type Router,
} from '@bora/core';

export interface StreetServices {
  router: Router;
  geocoder: Geocoder;
}

export interface LoadedStreets extends StreetServices {
  etag: string;
}

export interface StoredDataset {
  etag: string;
  json: string;
}

export interface DatasetStorage {
  readDataset(): Promise<StoredDataset | null>;
  /** Atomic: after a failure or a crash, `readDataset` returns the previous dataset. */
  writeDataset(dataset: StoredDataset): Promise<void>;
}

/** Throws when `datasetJson` is corrupt or in a newer format. */
export function createStreetServices(datasetJson: string): StreetServices {
  const dataset = parseStreetDataset(datasetJson);
  return { router: createStreetRouter(dataset), geocoder: createStreetGeocoder(dataset) };
}
