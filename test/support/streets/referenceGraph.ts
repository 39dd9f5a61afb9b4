import { calculatePlanarDistance, type PlanarPoint, type StreetDataset } from '@bora/core';
import createGraph, { type Link, type Node } from 'ngraph.graph';
import { getPoint } from '../../../core/src/streets/dataset/columns';
import { COST_PER_METER } from '../../../core/src/streets/routing/streetGraph';

/** The same junctions and costs as an ngraph graph. A link's data is its cost in metres. */
export function buildReferenceGraph({ graph }: StreetDataset) {
  const referenceGraph = createGraph<PlanarPoint, number>({ multigraph: true });
  graph.firstArcs.forEach((_arc, node) =>
    referenceGraph.addNode(node, getPoint(graph.nodes, node)),
  );
  graph.edgeCosts.forEach((cost, edge) => {
    const [source, target] = graph.edgeNodes.subarray(2 * edge, 2 * edge + 2);
    referenceGraph.addLink(source, target, cost / COST_PER_METER);
  });
  return referenceGraph;
}

export function getLinkCost(_from: Node, _to: Node, link: Link<number>): number {
  return link.data;
}

export function estimateNodeDistance(from: Node<PlanarPoint>, to: Node<PlanarPoint>): number {
  return calculatePlanarDistance(from.data, to.data);
}
