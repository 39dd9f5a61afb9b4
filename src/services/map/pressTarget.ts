import { calculateDistanceMeters, type Coordinates } from '@bora/core';
import type { Feature } from 'geojson';
import { MIN_TOUCH_SIZE } from '@/constants/theme';

export type PressTarget =
  { kind: 'station'; stationId: string } | { kind: 'train'; trainId: string };

export interface PressCandidate {
  target: PressTarget;
  distance: number;
}

export const PRESS_RADIUS_POINTS = MIN_TOUCH_SIZE / 2;
const DIRECT_HIT_RADIUS_POINTS = 2;

type ScreenPoint = [x: number, y: number];

interface MapPress {
  screenPoint: ScreenPoint;
  coordinates: Coordinates;
  queryFeatures: (box: [ScreenPoint, ScreenPoint]) => Feature[] | Promise<Feature[]>;
}

/** The earlier candidate wins a tie. */
export function selectNearestTarget(candidates: PressCandidate[]): PressTarget | null {
  const [nearest] = [...candidates].sort((left, right) => left.distance - right.distance);
  return nearest?.target ?? null;
}

function parseTarget({ properties }: Feature): PressTarget | null {
  const { trainId, stationId }: Record<string, unknown> = properties ?? {};
  if (typeof trainId === 'string') return { kind: 'train', trainId };
  return typeof stationId === 'string' ? { kind: 'station', stationId } : null;
}

async function queryCandidates(press: MapPress, radius: number): Promise<PressCandidate[]> {
  const [x, y] = press.screenPoint;
  const features = await press.queryFeatures([
    [x - radius, y - radius],
    [x + radius, y + radius],
  ]);
  return features.flatMap((feature) => {
    const target = parseTarget(feature);
    if (!target || feature.geometry.type !== 'Point') return [];
    const [lon, lat] = feature.geometry.coordinates as [number, number];
    return [{ target, distance: calculateDistanceMeters(press.coordinates, { lat, lon }) }];
  });
}

/** What is drawn directly under the press, trains first; otherwise the nearest within reach. */
export async function findPressTarget(press: MapPress): Promise<PressTarget | null> {
  const directHits = await queryCandidates(press, DIRECT_HIT_RADIUS_POINTS);
  return (
    selectNearestTarget(directHits.filter(({ target }) => target.kind === 'train')) ??
    selectNearestTarget(directHits) ??
    selectNearestTarget(await queryCandidates(press, PRESS_RADIUS_POINTS))
  );
}
