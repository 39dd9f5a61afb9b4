import { calculateDistanceMeters, type Coordinates, type Origin } from '@bora/core';
import type { MapPin } from './overlayFeatures';

const SAME_POINT_METERS = 30;

interface RouteEnds {
  from: Coordinates | null;
  to: Coordinates | null;
}

/** The start gets no pin when the rider's dot already marks it. */
export function buildRoutePins({ from, to }: RouteEnds, origin: Origin | null): MapPin[] {
  const pins: MapPin[] = [];
  const isAtRider =
    from && origin?.mode === 'gps' && calculateDistanceMeters(from, origin) < SAME_POINT_METERS;
  if (from && !isAtRider) pins.push({ lat: from.lat, lon: from.lon, image: 'originPin' });
  if (to) pins.push({ lat: to.lat, lon: to.lon, image: 'destinationPin' });
  return pins;
}
