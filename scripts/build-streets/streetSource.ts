import type { Coordinates, Locality } from '@bora/core';

export interface SourceNode extends Coordinates {
  id: number;
}

/** A walkable run of nodes. Paths connect where they share a node id. */
export interface SourcePath {
  nodes: SourceNode[];
  isSteps: boolean;
}

export interface Named {
  name: string;
  aliases: string[];
}

/** One way of a street; a street usually has many. */
interface SourceStreetWay extends Named {
  nodes: Coordinates[];
}

export interface SourceAddress extends Coordinates {
  streetName: string;
  /** As mapped: "100", "100-A", "60-62", "25;27". */
  houseNumber: string;
  city?: string;
}

export interface SourcePlace extends Named, Coordinates {
  /** From 0, a bus stop, to 1, a landmark. */
  importance: number;
}

export interface SourceLocality extends Named, Coordinates {
  kind: Locality['kind'];
}

interface SourceEntrance extends Coordinates {
  name?: string;
}

/** The input of the compiler, free of OpenStreetMap's tags and file format. */
export interface StreetSource {
  attribution: string;
  paths: SourcePath[];
  streetWays: SourceStreetWay[];
  addresses: SourceAddress[];
  places: SourcePlace[];
  localities: SourceLocality[];
  entrances: SourceEntrance[];
}

export function createEmptySource(attribution: string): StreetSource {
  return {
    attribution,
    paths: [],
    streetWays: [],
    addresses: [],
    places: [],
    localities: [],
    entrances: [],
  };
}
