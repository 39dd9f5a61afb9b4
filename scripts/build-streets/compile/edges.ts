import { groupBy } from '@bora/core';
import type { SourceNode, SourcePath } from '../streetSource';

export interface Edge {
  source: SourceNode;
  target: SourceNode;
  shapeNodes: SourceNode[];
  isSteps: boolean;
}

/** Edges run from junction to junction, wherever the paths happen to start and end. */
export function buildEdges(paths: SourcePath[]): Edge[] {
  return mergeChains(splitAtSharedNodes(paths));
}

function splitAtSharedNodes(paths: SourcePath[]): Edge[] {
  const useCountByNodeId = new Map<number, number>();
  for (const { id } of paths.flatMap(({ nodes }) => nodes)) {
    useCountByNodeId.set(id, (useCountByNodeId.get(id) ?? 0) + 1);
  }

  const edges: Edge[] = [];
  for (const { nodes, isSteps } of paths) {
    let sourceIndex = 0;
    for (let index = 1; index < nodes.length; index++) {
      const target = nodes[index]!;
      if (index < nodes.length - 1 && useCountByNodeId.get(target.id) === 1) continue;
      const shapeNodes = nodes.slice(sourceIndex + 1, index);
      edges.push({ source: nodes[sourceIndex]!, target, shapeNodes, isSteps });
      sourceIndex = index;
    }
  }
  return edges;
}

export function reverseEdge({ source, target, shapeNodes, isSteps }: Edge): Edge {
  return { source: target, target: source, shapeNodes: [...shapeNodes].reverse(), isSteps };
}

/** Both ends of every edge, keyed by node id. */
export function groupEdgeEnds(edges: Edge[]): Map<number, { edge: Edge; node: SourceNode }[]> {
  const sourceEnds = edges.map((edge) => ({ edge, node: edge.source }));
  const targetEnds = edges.map((edge) => ({ edge, node: edge.target }));
  return groupBy([...sourceEnds, ...targetEnds], ({ node }) => node.id);
}

/** Joins two edges of the same kind at each node that no other edge touches. */
function mergeChains(edges: Edge[]): Edge[] {
  const endsByNodeId = groupEdgeEnds(edges);
  const remainingEdges = new Set(edges);

  function extendTarget(edge: Edge): Edge {
    const chain = { ...edge, shapeNodes: [...edge.shapeNodes] };
    for (let next = findContinuation(chain); next; next = findContinuation(chain)) {
      remainingEdges.delete(next);
      const { shapeNodes, target } = next.source.id === chain.target.id ? next : reverseEdge(next);
      chain.shapeNodes.push(chain.target, ...shapeNodes);
      chain.target = target;
    }
    return chain;
  }

  function findContinuation({ target, isSteps }: Edge): Edge | undefined {
    const adjacentEdges = endsByNodeId.get(target.id)!.map(({ edge }) => edge);
    if (adjacentEdges.length !== 2) return undefined;
    return adjacentEdges.find((edge) => remainingEdges.has(edge) && edge.isSteps === isSteps);
  }

  const chains: Edge[] = [];
  for (const edge of edges) {
    if (!remainingEdges.has(edge)) continue;
    remainingEdges.delete(edge);
    chains.push(extendTarget(reverseEdge(extendTarget(edge))));
  }
  return chains;
}
