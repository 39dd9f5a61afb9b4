import { create } from 'zustand';
import type { Place } from '@/services/places/place';
import type { TripTime } from '@/services/trip/tripTime';

/** `origin` follows the rider's current origin. */
export type TripEndpoint = Place | 'origin' | null;

interface TripState {
  from: TripEndpoint;
  to: TripEndpoint;
  time: TripTime;
}

/** The Trip tab's form. It is not saved: each launch starts with an empty trip. */
export const useTripStore = create<TripState>()(() => ({
  from: 'origin',
  to: null,
  time: { mode: 'now' },
}));

export function updateTrip(changes: Partial<TripState>): void {
  useTripStore.setState(changes);
}

export function swapTripEndpoints(): void {
  useTripStore.setState(({ from, to }) => ({ from: to, to: from }));
}

export function resetTrip(): void {
  useTripStore.setState(useTripStore.getInitialState());
}
