import Flatbush from 'flatbush';
import { calculatePlanarDistance, findNearestSegmentPoint, type PlanarPoint } from '../projection';
import { getEdgePoints, type StreetGraph } from './streetGraph';

/** Edges are stored in spatial order, so indexing blocks of them keeps the R-tree quick to build. */
const EDGES_PER_BLOCK = 8;
/** Tried in order. A point farther than the last radius from every edge is off the graph. */
const SEARCH_RADII_METERS = [5, 25, 100, 300];

export interface EdgeSnap {
  queryPoint: PlanarPoint;
  /** The point of the graph nearest to `queryPoint`. */
  edgePoint: PlanarPoint;
  distanceMeters: number;
  edge: number;
  /** `edgePoint` lies between the edge's vertices `segmentIndex` and `segmentIndex + 1`. */
  segmentIndex: number;
}

export type EdgeSnapper = (point: PlanarPoint) => EdgeSnap | null;

export function createEdgeSnapper(graph: StreetGraph): EdgeSnapper {
  const blockCount = Math.ceil(graph.edgeCosts.length / EDGES_PER_BLOCK);
  if (blockCount === 0) return () => null;

  const blockTree = new Flatbush(blockCount, undefined, Int32Array);
  for (let block = 0; block < blockCount; block++) addBlockBounds(blockTree, graph, block);
  blockTree.finish();

  return (point) => {
    const { x, y } = point;
    if (!Number.isFinite(x) || !Number.isFinite(y)) return null;
    for (const radius of SEARCH_RADII_METERS) {
      const blocks = blockTree.search(x - radius, y - radius, x + radius, y + radius);
      const snap = snapToBlocks(graph, blocks, point);
      if (snap && snap.distanceMeters <= radius) return snap;
    }
    return null;
  };
}

function getBlockEdges(graph: StreetGraph, block: number) {
  const startEdge = block * EDGES_PER_BLOCK;
  return { startEdge, endEdge: Math.min(startEdge + EDGES_PER_BLOCK, graph.edgeCosts.length) };
}

function addBlockBounds(blockTree: Flatbush, graph: StreetGraph, block: number): void {
  const { nodes, edgeNodes, shapeOffsets, shapePoints } = graph;
  const { startEdge, endEdge } = getBlockEdges(graph, block);
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;

  function extendBounds(x: number, y: number): void {
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }

  for (let arc = 2 * startEdge; arc < 2 * endEdge; arc++) {
    const node = edgeNodes[arc]!;
    extendBounds(nodes.xs[node]!, nodes.ys[node]!);
  }
  for (let index = shapeOffsets[startEdge]!; index < shapeOffsets[endEdge]!; index++) {
    extendBounds(shapePoints.xs[index]!, shapePoints.ys[index]!);
  }
  blockTree.add(minX, minY, maxX, maxY);
}

function snapToBlocks(graph: StreetGraph, blocks: number[], queryPoint: PlanarPoint) {
  let nearest: EdgeSnap | null = null;
  for (const block of blocks) {
    const { startEdge, endEdge } = getBlockEdges(graph, block);
    for (let edge = startEdge; edge < endEdge; edge++) {
      const points = getEdgePoints(graph, edge);
      for (let index = 0; index < points.length - 1; index++) {
        const edgePoint = findNearestSegmentPoint(queryPoint, points[index]!, points[index + 1]!);
        const distanceMeters = calculatePlanarDistance(queryPoint, edgePoint);
        if (nearest && nearest.distanceMeters <= distanceMeters) continue;
        nearest = { queryPoint, edgePoint, distanceMeters, edge, segmentIndex: index };
      }
    }
  }
  return nearest;
}
