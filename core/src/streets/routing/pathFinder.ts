import { calculatePlanarDistance, type PlanarPoint } from '../projection';
import type { EdgeSnap } from './edgeSnapper';
import { buildConnectors, buildSameEdgePath, calculateLevelCost, type Path } from './partialEdges';
import type { ShortestPathTree } from './shortestPathTree';
import { getComponentIndex, type StreetGraph } from './streetGraph';

/** A point at which to leave the graph and go straight to the destination's point. */
interface AccessPoint {
  snap: EdgeSnap;
  name?: string;
}

export interface Destination {
  point: PlanarPoint;
  accessPoints: AccessPoint[];
}

interface DestinationPath extends Path {
  accessPoint: AccessPoint;
}

type PathFinder = (destination: Destination, maxCost: number) => DestinationPath | null;

/** Roots `tree` at `origin`. The result is valid until the next call with the same `tree`. */
export function startPathSearch(
  graph: StreetGraph,
  tree: ShortestPathTree,
  origin: EdgeSnap,
): PathFinder {
  const originComponent = getComponentIndex(graph, origin.edge);
  tree.resetSources(buildConnectors(graph, origin));

  return ({ point, accessPoints }, maxCost) => {
    const connectedAccessPoints = accessPoints.filter(
      ({ snap }) => getComponentIndex(graph, snap.edge) === originComponent,
    );
    if (connectedAccessPoints.length === 0) return null;

    const destination = { point, accessPoints: connectedAccessPoints };
    const sameEdgePath = findSameEdgePath(graph, origin, destination, maxCost);
    return findTreePath(graph, tree, destination, sameEdgePath?.cost ?? maxCost) ?? sameEdgePath;
  };
}

function calculateFinalCost({ snap }: AccessPoint, point: PlanarPoint): number {
  return calculateLevelCost(calculatePlanarDistance(snap.queryPoint, point));
}

function findSameEdgePath(
  graph: StreetGraph,
  origin: EdgeSnap,
  { point, accessPoints }: Destination,
  maxCost: number,
): DestinationPath | null {
  const paths = accessPoints
    .filter(({ snap }) => snap.edge === origin.edge)
    .map((accessPoint) => {
      const path = buildSameEdgePath(graph, origin, accessPoint.snap);
      const cost = path.cost + calculateFinalCost(accessPoint, point);
      return { accessPoint, cost, points: [...path.points, point] };
    })
    .filter(({ cost }) => cost < maxCost);
  return paths.sort((left, right) => left.cost - right.cost)[0] ?? null;
}

function findTreePath(
  graph: StreetGraph,
  tree: ShortestPathTree,
  { point, accessPoints }: Destination,
  maxCost: number,
): DestinationPath | null {
  const targets = accessPoints.flatMap((accessPoint) =>
    buildConnectors(graph, accessPoint.snap).map(({ node, cost, points }) => ({
      accessPoint,
      node,
      cost: cost + calculateFinalCost(accessPoint, point),
      points: [point, ...points],
    })),
  );
  const target = tree.findBestTarget(targets, point, maxCost);
  if (!target) return null;
  return {
    accessPoint: target.accessPoint,
    cost: tree.getCost(target.node) + target.cost,
    points: tree.tracePoints(target.node).concat(target.points.reverse()),
  };
}
