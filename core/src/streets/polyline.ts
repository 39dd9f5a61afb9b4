import polylineCodec from '@mapbox/polyline';
import type { Coordinates } from '../geo/distance';

export function encodePolyline(points: Coordinates[]): string {
  return polylineCodec.encode(points.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(polyline: string): Coordinates[] {
  return polylineCodec.decode(polyline).map(([lat, lon]) => ({ lat, lon }));
}
