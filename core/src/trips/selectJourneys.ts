import { getEndMs, getRideLineId, listRideStationIds, type Journey } from './journey';

const MAX_ROUTE_COUNT = 3;
/** How much slower than the best journey an alternative may be. */
const MAX_ALTERNATIVE_DELAY_MS = 12 * 60_000;
/** Each ride beyond the best journey's count uses this much of that allowance. */
const EXTRA_RIDE_PENALTY_MS = 6 * 60_000;
/** Each second of walking beyond the best journey's uses this much of it. */
const EXTRA_WALK_PENALTY_MS = 1000;
/** A slower journey that only adds rides to another must save this much walking. */
const MIN_WALK_SAVING_SECONDS = 300;

function getWalkSeconds({ accessWalk, egressWalk }: Journey): number {
  return accessWalk.seconds + egressWalk.seconds;
}

/** Orders journeys of equal cost: a transfer beats a much longer walk to the same train. */
function calculateEffortSeconds(journey: Journey): number {
  return getWalkSeconds(journey) + journey.rides.length * MIN_WALK_SAVING_SECONDS;
}

function hasRepeatedStation({ accessWalk, rides }: Journey): boolean {
  const laterStationIds = rides.flatMap((ride) => listRideStationIds(ride).slice(1));
  return new Set([accessWalk.stationId, ...laterStationIds]).size <= laterStationIds.length;
}

/** True when `journey` rides every line of `betterJourney` and offers nothing in return. */
function isRedundant(journey: Journey, betterJourney: Journey): boolean {
  const lineIds = journey.rides.map(getRideLineId);
  if (!betterJourney.rides.every((ride) => lineIds.includes(getRideLineId(ride)))) return false;
  return (
    journey.rides.length === betterJourney.rides.length ||
    getWalkSeconds(betterJourney) - getWalkSeconds(journey) < MIN_WALK_SAVING_SECONDS
  );
}

function calculatePenaltyMs(journey: Journey, bestJourney: Journey): number {
  const extraRideCount = Math.max(0, journey.rides.length - bestJourney.rides.length);
  const extraWalkSeconds = Math.max(0, getWalkSeconds(journey) - getWalkSeconds(bestJourney));
  return extraRideCount * EXTRA_RIDE_PENALTY_MS + extraWalkSeconds * EXTRA_WALK_PENALTY_MS;
}

/** The cheapest journey by `getCostMs`, then the alternatives that a rider would consider. */
export function selectJourneys(
  journeys: Journey[],
  getCostMs: (journey: Journey) => number,
): Journey[] {
  const [bestJourney, ...alternatives] = journeys
    .filter((journey) => !hasRepeatedStation(journey))
    .sort(
      (left, right) =>
        getCostMs(left) - getCostMs(right) ||
        calculateEffortSeconds(left) - calculateEffortSeconds(right) ||
        getEndMs(left) - getEndMs(right),
    );
  if (!bestJourney) return [];

  const selectedJourneys = [bestJourney];
  for (const journey of alternatives) {
    const delayMs = getCostMs(journey) - getCostMs(bestJourney);
    if (delayMs + calculatePenaltyMs(journey, bestJourney) >= MAX_ALTERNATIVE_DELAY_MS) continue;
    if (selectedJourneys.some((selected) => isRedundant(journey, selected))) continue;
    selectedJourneys.push(journey);
  }
  return selectedJourneys.slice(0, MAX_ROUTE_COUNT);
}
