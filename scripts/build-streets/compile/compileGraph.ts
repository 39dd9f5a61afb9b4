import { type EncodedStreetDataset, type PlanarPoint, type PlanarProjection } from '@bora/core';
import type { SourceNode, SourcePath } from '../streetSource';
import { findComponents } from './components';
import { buildEdges, groupEdgeEnds, reverseEdge, type Edge } from './edges';
import { encodeDeltas, encodePoints } from './encodeColumns';

/** A smaller component, such as the paths of a gated estate, would trap the walks that snap to it. */
const MIN_COMPONENT_JUNCTION_COUNT = 500;
/** Lowers that minimum for a small extract. */
const MIN_COMPONENT_FRACTION_OF_LARGEST = 0.25;

const MORTON_CELL_METERS = 8;
const MORTON_BITS_PER_AXIS = 24;

export function compileGraph(
  paths: SourcePath[],
  { projectPoint }: PlanarProjection,
): EncodedStreetDataset['graph'] {
  const allEdges = buildEdges(paths);
  const components = findLargeComponents(allEdges).map((nodes) =>
    sortSpatially(nodes, projectPoint),
  );
  const nodes = components.flat();
  const indexByNodeId = new Map(nodes.map(({ id }, index) => [id, index]));
  const getIndex = ({ id }: SourceNode) => indexByNodeId.get(id)!;

  const edges = allEdges
    .filter(({ source }) => indexByNodeId.has(source.id))
    .map((edge) => (getIndex(edge.source) <= getIndex(edge.target) ? edge : reverseEdge(edge)))
    .map((edge) => ({ edge, sourceIndex: getIndex(edge.source) }))
    .sort((left, right) => left.sourceIndex - right.sourceIndex)
    .map(({ edge }) => edge);

  return {
    nodes: encodePoints(nodes.map(projectPoint)),
    componentSizes: components.map((component) => component.length),
    edgeNodes: encodeDeltas(edges.flatMap(({ source, target }) => [source, target]).map(getIndex)),
    stepFlags: edges.map(({ isSteps }) => Number(isSteps)),
    shapePointCounts: edges.map(({ shapeNodes }) => shapeNodes.length),
    shapePoints: encodePoints(edges.flatMap(({ shapeNodes }) => shapeNodes).map(projectPoint)),
  };
}

function findLargeComponents(edges: Edge[]): SourceNode[][] {
  const endsByNodeId = groupEdgeEnds(edges);
  const components = findComponents([...endsByNodeId.keys()], (nodeId) =>
    endsByNodeId
      .get(nodeId)!
      .map(({ edge: { source, target } }) => (source.id === nodeId ? target.id : source.id)),
  ).sort((left, right) => right.length - left.length);

  const largestSize = components[0]?.length ?? 0;
  const minSize = Math.min(
    MIN_COMPONENT_JUNCTION_COUNT,
    largestSize * MIN_COMPONENT_FRACTION_OF_LARGEST,
  );
  return components
    .filter((nodeIds) => nodeIds.length >= minSize)
    .map((nodeIds) => nodeIds.map((nodeId) => endsByNodeId.get(nodeId)![0]!.node));
}

/** Z-order keeps neighbours close in the columns, which makes deltas small and blocks compact. */
function sortSpatially(
  nodes: SourceNode[],
  projectPoint: PlanarProjection['projectPoint'],
): SourceNode[] {
  return nodes
    .map((node) => ({ node, code: calculateMortonCode(projectPoint(node)) }))
    .sort((left, right) => left.code - right.code)
    .map(({ node }) => node);
}

function calculateMortonCode({ x, y }: PlanarPoint): number {
  const column = Math.floor(x / MORTON_CELL_METERS);
  const row = Math.floor(y / MORTON_CELL_METERS);
  let code = 0;
  for (let bit = MORTON_BITS_PER_AXIS - 1; bit >= 0; bit--) {
    code = code * 4 + ((row >> bit) & 1) * 2 + ((column >> bit) & 1);
  }
  return code;
}
