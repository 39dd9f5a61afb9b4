import type { Coordinates, Route } from '@bora/core';
import { RouteMap } from '@/components/map/RouteMap';

interface TripMapProps {
  route: Route | null;
  /** Drawn when there is no `route`. */
  walkPolyline?: string;
  from: Coordinates | null;
  to: Coordinates | null;
  bottomInset: number;
}

export function TripMap({ route, walkPolyline, ...mapProps }: TripMapProps) {
  if (!route) {
    return <RouteMap rides={[]} walkPolylines={walkPolyline ? [walkPolyline] : []} {...mapProps} />;
  }
  const rides = route.legs
    .filter((leg) => leg.type === 'ride')
    .map(({ directionId, fromId, toId }) => ({
      directionId,
      fromStationId: fromId,
      toStationId: toId,
    }));
  const walkPolylines = route.legs.flatMap((leg) =>
    leg.type === 'walk' && leg.seconds > 0 ? leg.walk.polyline : [],
  );
  return <RouteMap rides={rides} walkPolylines={walkPolylines} {...mapProps} />;
}
