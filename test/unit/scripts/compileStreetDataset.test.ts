import { createStreetGeocoder, createStreetRouter, formatHouseNumber } from '@bora/core';
import { parseHouseNumberTag } from '../../../scripts/build-streets/compile/houseNumberTag';
import type { OsmElement } from '../../../scripts/build-streets/osm/osmElement';
import {
  buildAddress,
  buildDataset,
  buildEncodedDataset,
  buildNode,
  buildWay,
  getCoordinates,
  getPosition,
  roundToTens,
} from '../../support/streets/osmBuilders';

describe('pedestrian graph', () => {
  const SHORTCUT = '0,0 50,0 100,0';
  const SHORTCUT_METERS = 100;
  const DETOUR_METERS = 500;

  async function measureWalk(...elements: (OsmElement | OsmElement[])[]): Promise<number> {
    const router = createStreetRouter(
      buildDataset(buildWay('0,0 0,200 100,200 100,0'), ...elements),
    );
    const route = await router.calculateWalkingRoute(
      getCoordinates([0, 0]),
      getCoordinates([100, 0]),
    );
    return roundToTens(route!.distanceMeters);
  }

  it.each([{ highway: 'footway' }, { oneway: '-1' }, { access: 'no', foot: 'yes' }])(
    'uses a way tagged %j',
    async (tags) => {
      expect(await measureWalk(buildWay(SHORTCUT, tags))).toBe(SHORTCUT_METERS);
    },
  );

  it.each([
    { highway: 'motorway' },
    { highway: 'trunk' },
    { highway: 'corridor' },
    { highway: 'platform' },
    { highway: 'elevator' },
    { motorroad: 'yes' },
    { foot: 'no' },
    { access: 'private' },
    { access: 'customers' },
    { access: 'destination' },
  ])('avoids a way tagged %j', async (tags) => {
    expect(await measureWalk(buildWay(SHORTCUT, tags))).toBe(DETOUR_METERS);
  });

  it('passes an open gate', async () => {
    const gate = buildNode([50, 0], { barrier: 'gate' });
    expect(await measureWalk(buildWay(SHORTCUT), gate)).toBe(SHORTCUT_METERS);
  });

  it('does not pass a private gate', async () => {
    const gate = buildNode([50, 0], { barrier: 'gate', access: 'private' });
    expect(await measureWalk(buildWay(SHORTCUT), gate)).toBe(DETOUR_METERS);
  });

  it('cuts a way at a missing node', async () => {
    const missingNodeId = buildNode([50, 0]).id;
    const elements = buildWay(SHORTCUT).filter(({ id }) => id !== missingNodeId);
    expect(await measureWalk(elements)).toBe(DETOUR_METERS);
  });

  it('drops a small disconnected component', () => {
    const spokes = Array.from({ length: 10 }, (_, index) => buildWay(`0,0 100,${index * 10}`));
    const { graph } = buildEncodedDataset(...spokes, buildWay('0,500 50,500'));
    expect(graph.componentSizes).toEqual([11]);
  });

  it('joins consecutive ways into one edge', () => {
    const { graph } = buildEncodedDataset(
      buildWay('100,0 200,0'),
      buildWay('100,0 0,0'),
      buildWay('300,0 200,0'),
    );
    expect(graph.shapePointCounts).toEqual([2]);
  });
});

describe('streets and places', () => {
  const street = buildWay('0,0 100,0', { name: 'Rua Vítor Cordon' });

  it('joins nearby ways of one name into one street', () => {
    const { features } = buildEncodedDataset(
      street,
      buildWay('200,0 300,0', { name: 'R. Vitor Cordon' }),
    );
    expect(features.names).toEqual(['Rua Vítor Cordon']);
  });

  it.each(['Rua Victor Cordon', 'Vítor Cordon'])(
    'attaches an address on "%s" to the street beside it',
    (streetName) => {
      const { features } = buildEncodedDataset(street, buildAddress([50, 10], streetName, '8'));
      expect(features).toMatchObject({ names: ['Rua Vítor Cordon'], addressCounts: [1] });
    },
  );

  it('keeps an address whose street is not mapped', () => {
    const { features } = buildEncodedDataset(street, buildAddress([50, 10], 'Vila Maria', '8'));
    expect(features.names).toContain('Vila Maria');
  });

  it('takes no postal town from an address that names a mapped neighbourhood', () => {
    const address = buildAddress([50, 10], 'Rua Vítor Cordon', '8');
    const { localities } = buildEncodedDataset(
      street,
      { ...address, tags: { ...address.tags, 'addr:city': 'Lisboa - Chiado' } },
      buildNode([0, 50], { place: 'suburb', name: 'Chiado' }),
    );
    expect(localities).toMatchObject([{ name: 'Chiado', kind: 'neighbourhood' }]);
  });

  it('omits a bus stop that is named after its street', () => {
    const busStop = buildNode([50, 5], { highway: 'bus_stop', name: 'R. Vítor Cordon' });
    expect(buildEncodedDataset(street, busStop).features.names).toEqual(['Rua Vítor Cordon']);
  });

  it('merges a bus stop into the place that it is named after', async () => {
    const busStop = buildNode([50, 5], { highway: 'bus_stop', name: 'Museu do Fado' });
    const museum = buildNode([50, 80], { tourism: 'museum', name: 'Museu do Fado' });
    const geocoder = createStreetGeocoder(buildDataset(street, busStop, museum));
    expect((await geocoder.findAddresses('Museu do Fado')).map(getPosition)).toEqual([[50, 80]]);
  });

  it('locates a multipolygon at the centre of its outline', async () => {
    const outline = buildWay('0,100 200,100 200,300 0,300 0,100', { highway: undefined });
    const park: OsmElement = {
      type: 'relation',
      id: 1,
      members: [{ type: 'way', ref: outline.at(-1)!.id }],
      tags: { type: 'multipolygon', leisure: 'park', name: 'Jardim da Estrela' },
    };
    const geocoder = createStreetGeocoder(buildDataset(street, outline, park));
    expect((await geocoder.findAddresses('Estrela')).map(getPosition)).toEqual([[100, 200]]);
  });
});

describe('parseHouseNumberTag', () => {
  it.each([
    ['100', ['100']],
    ['100-a', ['100A']],
    ['25; 27; 29', ['25', '27', '29']],
    ['60-68', ['60', '68']],
    ['22-B/C', ['22B', '22C']],
    ['19 1º Esq', ['19']],
    ['53 2D', ['53']],
    ['Lote 43, Loja A', ['43']],
    ['s/n', []],
    ['1400-206', []],
    ['4.40.01-B', []],
  ])('reads "%s" as %j', (tag, expectedNumbers) => {
    expect(parseHouseNumberTag(tag).map(formatHouseNumber)).toEqual(expectedNumbers);
  });
});
