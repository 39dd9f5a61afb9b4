import {
  createPlanarProjection,
  parseStreetDataset,
  type Coordinates,
  type Station,
} from '@bora/core';
import { compileDataset } from '../../../scripts/build-streets/compile/compileDataset';
import type { OsmElement, OsmNode, OsmTags } from '../../../scripts/build-streets/osm/osmElement';
import { createSourceCollector } from '../../../scripts/build-streets/osm/sourceCollector';

/** Metres east and north of an arbitrary point in Lisbon. */
export type Position = [x: number, y: number];

const projection = createPlanarProjection({ lat: 38.73, lon: -9.14 });
let nextWayId = 1;

export function getCoordinates([x, y]: Position): Coordinates {
  return projection.unprojectPoint({ x, y });
}

/** Rounds to 10 m, which hides the dataset's 1 m precision. */
export function getPosition(coordinates: Coordinates): Position {
  const { x, y } = projection.projectPoint(coordinates);
  return [roundToTens(x), roundToTens(y)];
}

export function roundToTens(value: number): number {
  return Math.round(value / 10) * 10 || 0;
}

/** Nodes at the same position have the same id, so ways that share a position connect. */
export function buildNode(position: Position, tags?: OsmTags): OsmNode {
  const [x, y] = position;
  const id = (x + 100_000) * 1_000_000 + y + 100_000;
  return { type: 'node', id, ...getCoordinates(position), tags };
}

/** The nodes of a way, then the way itself, by default a residential street. */
export function buildWay(positions: string, tags: OsmTags = {}): OsmElement[] {
  const nodes = parsePositions(positions).map((position) => buildNode(position));
  const refs = nodes.map(({ id }) => id);
  return [
    ...nodes,
    { type: 'way', id: nextWayId++, refs, tags: { highway: 'residential', ...tags } },
  ];
}

/** Positions from SVG-style text: `parsePositions('0,0 100,0')`. */
export function parsePositions(text: string): Position[] {
  return text.split(' ').map((pair) => pair.split(',').map(Number) as Position);
}

export function buildAddress(position: Position, street: string, houseNumber: string): OsmNode {
  return buildNode(position, { 'addr:street': street, 'addr:housenumber': houseNumber });
}

export function buildStation(position: Position, overrides: Partial<Station> = {}): Station {
  const { lat, lon } = getCoordinates(position);
  const defaults = { id: 'S1', name: 'Central', lineIds: [], isTerminalFor: [], depthMeters: 0 };
  return { ...defaults, lat, lon, platformLat: lat, platformLon: lon, ...overrides };
}

export function buildEncodedDataset(...elementLists: (OsmElement | OsmElement[])[]) {
  const elements = elementLists.flat();
  const collector = createSourceCollector();
  elements.filter((element) => element.type === 'node').forEach(collector.addNode);
  elements.filter((element) => element.type === 'way').forEach(collector.addWay);
  elements.filter((element) => element.type === 'relation').forEach(collector.addRelation);
  return compileDataset(collector.source);
}

export function buildDataset(...elementLists: (OsmElement | OsmElement[])[]) {
  return parseStreetDataset(JSON.stringify(buildEncodedDataset(...elementLists)));
}
