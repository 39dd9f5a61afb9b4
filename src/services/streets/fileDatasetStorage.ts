import { Directory, File, Paths } from 'expo-file-system';
import type { DatasetStorage } from './streetServices';

const DATASET_EXTENSION = '.dataset';

function openDirectory(): Directory {
  const directory = new Directory(Paths.document, 'streets');
  directory.create({ idempotent: true });
  return directory;
}

/** Returns 0 when no dataset is stored. */
function findLatestGeneration(directory: Directory): number {
  const datasetFiles = directory.list().filter(({ name }) => name.endsWith(DATASET_EXTENSION));
  return Math.max(0, ...datasetFiles.map(({ name }) => Number.parseInt(name, 10)));
}

function getDatasetFile(directory: Directory, generation: number): File {
  return new File(directory, `${generation}${DATASET_EXTENSION}`);
}

/**
 * Stores `<generation>.dataset`: the ETag, a newline, then the JSON. A move that overwrites deletes
 * its target first, so each write is renamed to a new generation before older files are removed.
 */
export const fileDatasetStorage: DatasetStorage = {
  async readDataset() {
    const directory = openDirectory();
    const file = getDatasetFile(directory, findLatestGeneration(directory));
    if (!file.exists) return null;

    const text = await file.text();
    const newlineIndex = text.indexOf('\n');
    return { etag: text.slice(0, newlineIndex), json: text.slice(newlineIndex + 1) };
  },

  async writeDataset({ etag, json }) {
    const directory = openDirectory();
    const temporaryFile = new File(directory, 'download.tmp');
    temporaryFile.write(`${etag}\n${json}`);

    const targetFile = getDatasetFile(directory, findLatestGeneration(directory) + 1);
    await temporaryFile.move(targetFile);
    for (const file of directory.list()) {
      if (file.name !== targetFile.name) file.delete();
    }
  },
};
