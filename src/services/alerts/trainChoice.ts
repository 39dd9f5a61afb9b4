import {
  calculateTrainArrivalTime,
  createConditionsLookup,
  findNextDeparture,
  getFreshArrivals,
  getServiceWindow,
  type AlertFeed,
  type Departure,
  type LeadTime,
  type Line,
  type PlatformConditions,
  type ServiceWindow,
} from '@bora/core';
import { network } from '@/constants/network';
import { isShortTurn } from '@/services/departures/visibleArrivals';
import { findLiveTrain, isSameTrainStop, type TrainStop } from './trainStop';

/** The next reachable train leaves the rider at least this long to set the alert. */
const SETUP_MARGIN_MS = 30_000;
const HALF_HOUR_MS = 30 * 60 * 1000;

export type TrainChoice =
  | { kind: 'departure'; trainId: string | null; arrivalMs: number }
  | { kind: 'nextReachable' }
  | { kind: 'time'; timeMs: number };

export interface TrainChoiceQuery {
  stationId: string;
  directionId: string;
  choice: TrainChoice;
  leadTime: LeadTime;
  feed: AlertFeed;
  /** Trains that already have an alert, which a search for a later train skips. */
  excludedStops: TrainStop[];
  nowMs: number;
}

export interface ChosenTrain extends Omit<Departure, 'source'> {
  /** `lastKnown` is a real train that fresh data no longer shows. */
  timeSource: 'live' | 'lastKnown' | 'estimate';
}

export type TrainChoiceProblem =
  { kind: 'noTrains' } | ({ kind: 'outsideServiceHours' } & ServiceWindow);

type TrainChoiceResult = { kind: 'found'; train: ChosenTrain } | TrainChoiceProblem;

/** The time field's initial value: the first half hour that is at least 30 min away. */
export function createTimeChoice(nowMs: number): TrainChoice {
  return { kind: 'time', timeMs: (Math.ceil(nowMs / HALF_HOUR_MS) + 1) * HALF_HOUR_MS };
}

function resolveDeparture(stop: TrainStop, conditions: PlatformConditions): ChosenTrain {
  const liveTrain = stop.trainId === null ? undefined : findLiveTrain(stop, conditions);
  const { trainId, arrivalMs } = liveTrain ?? stop;
  if (liveTrain) {
    return { trainId, arrivalMs, destinationId: liveTrain.destinationId, timeSource: 'live' };
  }
  const timeSource = trainId === null ? 'estimate' : 'lastKnown';
  return { trainId, arrivalMs, destinationId: conditions.terminusStationId, timeSource };
}

/** The first train from `earliestMs` on that runs to the terminus and has no alert yet. */
function findLaterTrain(
  query: TrainChoiceQuery,
  earliestMs: number,
  lines: Line[],
): TrainChoiceResult {
  const { stationId, directionId, feed, excludedStops, nowMs } = query;
  const arrivals = getFreshArrivals(feed.arrivals, nowMs);
  const platform = { stationId, directionId };
  const departure = findNextDeparture({ ...platform, network, lines, arrivals, earliestMs });
  if (!departure) return { kind: 'noTrains' };

  const { source, ...train } = departure;
  const hasAlert = excludedStops.some((stop) => isSameTrainStop(stop, { ...platform, ...train }));
  if (hasAlert || isShortTurn({ directionId, ...train })) {
    return findLaterTrain(query, train.arrivalMs + 1000, lines);
  }

  const timeSource = source === 'scheduled' ? 'estimate' : 'live';
  return { kind: 'found', train: { ...train, timeSource } };
}

function findTrainAtTime(query: TrainChoiceQuery, timeMs: number): TrainChoiceResult {
  // The line's state now says nothing about a later time.
  const result = findLaterTrain(query, timeMs, []);
  // A live train outranks the timetable's service hours.
  if (result.kind === 'found' && result.train.timeSource === 'live') return result;

  const serviceWindow = getServiceWindow(network, query.stationId, query.directionId, timeMs);
  const isInService = timeMs >= serviceWindow.firstTrainMs;
  return isInService ? result : { kind: 'outsideServiceHours', ...serviceWindow };
}

export function resolveTrainChoice(query: TrainChoiceQuery): TrainChoiceResult {
  const { stationId, directionId, choice, leadTime, feed, nowMs } = query;
  if (choice.kind === 'time') return findTrainAtTime(query, choice.timeMs);

  const conditions = createConditionsLookup(network, feed, nowMs)(query);
  if (!conditions || conditions.lineState === 'closed') return { kind: 'noTrains' };
  if (choice.kind === 'departure') {
    const train = resolveDeparture({ stationId, directionId, ...choice }, conditions);
    return { kind: 'found', train };
  }

  // `conditions` counts the night closure as normal, so that the first train can be chosen.
  const lines = conditions.lineState === 'normal' ? [] : feed.status.lines;
  return findLaterTrain(query, calculateTrainArrivalTime(nowMs + SETUP_MARGIN_MS, leadTime), lines);
}
