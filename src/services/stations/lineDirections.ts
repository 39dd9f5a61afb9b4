import type { Direction } from '@bora/core';
import { network } from '@/constants/network';

export function getLineDirections(lineId: string): Direction[] {
  return network.directions.filter((direction) => direction.lineId === lineId);
}

/** The line's stations, in the order of its first direction. */
export function getLineStationIds(lineId: string): string[] {
  return getLineDirections(lineId)[0]?.stationIds ?? [];
}
