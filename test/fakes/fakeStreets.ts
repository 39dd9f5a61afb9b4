import {
  estimateStraightLineRoute,
  normalizeText,
  type AddressMatch,
  type Geocoder,
  type Router,
} from '@bora/core';

export const TEST_ADDRESS: AddressMatch = {
  label: 'Avenida Almirante Reis 100',
  neighbourhood: 'Arroios',
  precision: 'exact',
  lat: 38.7293,
  lon: -9.1345,
};

/** A `Router` and a `Geocoder`. Tests assign to `walkSeconds` by station id, and to `addresses`. */
export function createFakeStreets() {
  const router: Router = {
    calculateWalkingRoute: async (from, to) => estimateStraightLineRoute(from, to),
    calculateStationRoutes: jest.fn(async (from, stations) =>
      stations.map((station) => {
        const route = estimateStraightLineRoute(from, station);
        return {
          ...route,
          stationId: station.id,
          entranceName: 'Avenida Almirante Reis',
          durationSeconds: streets.walkSeconds[station.id] ?? route.durationSeconds,
        };
      }),
    ),
  };
  const geocoder: Geocoder = {
    findAddresses: async (query) =>
      streets.addresses.filter(({ label }) => normalizeText(label).includes(normalizeText(query))),
  };
  const streets = {
    walkSeconds: { AM: 420 } as Record<string, number>,
    addresses: [TEST_ADDRESS],
    router,
    geocoder,
  };
  return streets;
}
