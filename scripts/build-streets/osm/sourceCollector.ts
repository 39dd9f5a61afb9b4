import type { Coordinates } from '@bora/core';
import { calculateCentre } from '../centre';
import { createEmptySource, type SourceNode, type StreetSource } from '../streetSource';
import { isImpassableNode, isMetroEntrance, isWalkableWay } from './accessRules';
import { readAddress, readLocality, readPlace, readStreetNames } from './featureRules';
import type { OsmNode, OsmRelation, OsmTags, OsmWay } from './osmElement';

const ATTRIBUTION = '© OpenStreetMap contributors, ODbL 1.0';
/** Fails with advice before the default heap of Node runs out. */
const MAX_NODE_COUNT = 8_000_000;

/** Add every node first, then ways, then relations. */
export interface SourceCollector {
  source: StreetSource;
  addNode(node: OsmNode): void;
  addWay(way: OsmWay): void;
  addRelation(relation: OsmRelation): void;
}

export function createSourceCollector(): SourceCollector {
  const source = createEmptySource(ATTRIBUTION);
  const nodeById = new Map<number, SourceNode>();
  const centreByWayId = new Map<number, Coordinates>();
  const impassableNodeIds = new Set<number>();
  let nextNodeId = 0;

  function addNode({ id, lat, lon, tags }: OsmNode): void {
    if (nodeById.size === MAX_NODE_COUNT) {
      throw new Error(`more than ${MAX_NODE_COUNT} nodes: pass --bbox to select one city`);
    }
    // OpenStreetMap ids exceed 32 bits, which makes them slow keys for the compiler's maps.
    const node = { id: nextNodeId++, lat, lon };
    nodeById.set(id, node);
    if (!tags) return;
    if (isImpassableNode(tags)) impassableNodeIds.add(node.id);
    addPointFeatures(source, tags, { lat, lon });
  }

  function addWay({ id, refs, tags = {} }: OsmWay): void {
    const runs = splitAtMissingNodes(refs.map((ref) => nodeById.get(ref)));
    if (runs.length === 0) return;

    if (isWalkableWay(tags)) {
      const isSteps = tags.highway === 'steps';
      const walkableRuns = runs.flatMap((nodes) => splitAtBarriers(nodes, impassableNodeIds));
      source.paths.push(...walkableRuns.map((nodes) => ({ nodes, isSteps })));
    }
    const streetNames = readStreetNames(tags);
    if (streetNames) source.streetWays.push(...runs.map((nodes) => ({ ...streetNames, nodes })));

    const centre = calculateCentre([...new Set(runs.flat())]);
    centreByWayId.set(id, centre);
    addPointFeatures(source, tags, centre);
  }

  function addRelation({ members, tags }: OsmRelation): void {
    if (tags?.type !== 'multipolygon') return;
    const wayMembers = members.filter(({ type }) => type === 'way');
    const centres = wayMembers.flatMap(({ ref }) => centreByWayId.get(ref) ?? []);
    if (centres.length > 0) addPointFeatures(source, tags, calculateCentre(centres));
  }

  return { source, addNode, addWay, addRelation };
}

function addPointFeatures(source: StreetSource, tags: OsmTags, point: Coordinates): void {
  const address = readAddress(tags, point);
  if (address) source.addresses.push(address);
  const locality = readLocality(tags, point);
  if (locality) source.localities.push(locality);
  const place = readPlace(tags, point);
  if (place) source.places.push(place);
  if (isMetroEntrance(tags)) source.entrances.push({ ...point, name: tags.name });
}

/** Bridging a missing node would invent a shortcut, so the way is cut there. */
function splitAtMissingNodes(nodes: (SourceNode | undefined)[]): SourceNode[][] {
  const runs: SourceNode[][] = [[]];
  for (const node of nodes) {
    if (node) runs.at(-1)!.push(node);
    else runs.push([]);
  }
  return runs.filter((run) => run.length >= 2);
}

function splitAtBarriers(nodes: SourceNode[], impassableNodeIds: Set<number>): SourceNode[][] {
  return splitAtMissingNodes(
    nodes.map((node) => (impassableNodeIds.has(node.id) ? undefined : node)),
  );
}
