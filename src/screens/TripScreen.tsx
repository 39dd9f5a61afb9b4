import type { Route } from '@bora/core';
import { useNavigation } from '@react-navigation/native';
import { FeedBanner } from '@/components/common/FeedBanner';
import { StorageBanner } from '@/components/common/StorageBanner';
import { MapSheet } from '@/components/trip/MapSheet';
import { PlaceShortcuts } from '@/components/trip/PlaceShortcuts';
import { ResultsSkeleton } from '@/components/trip/ResultsSkeleton';
import { TripFields } from '@/components/trip/TripFields';
import { TripMap } from '@/components/trip/TripMap';
import { TripProblem } from '@/components/trip/TripProblem';
import { TripResults } from '@/components/trip/TripResults';
import { TripTimeOptions } from '@/components/trip/TripTimeOptions';
import { useRouteSelection } from '@/hooks/trip/useRouteSelection';
import { useTripLink } from '@/hooks/trip/useTripLink';
import { useTripPlace } from '@/hooks/trip/useTripPlace';
import { useTripPlan } from '@/hooks/trip/useTripPlan';
import { useBottomInset } from '@/hooks/useBottomInset';
import { storeRoute } from '@/stores/routesStore';
import { updateTrip, useTripStore } from '@/stores/tripStore';

const SHEET_HEIGHT_RATIO = 0.6;

export function TripScreen() {
  useTripLink();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const trip = useTripStore();
  const from = useTripPlace('from');
  const to = useTripPlace('to');
  const plan = useTripPlan(from, to);
  const selection = useRouteSelection(plan);

  function openRoute(route: Route) {
    if (from && to)
      navigation.navigate('RouteDetail', { routeId: storeRoute({ route, from, to }) });
  }

  function renderContent() {
    if (!to) return <PlaceShortcuts onSelect={(place) => updateTrip({ to: place })} />;
    if (!from) return <TripProblem problem="noStart" />;
    if (!plan) return <ResultsSkeleton />;
    return <TripResults plan={plan} selection={selection} onOpenRoute={openRoute} />;
  }

  return (
    <MapSheet
      defaultHeightRatio={SHEET_HEIGHT_RATIO}
      bottomInset={bottomInset}
      contentKey={trip}
      renderMap={(sheetHeight) => (
        <TripMap
          route={selection.selectedRoute}
          walkPolyline={plan?.fasterWalk?.polyline}
          from={from}
          to={to}
          bottomInset={sheetHeight}
        />
      )}
    >
      <TripFields />
      <TripTimeOptions />
      <FeedBanner snapshotName="arrivals" />
      <StorageBanner />
      {renderContent()}
    </MapSheet>
  );
}
