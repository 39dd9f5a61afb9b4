import { calculateDistanceMeters, decodePolyline } from '@bora/core';
import type { TFunction } from 'i18next';

/** "450 m" or "1.2 km" */
export function formatWalkDistance(t: TFunction, polyline: string): string {
  const points = decodePolyline(polyline);
  const lengthMeters = points
    .slice(1)
    .reduce((sum, point, index) => sum + calculateDistanceMeters(points[index]!, point), 0);
  const meters = Math.round(lengthMeters / 10) * 10;
  return meters < 1000
    ? t('map.walk.meters', { meters })
    : t('map.walk.kilometers', { kilometers: Math.round(meters / 100) / 10 });
}
