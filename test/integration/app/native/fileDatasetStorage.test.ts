import { Directory, File, Paths } from 'expo-file-system';
import { fileDatasetStorage } from '@/services/streets/fileDatasetStorage';

const FIRST_DATASET = { etag: '"1"', json: '{"street":"Rua Augusta"}' };
const SECOND_DATASET = { etag: '"2"', json: '{"street":"Praça do Comércio"}' };

describe('fileDatasetStorage', () => {
  const getDirectory = () => new Directory(Paths.document, 'streets');

  afterEach(() => {
    jest.restoreAllMocks();
    getDirectory().delete();
  });

  it('reads null before the first write', async () => {
    expect(await fileDatasetStorage.readDataset()).toBeNull();
  });

  it('reads the last dataset written', async () => {
    await fileDatasetStorage.writeDataset(FIRST_DATASET);
    await fileDatasetStorage.writeDataset(SECOND_DATASET);
    expect(await fileDatasetStorage.readDataset()).toEqual(SECOND_DATASET);
  });

  it('deletes the previous generation', async () => {
    await fileDatasetStorage.writeDataset(FIRST_DATASET);
    await fileDatasetStorage.writeDataset(SECOND_DATASET);
    expect(getDirectory().list()).toHaveLength(1);
  });

  it('keeps the previous dataset when a write does not complete', async () => {
    await fileDatasetStorage.writeDataset(FIRST_DATASET);
    jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('interrupted'));

    await expect(fileDatasetStorage.writeDataset(SECOND_DATASET)).rejects.toThrow('interrupted');

    expect(await fileDatasetStorage.readDataset()).toEqual(FIRST_DATASET);
  });
});
