import type { DatasetStorage, StoredDataset } from '@/services/streets/streetServices';

export function createMemoryDatasetStorage(): DatasetStorage {
  let storedDataset: StoredDataset | null = null;
  return {
    readDataset: () => Promise.resolve(storedDataset),
    writeDataset(dataset) {
      storedDataset = dataset;
      return Promise.resolve();
    },
  };
}
