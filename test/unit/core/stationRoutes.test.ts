import { createStreetRouter, decodePolyline, type Station } from '@bora/core';
import type { OsmElement, OsmTags } from '../../../scripts/build-streets/osm/osmElement';
import {
  buildDataset,
  buildNode,
  buildStation,
  buildWay,
  getCoordinates,
  getPosition,
  roundToTens,
  type Position,
} from '../../support/streets/osmBuilders';

const STREETS = [
  ...buildWay('0,0 500,0 700,0 7000,0', { name: 'Rua do Sul' }),
  ...buildWay('700,0 700,200', { name: 'Rua do Nascente' }),
];

function buildEntrance(position: Position, tags: OsmTags = {}) {
  return buildNode(position, { railway: 'subway_entrance', ...tags });
}

interface Scenario {
  stations: Station[];
  otherStations?: Station[];
  elements?: OsmElement[];
  from?: Position;
}

function calculateRoutes({ stations, otherStations = [], elements = [], from = [0, 0] }: Scenario) {
  const router = createStreetRouter(buildDataset(STREETS, elements), [
    ...stations,
    ...otherStations,
  ]);
  return router.calculateStationRoutes(getCoordinates(from), stations);
}

describe('calculateStationRoutes', () => {
  const stations = [buildStation([650, 100])];
  const entrances = [buildEntrance([500, 0]), buildEntrance([700, 100])];

  it('uses the entrance with the shortest total walk, not the one nearest to the platform', async () => {
    const [route] = await calculateRoutes({ stations, elements: entrances });
    expect(route.entranceName).toBe('Rua do Sul');
  });

  it('uses another entrance from another side', async () => {
    const [route] = await calculateRoutes({ stations, elements: entrances, from: [1000, 0] });
    expect(route.entranceName).toBe('Rua do Nascente');
  });

  it('counts the distance from the entrance to the platform', async () => {
    const [route] = await calculateRoutes({ stations, elements: [buildEntrance([700, 100])] });
    expect(roundToTens(route.distanceMeters)).toBe(850);
  });

  it('ends the polyline at the platform', async () => {
    const [route] = await calculateRoutes({ stations, elements: entrances });
    expect(getPosition(decodePolyline(route.polyline).at(-1)!)).toEqual([650, 100]);
  });

  it('adds the descent at 0.25 m/s', async () => {
    const [surfaceRoute] = await calculateRoutes({ stations });
    const [deepRoute] = await calculateRoutes({ stations: [{ ...stations[0], depthMeters: 20 }] });
    expect(deepRoute.durationSeconds - surfaceRoute.durationSeconds).toBe(80);
  });

  it('reaches a station without an entrance from its nearest street', async () => {
    const [route] = await calculateRoutes({ stations: [buildStation([300, 40])] });
    expect(roundToTens(route.distanceMeters)).toBe(340);
  });

  it('does not use the entrance of a nearer station that the query omits', async () => {
    const otherStations = [buildStation([450, 0], { id: 'S2', name: 'Poente' })];
    const [route] = await calculateRoutes({ stations, otherStations, elements: entrances });
    expect(route.entranceName).toBe('Rua do Nascente');
  });

  it('uses an entrance that names the station although another station is nearer', async () => {
    const otherStations = [buildStation([450, 0], { id: 'S2', name: 'Poente' })];
    const elements = [buildEntrance([500, 0], { name: 'Central' }), buildEntrance([700, 100])];
    const [route] = await calculateRoutes({ stations, otherStations, elements });
    expect(route.entranceName).toBe('Rua do Sul');
  });

  it('does not enter through an exit', async () => {
    const elements = [buildEntrance([500, 0], { entrance: 'exit' }), buildEntrance([700, 100])];
    const [route] = await calculateRoutes({ stations, elements });
    expect(route.entranceName).toBe('Rua do Nascente');
  });

  it('omits a station that is over 5 km away on foot', async () => {
    const routes = await calculateRoutes({
      stations: [buildStation([0, 900], { id: 'far' }), buildStation([300, 0], { id: 'near' })],
      elements: buildWay('7000,0 7000,900 0,900'),
    });
    expect(routes.map(({ stationId }) => stationId)).toEqual(['near']);
  });

  it('returns no routes from a point off the graph', async () => {
    expect(await calculateRoutes({ stations, from: [0, -2000] })).toEqual([]);
  });
});
