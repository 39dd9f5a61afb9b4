import {
  createPlanarProjection,
  createStreetRouter,
  WALKING_SPEED_METERS_PER_SECOND,
  type StreetDataset,
} from '@bora/core';
import fc from 'fast-check';
import { aStar } from 'ngraph.path';
import { getPoint } from '../../../core/src/streets/dataset/columns';
import {
  buildDataset,
  buildStation,
  buildWay,
  getCoordinates,
} from '../../support/streets/osmBuilders';
import { buildReferenceGraph, getLinkCost } from '../../support/streets/referenceGraph';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };
const GRID_SIZE = 6;
const BLOCK_METERS = 100;

const cellArbitrary = fc.record({
  jitterX: fc.nat(40),
  jitterY: fc.nat(40),
  highway: fc.constantFrom('residential', 'steps'),
});

/** A connected, distorted grid of streets and steps. */
const datasetArbitrary = fc
  .array(cellArbitrary, { minLength: GRID_SIZE ** 2, maxLength: GRID_SIZE ** 2 })
  .map((cells) => {
    const positions = cells.map(({ jitterX, jitterY }, index) => [
      (index % GRID_SIZE) * BLOCK_METERS + jitterX,
      Math.floor(index / GRID_SIZE) * BLOCK_METERS + jitterY,
    ]);
    const ways = cells.map(({ highway }, index) => {
      const east = (index + 1) % GRID_SIZE === 0 ? undefined : positions[index + 1];
      const wayPositions = [east, positions[index], positions[index + GRID_SIZE]];
      return buildWay(wayPositions.filter(Boolean).join(' '), { highway });
    });
    return buildDataset(...ways);
  });

const positionArbitrary = fc.tuple(
  fc.nat(GRID_SIZE * BLOCK_METERS),
  fc.nat(GRID_SIZE * BLOCK_METERS),
);

function calculateDijkstraSeconds(dataset: StreetDataset, from: number, to: number): number {
  const path = aStar(buildReferenceGraph(dataset), { distance: getLinkCost }).find(from, to);
  const linkCosts = path.slice(1).map((node, index) => {
    const links = [...node.links!].filter(({ fromId, toId }) =>
      [fromId, toId].includes(path[index].id),
    );
    return Math.min(...links.map(({ data }) => data));
  });
  return linkCosts.reduce((sum, cost) => sum + cost, 0) / WALKING_SPEED_METERS_PER_SECOND;
}

describe('street router properties', () => {
  it("agrees with ngraph.path's Dijkstra search", async () => {
    const nodePairArbitrary = fc.tuple(fc.nat(), fc.nat());
    const property = fc.asyncProperty(
      datasetArbitrary,
      nodePairArbitrary,
      async (dataset, pair) => {
        const { nodes } = dataset.graph;
        const { unprojectPoint } = createPlanarProjection(dataset.origin);
        const [from, to] = pair.map((value) => value % nodes.xs.length);

        const route = await createStreetRouter(dataset).calculateWalkingRoute(
          unprojectPoint(getPoint(nodes, from)),
          unprojectPoint(getPoint(nodes, to)),
        );

        const expectedSeconds = calculateDijkstraSeconds(dataset, from, to);
        expect(Math.abs(route!.durationSeconds - expectedSeconds)).toBeLessThan(0.6);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives each station the same time in a shared search as in its own', async () => {
    const positionsArbitrary = fc.array(positionArbitrary, { minLength: 3, maxLength: 6 });
    const property = fc.asyncProperty(
      datasetArbitrary,
      positionsArbitrary,
      async (dataset, [from, ...positions]) => {
        const router = createStreetRouter(dataset);
        const stations = positions.map((position) => buildStation(position));
        const calculateSeconds = async (queriedStations: typeof stations) => {
          const routes = await router.calculateStationRoutes(getCoordinates(from), queriedStations);
          return routes.map(({ durationSeconds }) => durationSeconds);
        };

        const separateSeconds = await Promise.all(
          stations.map((station) => calculateSeconds([station])),
        );

        expect(await calculateSeconds(stations)).toEqual(
          separateSeconds.map(([seconds]) => seconds),
        );
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
