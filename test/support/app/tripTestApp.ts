import { screen } from '@testing-library/react-native';
import { POLL_INTERVALS_MS } from '@/hooks/feed/useSnapshot';
import { advanceTime, createTestApp } from './testApp';
import { buildTrainArrivals } from '../tripBuilders';

export const TRIP_URL = 'bora://trip?to=CS';

/** The rider is 7 min from Alameda, where trains to Cais do Sodré call at 08:12 and 08:20. */
export function createTripTestApp() {
  const app = createTestApp();
  app.relay.feed.arrivals = [
    ...buildTrainArrivals({ etaSeconds: 600 }),
    ...buildTrainArrivals({ trainId: '22C', etaSeconds: 1080 }),
  ];
  // Areeiro is upstream and lists no train, so it would offer scheduled ones.
  app.streets.walkSeconds.AE = 3000;
  return app;
}

export function getResultCards() {
  return screen.queryAllByRole('button', { name: /leaving at/ });
}

export function waitForPoll() {
  return advanceTime(POLL_INTERVALS_MS.arrivals + 100);
}
