import { calculatePlanarDistance, calculatePlanarLength, type PlanarPoint } from '../projection';
import type { EdgeSnap } from './edgeSnapper';
import { COST_PER_METER, getCostPerMeter, getEdgePoints, type StreetGraph } from './streetGraph';

export interface Path {
  cost: number;
  points: PlanarPoint[];
}

/** A path from a snapped point to `node`, one end of its edge. */
export interface Connector extends Path {
  node: number;
}

export function buildConnectors(graph: StreetGraph, snap: EdgeSnap): Connector[] {
  const { edge, segmentIndex } = snap;
  const vertices = getEdgePoints(graph, edge);
  const verticesToSource = vertices.slice(0, segmentIndex + 1).reverse();
  const verticesToTarget = vertices.slice(segmentIndex + 1);

  return [verticesToSource, verticesToTarget].map((verticesToNode, endIndex) => {
    const edgePoints = [snap.edgePoint, ...verticesToNode];
    return {
      node: graph.edgeNodes[2 * edge + endIndex]!,
      cost: calculateLevelCost(snap.distanceMeters) + calculateEdgeCost(graph, edge, edgePoints),
      points: [snap.queryPoint, ...edgePoints],
    };
  });
}

/** The path that passes no junction, between two points that are snapped to the same edge. */
export function buildSameEdgePath(graph: StreetGraph, from: EdgeSnap, to: EdgeSnap): Path {
  const directMeters = calculatePlanarDistance(from.queryPoint, to.queryPoint);
  // Points that are nearer to each other than to the street need no detour through it.
  if (directMeters <= Math.max(from.distanceMeters, to.distanceMeters)) {
    return { cost: calculateLevelCost(directMeters), points: [from.queryPoint, to.queryPoint] };
  }

  const vertices = getEdgePoints(graph, from.edge);
  const innerVertices =
    from.segmentIndex <= to.segmentIndex
      ? vertices.slice(from.segmentIndex + 1, to.segmentIndex + 1)
      : vertices.slice(to.segmentIndex + 1, from.segmentIndex + 1).reverse();
  const edgePoints = [from.edgePoint, ...innerVertices, to.edgePoint];
  const snapCost = calculateLevelCost(from.distanceMeters + to.distanceMeters);
  return {
    cost: snapCost + calculateEdgeCost(graph, from.edge, edgePoints),
    points: [from.queryPoint, ...edgePoints, to.queryPoint],
  };
}

export function calculateLevelCost(distanceMeters: number): number {
  return Math.round(distanceMeters * COST_PER_METER);
}

function calculateEdgeCost(graph: StreetGraph, edge: number, points: PlanarPoint[]): number {
  return Math.round(calculatePlanarLength(points) * getCostPerMeter(graph, edge));
}
