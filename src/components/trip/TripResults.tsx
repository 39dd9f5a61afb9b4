import type { Route } from '@bora/core';
import type { RouteSelection } from '@/hooks/trip/useRouteSelection';
import { playSelectionHaptic } from '@/services/haptics/hapticsService';
import { getRouteKey } from '@/services/trip/routeOrder';
import type { TripPlan } from '@/services/trip/tripPlan';
import { ObstacleBanner } from './ObstacleBanner';
import { RouteCard } from './RouteCard';
import { TripProblem } from './TripProblem';
import { WalkCard } from './WalkCard';

interface TripResultsProps {
  plan: TripPlan;
  selection: RouteSelection;
  onOpenRoute: (route: Route) => void;
}

/** Pressing a route draws it on the map; pressing the route that is drawn opens it. */
export function TripResults({ plan, selection, onOpenRoute }: TripResultsProps) {
  const { routes, selectedRoute, selectRoute } = selection;

  function showRouteOnMap(route: Route | null) {
    playSelectionHaptic();
    selectRoute(route);
  }

  return (
    <>
      {plan.obstacle && <ObstacleBanner obstacle={plan.obstacle} />}
      {plan.problem && <TripProblem problem={plan.problem} />}
      {plan.fasterWalk && (
        <WalkCard
          walk={plan.fasterWalk}
          isSelected={selectedRoute === null}
          onPress={() => showRouteOnMap(null)}
        />
      )}
      {routes.map((route, routeIndex) => (
        <RouteCard
          key={getRouteKey(route)}
          route={route}
          isLive={plan.isLive}
          isSelected={route === selectedRoute}
          hasBecomeBest={routeIndex > 0 && route === plan.routes[0]}
          onPress={() => (route === selectedRoute ? onOpenRoute(route) : showRouteOnMap(route))}
        />
      ))}
    </>
  );
}
