import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Place } from '@/services/places/place';

export type TabParams = {
  Stations: undefined;
  Map: undefined;
  /** `from` and `to` are station ids; they come from deep links, so they may be unknown. */
  Trip: { from?: string; to?: string } | undefined;
  Status: undefined;
  Settings: undefined;
};

export interface AlertSetupParams {
  stationId: string;
  directionId: string;
  /** Omitted for "Later train". `trainId` is null when `arrivalMs` comes from headways. */
  departure?: { trainId: string | null; arrivalMs: number };
  /** Where the walk starts; defaults to the rider's origin. */
  walkOrigin?: Place;
  /** The stored route that the notification reopens. */
  routeId?: string;
}

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `stationId` may come from a deep link, so it may be unknown. */
  StationDetail: { stationId: string; firstDirectionId?: string };
  StationWalk: { stationId: string };
  TrainList: undefined;
  RouteDetail: { routeId: string };
  TripPlaceSearch: { field: 'from' | 'to' | 'home' | 'work' };
  AlertSetup: AlertSetupParams;
  AlertOrigin: AlertSetupParams;
  AddressSearch: undefined;
  WalkingPace: undefined;
  DeleteData: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
