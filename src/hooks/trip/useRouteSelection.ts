import type { Route } from '@bora/core';
import { useState } from 'react';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { getRouteKey, mergeRouteOrder } from '@/services/trip/routeOrder';
import type { TripPlan } from '@/services/trip/tripPlan';
import { useTripStore } from '@/stores/tripStore';

export interface RouteSelection {
  /** The plan's routes in display order. */
  routes: Route[];
  /** Null when the direct walk is selected, or there is nothing to select. */
  selectedRoute: Route | null;
  selectRoute: (route: Route | null) => void;
}

/** Ranks again only for a new trip, a change of data source or a return to the screen. */
function useStableOrder(plan: TripPlan | null): Route[] {
  const trip = useTripStore();
  const isScreenActive = useIsScreenActive();
  const context = JSON.stringify([trip, plan?.isLive, isScreenActive]);
  const [order, setOrder] = useState({ context, keys: [] as string[] });

  const rankedRoutes = plan?.routes ?? [];
  const previousKeys = order.context === context ? order.keys : [];
  const keys = mergeRouteOrder(previousKeys, rankedRoutes.map(getRouteKey));
  if (order.context !== context || keys.join(' ') !== order.keys.join(' '))
    setOrder({ context, keys });
  return keys.flatMap((key) => rankedRoutes.filter((route) => getRouteKey(route) === key));
}

/** Keeps the order and the selection of live results, so that no card moves under a finger. */
export function useRouteSelection(plan: TripPlan | null): RouteSelection {
  const trip = useTripStore();
  const routes = useStableOrder(plan);
  const [choice, setChoice] = useState({ trip, key: null as string | null });

  const chosenRoute = routes.find(
    (route) => choice.trip === trip && getRouteKey(route) === choice.key,
  );
  const defaultRoute = plan?.fasterWalk ? null : routes[0];
  return {
    routes,
    selectedRoute: chosenRoute ?? defaultRoute ?? null,
    selectRoute: (route) => setChoice({ trip, key: route && getRouteKey(route) }),
  };
}
