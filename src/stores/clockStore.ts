import { create } from 'zustand';
import { getNowMs } from '@/services/relay/serverClock';

export const TICK_INTERVAL_MS = 1000;

export const useClockStore = create(() => ({ nowMs: getNowMs() }));

export function tickClock(): void {
  useClockStore.setState({ nowMs: getNowMs() });
}

/** Ticks ahead of schedule when a reply has moved the relay's clock by more than a tick's lag. */
export function correctClockDrift(): void {
  const driftMs = Math.abs(getNowMs() - useClockStore.getState().nowMs);
  if (driftMs > 2 * TICK_INTERVAL_MS) tickClock();
}
