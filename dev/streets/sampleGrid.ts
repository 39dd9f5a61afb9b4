import { createPlanarProjection, type Coordinates } from '@bora/core';
import type { SourceNode, SourcePath } from '../../scripts/build-streets/streetSource';

const BLOCK_METERS = 120;
/** More than half of the longest gap between stations, so the grid is connected. */
const COVERAGE_RADIUS_BLOCKS = 10;
const NODE_IDS_PER_ROW = 10_000;

/** A junction beside the location that the browser preview reports. */
export const GRID_ORIGIN: Coordinates = { lat: 38.7351, lon: -9.1293 };
const projection = createPlanarProjection(GRID_ORIGIN);

/** In blocks east and north of `GRID_ORIGIN`; junctions are at whole numbers. */
export interface GridPosition {
  column: number;
  row: number;
}

export function findNearestJunction(coordinates: Coordinates): GridPosition {
  const { x, y } = projection.projectPoint(coordinates);
  return { column: Math.round(x / BLOCK_METERS), row: Math.round(y / BLOCK_METERS) };
}

export function getGridCoordinates({ column, row }: GridPosition): Coordinates {
  return projection.unprojectPoint({ x: column * BLOCK_METERS, y: row * BLOCK_METERS });
}

function buildNode(position: GridPosition): SourceNode {
  return { id: position.row * NODE_IDS_PER_ROW + position.column, ...getGridCoordinates(position) };
}

/** A square grid of paths around each of `centres`. */
export function buildGridPaths(centres: GridPosition[]): SourcePath[] {
  const positions = centres.flatMap(listCoveredJunctions);
  const positionByNodeId = new Map(positions.map((position) => [buildNode(position).id, position]));

  return [...positionByNodeId.values()].flatMap(({ column, row }) =>
    [buildNode({ column: column + 1, row }), buildNode({ column, row: row + 1 })]
      .filter(({ id }) => positionByNodeId.has(id))
      .map((neighbour) => ({ nodes: [buildNode({ column, row }), neighbour], isSteps: false })),
  );
}

/** The integers from `-radius` to `radius`. */
export function listOffsets(radius: number): number[] {
  return Array.from({ length: 2 * radius + 1 }, (_, index) => index - radius);
}

function listCoveredJunctions({ column, row }: GridPosition): GridPosition[] {
  const offsets = listOffsets(COVERAGE_RADIUS_BLOCKS);
  return offsets.flatMap((rowOffset) =>
    offsets.map((columnOffset) => ({ column: column + columnOffset, row: row + rowOffset })),
  );
}
