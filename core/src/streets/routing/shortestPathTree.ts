import type { PlanarPoint } from '../projection';
import { createBucketQueue, type BucketQueue } from './bucketQueue';
import type { Connector } from './partialEdges';
import { COST_PER_METER, getEdgePoints, NO_ARC, type StreetGraph } from './streetGraph';

/** Larger than any path cost, and small enough to stay an unboxed integer. */
const UNREACHED_COST = 2 ** 30 - 1;

export interface ShortestPathTree {
  /** Discards the tree and roots a new one at the nodes of `sources`. */
  resetSources(sources: Connector[]): void;
  /**
   * Grows the tree until it is known which of `targets` gives the lowest total cost below
   * `maxCost`. No target may cost less than the straight line from its node to `goal`.
   */
  findBestTarget<T extends Connector>(targets: T[], goal: PlanarPoint, maxCost: number): T | null;
  getCost(node: number): number;
  /** The points from the source to `node`. */
  tracePoints(node: number): PlanarPoint[];
}

/**
 * A resumable A* search. A settled node's cost is final whichever goal it was settled for, so each
 * further goal reuses the tree and only re-prioritizes its frontier. The per-node arrays are
 * allocated once, and a reset touches only the nodes that were reached.
 */
export function createShortestPathTree(graph: StreetGraph): ShortestPathTree {
  const nodeCount = graph.firstArcs.length;
  const state: SearchState = {
    costs: new Int32Array(nodeCount).fill(UNREACHED_COST),
    parentArcs: new Int32Array(nodeCount),
    settledFlags: new Uint8Array(nodeCount),
    reachedNodes: [],
    sources: [],
    queue: createBucketQueue(),
  };
  return {
    resetSources: (sources) => resetSources(state, sources),
    findBestTarget: (targets, goal, maxCost) => growTree(graph, state, { targets, goal, maxCost }),
    getCost: (node) => state.costs[node]!,
    tracePoints: (node) => tracePoints(graph, state, node),
  };
}

interface SearchState {
  costs: Int32Array;
  parentArcs: Int32Array;
  settledFlags: Uint8Array;
  reachedNodes: number[];
  /** Cheapest first: both ends of a loop edge are the same node. */
  sources: Connector[];
  queue: BucketQueue;
}

function resetSources(state: SearchState, sources: Connector[]): void {
  const { costs, parentArcs, settledFlags, reachedNodes } = state;
  for (let index = 0; index < reachedNodes.length; index++) {
    const node = reachedNodes[index]!;
    costs[node] = UNREACHED_COST;
    settledFlags[node] = 0;
  }
  reachedNodes.length = 0;

  state.sources = [...sources].sort((left, right) => left.cost - right.cost);
  for (const { node, cost } of state.sources) {
    if (cost >= costs[node]!) continue;
    costs[node] = cost;
    parentArcs[node] = NO_ARC;
    reachedNodes.push(node);
  }
}

function growTree<T extends Connector>(
  { nodes: { xs, ys }, edgeNodes, edgeCosts, firstArcs, nextArcs }: StreetGraph,
  { costs, parentArcs, settledFlags, reachedNodes, queue }: SearchState,
  { targets, goal, maxCost }: { targets: T[]; goal: PlanarPoint; maxCost: number },
): T | null {
  const targetNodes = new Set(targets.map(({ node }) => node));
  let bestTarget: T | null = null;
  let bestCost = maxCost;

  function enqueueNode(node: number, cost: number): void {
    const deltaX = xs[node]! - goal.x;
    const deltaY = ys[node]! - goal.y;
    const priority = cost + ((Math.sqrt(deltaX * deltaX + deltaY * deltaY) * COST_PER_METER) | 0);
    if (priority < bestCost) queue.push(node, priority);
  }

  function updateBestTarget(): void {
    for (const target of targets) {
      const cost = costs[target.node]! + target.cost;
      if (cost >= bestCost) continue;
      bestTarget = target;
      bestCost = cost;
    }
  }

  queue.clear();
  for (let index = 0; index < reachedNodes.length; index++) {
    const node = reachedNodes[index]!;
    if (!settledFlags[node]) enqueueNode(node, costs[node]!);
  }
  updateBestTarget();

  for (let node = queue.popBelow(bestCost); node !== undefined; node = queue.popBelow(bestCost)) {
    if (settledFlags[node]) continue;
    settledFlags[node] = 1;
    if (targetNodes.has(node)) updateBestTarget();

    const nodeCost = costs[node]!;
    for (let arc = firstArcs[node]!; arc !== NO_ARC; arc = nextArcs[arc]!) {
      const neighbour = edgeNodes[arc ^ 1]!;
      if (settledFlags[neighbour]) continue;
      const cost = nodeCost + edgeCosts[arc >> 1]!;
      const previousCost = costs[neighbour]!;
      if (cost >= previousCost) continue;
      if (previousCost === UNREACHED_COST) reachedNodes.push(neighbour);
      costs[neighbour] = cost;
      parentArcs[neighbour] = arc;
      const isDeadEnd = nextArcs[firstArcs[neighbour]!] === NO_ARC;
      if (!isDeadEnd || targetNodes.has(neighbour)) enqueueNode(neighbour, cost);
      else settledFlags[neighbour] = 1;
    }
  }
  return bestTarget;
}

function tracePoints(graph: StreetGraph, state: SearchState, endNode: number): PlanarPoint[] {
  const reversedPoints: PlanarPoint[] = [];
  let node = endNode;
  for (let arc = state.parentArcs[node]!; arc !== NO_ARC; arc = state.parentArcs[node]!) {
    const edgePoints = getEdgePoints(graph, arc >> 1);
    if (arc % 2 === 0) edgePoints.reverse();
    reversedPoints.push(...edgePoints.slice(0, -1));
    node = graph.edgeNodes[arc]!;
  }
  const source = state.sources.find((connector) => connector.node === node)!;
  return source.points.concat(reversedPoints.reverse());
}
