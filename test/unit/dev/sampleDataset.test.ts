import { gunzipSync } from 'node:zlib';
import {
  createStreetGeocoder,
  createStreetRouter,
  loadNetwork,
  parseStreetDataset,
} from '@bora/core';
import { buildSampleDataset, SAMPLE_ADDRESSES } from '../../../dev/streets/sampleDataset';

const network = loadNetwork();
const dataset = parseStreetDataset(gunzipSync(buildSampleDataset(network)).toString());
const router = createStreetRouter(dataset);

describe('sample street dataset', () => {
  it('has a named entrance at every station', async () => {
    for (const station of network.stations) {
      const [route] = await router.calculateStationRoutes(station, [station]);
      expect(route.entranceName).toContain('Exemplo');
    }
  });

  it('connects the preview location to every station', async () => {
    for (const station of network.stations) {
      expect(
        await router.calculateWalkingRoute({ lat: 38.7352, lon: -9.129 }, station),
      ).not.toBeNull();
    }
  });

  it('demonstrates every precision with its sample addresses', async () => {
    const geocoder = createStreetGeocoder(dataset);
    const results = await Promise.all(
      SAMPLE_ADDRESSES.map((address) => geocoder.findAddresses(address)),
    );
    expect(results.map(([match]) => match.precision)).toEqual([
      'exact',
      'interpolated',
      'street',
      'place',
    ]);
  });
});
