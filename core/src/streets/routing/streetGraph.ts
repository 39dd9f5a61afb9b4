import {
  decodeDeltas,
  decodeIntegers,
  decodeOffsets,
  decodePoints,
  getPoint,
  type PointColumns,
} from '../dataset/columns';
import type { EncodedStreetDataset } from '../dataset/datasetFormat';
import type { PlanarPoint } from '../projection';

/** A cost is a time, in decimetres of level walking, so that searches add integers. */
export const COST_PER_METER = 10;
const STEPS_COST_PER_METER = 2 * COST_PER_METER;

export const NO_ARC = -1;

interface GraphGeometry {
  nodes: PointColumns;
  /** Edge `e` joins `edgeNodes[2 * e]`, its source, to `edgeNodes[2 * e + 1]`, its target. */
  edgeNodes: Int32Array;
  stepFlags: Int32Array;
  /** Each edge's range in `shapePoints`: the vertices between its source and its target. */
  shapeOffsets: Int32Array;
  shapePoints: PointColumns;
}

/**
 * An undirected graph of junctions. Arc `a` traverses edge `a >> 1` from `edgeNodes[a]` to
 * `edgeNodes[a ^ 1]`. The arcs that leave a node form a linked list that ends in `NO_ARC`.
 */
export interface StreetGraph extends GraphGeometry {
  /** The nodes of a connected component are contiguous. */
  componentOffsets: Int32Array;
  edgeCosts: Int32Array;
  firstArcs: Int32Array;
  nextArcs: Int32Array;
}

export function decodeStreetGraph(encoded: EncodedStreetDataset['graph']): StreetGraph {
  const nodeCount = encoded.nodes.xs.length;
  const edgeCount = encoded.stepFlags.length;
  const geometry: GraphGeometry = {
    nodes: decodePoints(encoded.nodes, { name: 'graph.nodes' }),
    edgeNodes: decodeDeltas(encoded.edgeNodes, {
      name: 'graph.edgeNodes',
      length: 2 * edgeCount,
      max: nodeCount - 1,
    }),
    stepFlags: decodeIntegers(encoded.stepFlags, { name: 'graph.stepFlags', max: 1 }),
    shapeOffsets: decodeOffsets(encoded.shapePointCounts, {
      name: 'graph.shapePointCounts',
      length: edgeCount,
      total: encoded.shapePoints.xs.length,
    }),
    shapePoints: decodePoints(encoded.shapePoints, { name: 'graph.shapePoints' }),
  };
  return {
    ...geometry,
    ...linkArcs(geometry),
    edgeCosts: calculateEdgeCosts(geometry),
    componentOffsets: decodeOffsets(encoded.componentSizes, {
      name: 'graph.componentSizes',
      total: nodeCount,
    }),
  };
}

function linkArcs({ nodes, edgeNodes }: GraphGeometry) {
  const arcCount = edgeNodes.length;
  const firstArcs = new Int32Array(nodes.xs.length).fill(NO_ARC);
  const nextArcs = new Int32Array(arcCount);
  for (let arc = 0; arc < arcCount; arc++) {
    const node = edgeNodes[arc]!;
    nextArcs[arc] = firstArcs[node]!;
    firstArcs[node] = arc;
  }
  return { firstArcs, nextArcs };
}

/** Reads the columns directly: `getEdgePoints` would allocate every vertex of the city at load. */
function calculateEdgeCosts(geometry: GraphGeometry): Int32Array {
  const { nodes, edgeNodes, shapeOffsets, shapePoints } = geometry;
  const edgeCount = edgeNodes.length / 2;
  const edgeCosts = new Int32Array(edgeCount);
  for (let edge = 0; edge < edgeCount; edge++) {
    const source = edgeNodes[2 * edge]!;
    const target = edgeNodes[2 * edge + 1]!;
    let x = nodes.xs[source]!;
    let y = nodes.ys[source]!;
    let lengthMeters = 0;
    for (let index = shapeOffsets[edge]!; index < shapeOffsets[edge + 1]!; index++) {
      const deltaX = shapePoints.xs[index]! - x;
      const deltaY = shapePoints.ys[index]! - y;
      lengthMeters += Math.sqrt(deltaX * deltaX + deltaY * deltaY);
      x += deltaX;
      y += deltaY;
    }
    const deltaX = nodes.xs[target]! - x;
    const deltaY = nodes.ys[target]! - y;
    lengthMeters += Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    edgeCosts[edge] = Math.ceil(lengthMeters * getCostPerMeter(geometry, edge));
  }
  return edgeCosts;
}

export function getCostPerMeter(graph: GraphGeometry, edge: number): number {
  return graph.stepFlags[edge] ? STEPS_COST_PER_METER : COST_PER_METER;
}

/** The vertices of `edge`, from its source to its target. */
export function getEdgePoints(graph: StreetGraph, edge: number): PlanarPoint[] {
  const { nodes, edgeNodes, shapeOffsets, shapePoints } = graph;
  const points = [getPoint(nodes, edgeNodes[2 * edge]!)];
  for (let index = shapeOffsets[edge]!; index < shapeOffsets[edge + 1]!; index++) {
    points.push(getPoint(shapePoints, index));
  }
  points.push(getPoint(nodes, edgeNodes[2 * edge + 1]!));
  return points;
}

export function getComponentIndex(graph: StreetGraph, edge: number): number {
  const node = graph.edgeNodes[2 * edge]!;
  return graph.componentOffsets.findIndex((offset) => offset > node) - 1;
}
