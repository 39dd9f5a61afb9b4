export { findNextDeparture, type NextDepartureQuery } from './departures';
export type { Departure, TransitData } from './directionService';
export { planTrip, type TripQuery } from './planTrip';
export * from './retimeRoute';
export * from './routeSummary';
export * from './tripOutcome';
