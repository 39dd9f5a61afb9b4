import type { OsmTags } from './osmElement';

/** Trunk roads, indoor corridors, platforms and lifts are absent: no walk may depend on them. */
const WALKABLE_HIGHWAYS = new Set([
  'footway',
  'pedestrian',
  'steps',
  'path',
  'cycleway',
  'bridleway',
  'track',
  'living_street',
  'residential',
  'service',
  'unclassified',
  'road',
  'tertiary',
  'tertiary_link',
  'secondary',
  'secondary_link',
  'primary',
  'primary_link',
]);

/** `destination` is absent: it forbids passing through, and often marks gated grounds. */
const PUBLIC_ACCESS_VALUES = new Set([
  'yes',
  'public',
  'designated',
  'official',
  'permissive',
  'use_sidepath',
  'discouraged',
  'unknown',
  'foot',
]);

/** `foot` overrides the general `access` tag. */
function allowsPedestrians(tags: OsmTags): boolean {
  return PUBLIC_ACCESS_VALUES.has(tags.foot ?? tags.access ?? 'yes');
}

export function isWalkableWay(tags: OsmTags): boolean {
  if (tags.motorroad === 'yes' && tags.foot === undefined) return false;
  return WALKABLE_HIGHWAYS.has(tags.highway ?? '') && allowsPedestrians(tags);
}

export function isImpassableNode(tags: OsmTags): boolean {
  return tags.barrier !== undefined && !allowsPedestrians(tags);
}

export function isMetroEntrance(tags: OsmTags): boolean {
  const isClosed = tags.access === 'no' || tags.access === 'private';
  const isExitOnly = tags.entrance === 'exit' || tags.entrance === 'emergency';
  return tags.railway === 'subway_entrance' && !isClosed && !isExitOnly;
}
