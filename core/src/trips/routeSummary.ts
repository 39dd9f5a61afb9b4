import { calculateLeaveTime, type LeadTime } from '../alerts/leaveTime';
import type { RideLeg, Route, WalkLeg } from '../models';
import { getLeadTime } from './journey';

export interface RouteSummary {
  accessLeg: WalkLeg;
  egressLeg: WalkLeg;
  rides: RideLeg[];
  firstRide: RideLeg;
  walkSeconds: number;
  /** The access walk with the default buffer. */
  leadTime: LeadTime;
  /** When to leave for the first train by `leadTime`; never before the route's `startMs`. */
  leaveAtMs: number;
  hasScheduledTrain: boolean;
  rideTimeSource: 'measured' | 'mixed' | 'scheduled';
}

function getRideTimeSource(rides: RideLeg[]): RouteSummary['rideTimeSource'] {
  if (rides.every((ride) => ride.measuredSegmentCount === 0)) return 'scheduled';
  const isFullyMeasured = rides.every(
    (ride) => ride.measuredSegmentCount === ride.stationIds.length - 1,
  );
  return isFullyMeasured ? 'measured' : 'mixed';
}

export function summarizeRoute({ legs, startMs }: Route): RouteSummary {
  const [accessLeg, egressLeg] = legs.filter((leg) => leg.type === 'walk');
  const rides = legs.filter((leg) => leg.type === 'ride');
  const [firstRide] = rides;
  if (!accessLeg || !egressLeg || !firstRide) {
    const legTypes = legs.map(({ type }) => type).join(', ');
    throw new Error(`legs must hold two walks and at least one ride, received [${legTypes}]`);
  }

  const leadTime = getLeadTime(accessLeg.walk);
  return {
    accessLeg,
    egressLeg,
    rides,
    firstRide,
    walkSeconds: accessLeg.seconds + egressLeg.seconds,
    leadTime,
    leaveAtMs: Math.max(startMs, calculateLeaveTime(firstRide.startMs, leadTime)),
    hasScheduledTrain: rides.some(({ source }) => source === 'scheduled'),
    rideTimeSource: getRideTimeSource(rides),
  };
}
