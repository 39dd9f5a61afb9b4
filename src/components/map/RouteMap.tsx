import { decodePolyline, type Coordinates } from '@bora/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';
import { useOrigin } from '@/hooks/origin/useOrigin';
import { calculateBounds } from '@/services/map/camera';
import { buildRoutePins } from '@/services/map/routePins';
import {
  buildRouteGeometry,
  buildWalkGeometry,
  getNetworkGeometry,
  listLinePoints,
  type Ride,
} from '@/services/map/trackGeometry';
import { MapCanvas } from './MapCanvas';

const MIN_VIEW_RADIUS_METERS = 150;
/** Leaves room for a label beside the outermost station. */
const SIDE_PADDING = 88;

interface RouteMapProps {
  rides: Ride[];
  walkPolylines: string[];
  from: Coordinates | null;
  to: Coordinates | null;
  /** The height that a sheet or panel covers. */
  bottomInset: number;
}

function buildDrawing(key: string, rides: Ride[], walkPolylines: string[]) {
  const walks = walkPolylines.map(decodePolyline).filter((points) => points.length > 0);
  if (rides.length > 0) {
    const geometry = buildRouteGeometry(rides, walks);
    return { key, geometry, framedPoints: listLinePoints(geometry) };
  }
  if (walks.length > 0) {
    return { key, geometry: buildWalkGeometry(walks), framedPoints: walks.flat() };
  }
  // Above a sheet, the whole network would be too small for its labels.
  const geometry = getNetworkGeometry();
  const framedPoints = geometry.stations.filter(({ kind }) => kind === 'interchange');
  return { key, geometry, framedPoints };
}

/** Fills its parent and keeps the route in view above `bottomInset`. */
export function RouteMap({ rides, walkPolylines, from, to, bottomInset }: RouteMapProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const origin = useOrigin();

  // Live results pass new arrays for the same route, so the drawing is cached by value.
  const rideKeys = rides.map((ride) => [ride.directionId, ride.fromStationId, ride.toStationId]);
  const drawingKey = JSON.stringify([rideKeys, walkPolylines]);
  const [drawing, setDrawing] = useState(() => buildDrawing(drawingKey, rides, walkPolylines));
  if (drawing.key !== drawingKey) setDrawing(buildDrawing(drawingKey, rides, walkPolylines));

  const pins = buildRoutePins({ from, to }, origin);
  const framedPins = rides.length > 0 ? [] : pins;
  const hasRoute = rides.length > 0 || walkPolylines.length > 0;
  return (
    <MapCanvas
      label={t(hasRoute ? 'map.routeLabel' : 'map.networkLabel')}
      geometry={drawing.geometry}
      pins={pins}
      isRoute={rides.length > 0}
      bottomInset={bottomInset}
      camera={{
        // A route's walks and pins change as the rider moves, which must not undo their panning.
        key: JSON.stringify([rideKeys, walkPolylines.length, framedPins, bottomInset]),
        bounds: calculateBounds(
          to ? [...drawing.framedPoints, to] : drawing.framedPoints,
          MIN_VIEW_RADIUS_METERS,
        ),
        padding: {
          top: insets.top + spacing.xxxl,
          bottom: bottomInset + spacing.xxl,
          left: SIDE_PADDING,
          right: SIDE_PADDING,
        },
      }}
    />
  );
}
