import { estimateNextDepartureMs, findDirection, getHeadwaySeconds } from '../network';
import {
  buildDirectionService,
  type Departure,
  type DirectionService,
  type TransitData,
} from './directionService';

/** A part of one direction, as indexes into its `stationIds`. */
export interface RideSection {
  service: DirectionService;
  fromIndex: number;
  toIndex: number;
}

export interface NextDepartureQuery extends TransitData {
  stationId: string;
  directionId: string;
  earliestMs: number;
}

/** On a disrupted line, a platform with no live times may lie in an interrupted section. */
function isSectionRunning({ service, fromIndex, toIndex }: RideSection): boolean {
  if (service.lineState !== 'disrupted') return service.lineState === 'normal';
  return service.liveDepartures
    .slice(fromIndex, toIndex)
    .every((departures) => departures.some(({ source }) => source === 'listed'));
}

function estimateDeparture({ service, fromIndex }: RideSection, earliestMs: number): Departure {
  const { network, direction, liveDepartures } = service;
  const stationId = direction.stationIds[fromIndex]!;
  const lastLiveMs = liveDepartures[fromIndex]!.at(-1)?.arrivalMs;

  let notBeforeMs = earliestMs;
  if (lastLiveMs !== undefined) {
    // A scheduled train within half a headway of the last live one is that same train.
    const headwaySeconds = getHeadwaySeconds(network, stationId, direction.id, lastLiveMs) ?? 0;
    notBeforeMs = Math.max(earliestMs, lastLiveMs + (headwaySeconds * 1000) / 2);
  }
  return {
    trainId: null,
    arrivalMs: estimateNextDepartureMs(network, stationId, direction.id, notBeforeMs),
    destinationId: direction.terminusStationId,
    source: 'scheduled',
  };
}

/** The first train at or after `earliestMs` that runs the whole of `section`. */
export function findSectionDeparture(section: RideSection, earliestMs: number): Departure | null {
  if (!isSectionRunning(section)) return null;

  const { direction, liveDepartures } = section.service;
  const liveDeparture = liveDepartures[section.fromIndex]!.find(
    ({ arrivalMs, destinationId }) =>
      arrivalMs >= earliestMs && direction.stationIds.indexOf(destinationId) >= section.toIndex,
  );
  return liveDeparture ?? estimateDeparture(section, earliestMs);
}

/**
 * The first train at or after `earliestMs`: listed, else projected, else scheduled (after the last
 * train, the next day's first). Null where the direction cannot be boarded, the line is closed, or
 * it is disrupted and shows no live times.
 */
export function findNextDeparture(query: NextDepartureQuery): Departure | null {
  const direction = findDirection(query.network, query.directionId);
  const fromIndex = direction?.stationIds.slice(0, -1).indexOf(query.stationId) ?? -1;
  if (!direction || fromIndex === -1) return null;

  const service = buildDirectionService(query, direction);
  return findSectionDeparture({ service, fromIndex, toIndex: fromIndex + 1 }, query.earliestMs);
}
