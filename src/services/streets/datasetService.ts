import axios from 'axios';
import type {
  DatasetStorage,
  LoadedStreets,
  StoredDataset,
  StreetServices,
} from './streetServices';

const DOWNLOAD_TIMEOUT_MS = 3 * 60 * 1000;
const HTTP_OK = 200;
const HTTP_NOT_MODIFIED = 304;

export interface DatasetDependencies {
  relayUrl: string;
  datasetStorage: DatasetStorage;
  createStreetServices: (datasetJson: string) => StreetServices;
}

/**
 * Android reports no byte counts for a gzipped reply, so progress is the text received so far over
 * the total that the relay announces.
 */
function getDownloadProgress({ target: request }: ProgressEvent<XMLHttpRequest>): number {
  const totalLength = Number(request?.getResponseHeader('Uncompressed-Length'));
  return request && totalLength > 0 ? request.responseText.length / totalLength : 0;
}

/** Resolves to null when `currentEtag` is still current. */
async function downloadDataset(
  relayUrl: string,
  currentEtag: string | undefined,
  onProgress: (progress: number) => void,
): Promise<StoredDataset | null> {
  const response = await axios.get<string>('/streets', {
    baseURL: relayUrl,
    headers: { 'If-None-Match': currentEtag },
    responseType: 'text',
    timeout: DOWNLOAD_TIMEOUT_MS,
    validateStatus: (status) => status === HTTP_OK || status === HTTP_NOT_MODIFIED,
    onDownloadProgress: ({ event }) =>
      onProgress(getDownloadProgress(event as ProgressEvent<XMLHttpRequest>)),
  });
  if (response.status === HTTP_NOT_MODIFIED) return null;
  return { etag: String(response.headers.etag), json: response.data };
}

/** Resolves to null when no dataset is stored or the stored one is unreadable. */
export async function loadStoredStreets(
  dependencies: DatasetDependencies,
): Promise<LoadedStreets | null> {
  try {
    const dataset = await dependencies.datasetStorage.readDataset();
    return dataset && { ...dependencies.createStreetServices(dataset.json), etag: dataset.etag };
  } catch {
    return null;
  }
}

/**
 * Resolves to the relay's current dataset. Rejects, leaving the stored copy untouched, when the
 * download is interrupted, corrupt or in a newer format.
 */
export async function revalidateStreets(
  dependencies: DatasetDependencies,
  currentStreets: LoadedStreets | null,
  onProgress: (progress: number) => void,
): Promise<LoadedStreets | null> {
  const dataset = await downloadDataset(dependencies.relayUrl, currentStreets?.etag, onProgress);
  if (!dataset) return currentStreets;

  const services = dependencies.createStreetServices(dataset.json);
  // On a full phone the dataset still serves until exit, and the next launch downloads it again.
  await dependencies.datasetStorage.writeDataset(dataset).catch(() => undefined);
  return { ...services, etag: dataset.etag };
}
