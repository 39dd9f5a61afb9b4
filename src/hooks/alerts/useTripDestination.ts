import { useRoutesStore } from '@/stores/routesStore';

/** The label of the place where a stored route ends. */
export function useTripDestination(routeId: string | null | undefined): string | undefined {
  return useRoutesStore(({ routes }) => routes.find(({ id }) => id === routeId)?.to.label);
}
