import {
  findDirection,
  routeSchema,
  summarizeRoute,
  TRAIN_MATCH_TOLERANCE_MS,
  type Route,
} from '@bora/core';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { network } from '@/constants/network';
import { placeSchema } from '@/services/places/place';
import { createPersistedStore } from './createPersistedStore';

const MAX_PINNED_ROUTE_COUNT = 20;

/** False for a route that an app version with another network stored. */
function isOnNetwork({ legs }: Route): boolean {
  const rides = legs.filter((leg) => leg.type === 'ride');
  return (
    rides.length > 0 &&
    rides.every(({ directionId, stationIds }) =>
      stationIds.every((id) => findDirection(network, directionId)?.stationIds.includes(id)),
    )
  );
}

const storedRouteSchema = z.object({
  id: z.string(),
  route: routeSchema.refine(isOnNetwork),
  from: placeSchema,
  to: placeSchema,
  /** An alert may refer to a pinned route, so opening another route does not remove it. */
  isPinned: z.boolean(),
  /** True when a line of the route stopped running after it was planned. */
  isInterrupted: z.boolean(),
});
export type StoredRoute = z.infer<typeof storedRouteSchema>;

/** Route detail reads from here, so that a route stays readable offline and after a restart. */
export const useRoutesStore = createPersistedStore({
  name: 'routes',
  version: 1,
  schema: z.object({ routes: z.array(storedRouteSchema) }),
  createInitialState: () => ({ routes: [] }),
});

function isSameDeparture(left: Route, right: Route): boolean {
  const gapMs = summarizeRoute(left).firstRide.startMs - summarizeRoute(right).firstRide.startMs;
  return left.id === right.id && Math.abs(gapMs) <= TRAIN_MATCH_TOLERANCE_MS;
}

/** The pinned copy of `route`: the same path on the same train. */
export function findPinnedRoute(routes: StoredRoute[], route: Route): StoredRoute | undefined {
  return routes.find((stored) => stored.isPinned && isSameDeparture(stored.route, route));
}

export function updateStoredRoute(id: string, changes: Partial<StoredRoute>): void {
  useRoutesStore.setState(({ routes }) => ({
    routes: routes.map((stored) => (stored.id === id ? { ...stored, ...changes } : stored)),
  }));
}

/** Returns the stored route's id, which is reused for the same path on the same train. */
export function storeRoute(trip: Pick<StoredRoute, 'route' | 'from' | 'to'>): string {
  const pinnedRoutes = useRoutesStore.getState().routes.filter(({ isPinned }) => isPinned);
  const existingRoute = findPinnedRoute(pinnedRoutes, trip.route);
  if (existingRoute) {
    updateStoredRoute(existingRoute.id, trip);
    return existingRoute.id;
  }

  const newRoute = { ...trip, id: randomUUID(), isPinned: false, isInterrupted: false };
  useRoutesStore.setState({ routes: [newRoute, ...pinnedRoutes.slice(0, MAX_PINNED_ROUTE_COUNT)] });
  return newRoute.id;
}
