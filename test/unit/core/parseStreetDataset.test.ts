import {
  createStreetGeocoder,
  createStreetRouter,
  parseStreetDataset,
  STREET_DATASET_VERSION,
  StreetDatasetError,
  type EncodedStreetDataset,
} from '@bora/core';
import fc from 'fast-check';
import {
  buildAddress,
  buildEncodedDataset,
  buildNode,
  buildStation,
  buildWay,
  getCoordinates,
} from '../../support/streets/osmBuilders';

const VALID_JSON = JSON.stringify(
  buildEncodedDataset(
    buildWay('0,0 50,10 100,0 200,0', { name: 'Rua Augusta' }),
    buildWay('100,0 100,100', { highway: 'steps' }),
    buildAddress([20, 10], 'Rua Augusta', '2'),
    buildNode([200, 0], { railway: 'subway_entrance' }),
    buildNode([50, 50], { place: 'suburb', name: 'Baixa' }),
  ),
);

function parseModified(modifyDataset: (dataset: EncodedStreetDataset) => unknown) {
  const dataset = JSON.parse(VALID_JSON);
  modifyDataset(dataset);
  return parseStreetDataset(JSON.stringify(dataset));
}

describe('parseStreetDataset', () => {
  it.each([
    ['empty text', ''],
    ['HTML', '<html>Sign in to Wi-Fi</html>'],
    ['null', 'null'],
    ['other JSON', '{"code":"not_found"}'],
    ['truncated JSON', VALID_JSON.slice(0, -20)],
  ])('reports %s as corrupt', (_description, json) => {
    expect(() => parseStreetDataset(json)).toThrow('Street dataset is corrupt');
  });

  it('reports a newer version whatever its layout', () => {
    const json = JSON.stringify({ format: 'bora-streets', version: STREET_DATASET_VERSION + 1 });
    expect(() => parseStreetDataset(json)).toThrow(
      expect.objectContaining({ reason: 'unsupported_version' }),
    );
  });

  it('names a column that refers to a missing node', () => {
    expect(() => parseModified(({ graph }) => (graph.edgeNodes[1] = 99))).toThrow(
      'graph.edgeNodes[1] must be an integer from 0 to 3',
    );
  });

  it('names a column that is too short', () => {
    expect(() => parseModified(({ graph }) => graph.nodes.ys.pop())).toThrow(
      'graph.nodes.ys must have 4 values, has 3',
    );
  });

  it('names counts that do not add up', () => {
    expect(() => parseModified(({ features }) => features.addressCounts.fill(0))).toThrow(
      'features.addressCounts must sum to 1, not 0',
    );
  });
});

describe('parseStreetDataset properties', () => {
  const valueCount = VALID_JSON.split(/[,[{]/).length;

  /** Replaces the value that is visited at `targetIndex`, at any depth. */
  function replaceValue(targetIndex: number, replacement: unknown): string {
    let index = 0;
    return JSON.stringify(
      JSON.parse(VALID_JSON, (_key, value) => (index++ === targetIndex ? replacement : value)),
    );
  }

  async function queryDataset(json: string): Promise<number[]> {
    const dataset = parseStreetDataset(json);
    const routes = await createStreetRouter(dataset).calculateStationRoutes(
      getCoordinates([0, 0]),
      [buildStation([200, 20])],
    );
    const matches = await createStreetGeocoder(dataset).findAddresses('Rua Augusta 2, Baixa');
    return [
      ...routes.map(({ durationSeconds }) => durationSeconds),
      ...matches.flatMap(({ lat, lon }) => [lat, lon]),
    ];
  }

  it('either rejects a damaged value or answers queries with finite numbers', async () => {
    const replacementArbitrary = fc.oneof(
      fc.integer({ min: -3, max: 3 }),
      fc.integer(),
      fc.jsonValue(),
    );
    const indexArbitrary = fc.noBias(fc.nat(valueCount - 1));
    const property = fc.asyncProperty(indexArbitrary, replacementArbitrary, (index, replacement) =>
      queryDataset(replaceValue(index, replacement)).then(
        (numbers) => numbers.every(Number.isFinite),
        (error) => error instanceof StreetDatasetError,
      ),
    );
    await expect(fc.assert(property, { seed: 1, numRuns: 1500 })).resolves.toBeUndefined();
  });
});
