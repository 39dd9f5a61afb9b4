import type { Coordinates } from '@bora/core';
import { View } from 'react-native';

interface RouteMapProps {
  rides: { directionId: string; fromStationId: string; toStationId: string }[];
  walkPolylines: string[];
  from: Coordinates | null;
  to: Coordinates | null;
  bottomInset: number;
}

export function RouteMap({ bottomInset }: RouteMapProps) {
  return <View style={{ position: 'absolute', inset: 0, bottom: bottomInset }} />;
}
