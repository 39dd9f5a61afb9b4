import { calculateLeaveTime, type LeadTime } from '../alerts/leaveTime';
import { DEFAULT_BUFFER_SECONDS, type WalkEstimate } from '../models';
import { findSectionDeparture, type RideSection } from './departures';
import type { Departure } from './directionService';

export const TRANSFER_SECONDS = 180;

export interface Ride {
  section: RideSection;
  departure: Departure;
  endMs: number;
}

/** The search's form of a route; `buildRoute` expands it into legs. */
export interface Journey {
  accessWalk: WalkEstimate;
  rides: Ride[];
  egressWalk: WalkEstimate;
}

/** The ride on the first train that runs `section` at or after `earliestMs`. */
export function findRide(section: RideSection, earliestMs: number): Ride | null {
  const departure = findSectionDeparture(section, earliestMs);
  if (!departure) return null;

  const { offsetSeconds } = section.service;
  const rideSeconds = offsetSeconds[section.toIndex]! - offsetSeconds[section.fromIndex]!;
  return { section, departure, endMs: departure.arrivalMs + rideSeconds * 1000 };
}

/** The last moment to start walking for the first train. */
export function getLatestStartMs({ accessWalk, rides }: Journey): number {
  return rides[0]!.departure.arrivalMs - accessWalk.seconds * 1000;
}

/** A rider who starts on the platform needs no buffer. */
export function getLeadTime({ seconds }: WalkEstimate): LeadTime {
  return { walkSeconds: seconds, bufferSeconds: seconds > 0 ? DEFAULT_BUFFER_SECONDS : 0 };
}

/** When to start walking to have the default buffer, or as much of it as `notBeforeMs` leaves. */
export function getBufferedStartMs({ accessWalk, rides }: Journey, notBeforeMs: number): number {
  const leaveAtMs = calculateLeaveTime(rides[0]!.departure.arrivalMs, getLeadTime(accessWalk));
  return Math.max(leaveAtMs, notBeforeMs);
}

export function getEndMs({ rides, egressWalk }: Journey): number {
  return rides.at(-1)!.endMs + egressWalk.seconds * 1000;
}

export function getRideLineId(ride: Ride): string {
  return ride.section.service.direction.lineId;
}

export function listRideStationIds({ section }: Ride): string[] {
  return section.service.direction.stationIds.slice(section.fromIndex, section.toIndex + 1);
}
