import type { WalkEstimate } from '../models';
import { getStation } from '../network';
import type { RideSection } from './departures';
import { buildDirectionServices, type TransitData } from './directionService';

export interface TripWalks {
  /** From the origin to each station within walking range. */
  accessWalks: WalkEstimate[];
  /** Between the destination and each station within walking range. */
  egressWalks: WalkEstimate[];
}

export interface SearchGraph extends TripWalks {
  /** The sections that start at each station. */
  sectionsByStationId: Map<string, RideSection[]>;
}

/** Rides start at an access station or interchange and end at an interchange or egress station. */
export function buildSearchGraph(query: TransitData & TripWalks): SearchGraph {
  const { network, accessWalks, egressWalks } = query;
  const accessStationIds = new Set(accessWalks.map(({ stationId }) => stationId));
  const egressStationIds = new Set(egressWalks.map(({ stationId }) => stationId));
  const sectionsByStationId = new Map<string, RideSection[]>();

  for (const service of buildDirectionServices(query)) {
    const { stationIds } = service.direction;
    const fromIndexes: number[] = [];
    const toIndexes: number[] = [];
    stationIds.forEach((stationId, stationIndex) => {
      const isInterchange = getStation(network, stationId).lineIds.length > 1;
      if (isInterchange || accessStationIds.has(stationId)) fromIndexes.push(stationIndex);
      if (isInterchange || egressStationIds.has(stationId)) toIndexes.push(stationIndex);
    });

    for (const fromIndex of fromIndexes) {
      const stationId = stationIds[fromIndex]!;
      const sections = sectionsByStationId.get(stationId) ?? [];
      for (const toIndex of toIndexes) {
        if (toIndex > fromIndex) sections.push({ service, fromIndex, toIndex });
      }
      sectionsByStationId.set(stationId, sections);
    }
  }
  return { accessWalks, egressWalks, sectionsByStationId };
}
