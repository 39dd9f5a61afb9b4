import axios from 'axios';
import { refreshStreets, useStreetsStore } from '@/stores/streetsStore';
import { createMemoryDatasetStorage } from '../../../dev/app/browser/memoryDatasetStorage';
import { createFakeRelay } from '../../fakes/fakeRelay';
import { createFakeStreets } from '../../fakes/fakeStreets';
import { createStreetServices } from '@/services/streets/streetServices';

const OLD_DATASET = { etag: '"old"', json: 'valid old' };

describe('refreshStreets', () => {
  let relay;
  let dependencies;

  beforeEach(async () => {
    useStreetsStore.setState(useStreetsStore.getInitialState());
    relay = createFakeRelay();
    relay.on('GET /streets', () => ({ body: 'valid new', headers: { etag: '"new"' } }));
    axios.defaults.adapter = relay.adapter;
    dependencies = {
      relayUrl: 'http://localhost',
      datasetStorage: createMemoryDatasetStorage(),
      createStreetServices: (json) =>
        json.startsWith('valid') ? createFakeStreets() : createStreetServices(json),
    };
    await dependencies.datasetStorage.writeDataset(OLD_DATASET);
  });

  it('stores a newer dataset', async () => {
    await refreshStreets(dependencies);
    expect(await dependencies.datasetStorage.readDataset()).toEqual({
      etag: '"new"',
      json: 'valid new',
    });
  });

  it('revalidates with the stored ETag', async () => {
    await refreshStreets(dependencies);
    expect(relay.requests[0].headers['If-None-Match']).toBe('"old"');
  });

  it('revalidates at most once a day', async () => {
    await refreshStreets(dependencies);
    await refreshStreets(dependencies);
    expect(relay.countRequests('/streets')).toBe(1);
  });

  it.each([
    ['not modified', () => ({ status: 304 })],
    ['interrupted', () => Promise.reject(new Error('connection reset'))],
    ['truncated', () => ({ body: '{"version":1,"gra' })],
    ['a captive portal page', () => ({ body: '<html>Sign in</html>' })],
    ['in a newer format', () => ({ body: '{"format":"bora-streets","version":999}' })],
  ])('keeps the old copy when the download is %s', async (_reply, handler) => {
    relay.on('GET /streets', handler);
    await refreshStreets(dependencies);
    expect(useStreetsStore.getState().streets.etag).toBe('"old"');
    expect(await dependencies.datasetStorage.readDataset()).toEqual(OLD_DATASET);
  });

  it('downloads without an ETag when the stored copy is corrupt', async () => {
    await dependencies.datasetStorage.writeDataset({ etag: '"new"', json: '{"ver' });
    await refreshStreets(dependencies);
    expect(relay.requests[0].headers).not.toHaveProperty('If-None-Match');
  });

  it('uses the download when the storage is full', async () => {
    dependencies.datasetStorage.writeDataset = () => Promise.reject(new Error('ENOSPC'));
    await refreshStreets(dependencies);
    expect(useStreetsStore.getState().streets.etag).toBe('"new"');
  });
});
