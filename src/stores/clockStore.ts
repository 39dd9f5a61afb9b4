import { create } from 'zustand';
import { getNowMs } from '@/services/relay/serverClock';

export const useClockStore = create(() => ({ nowMs: getNowMs() }));

export function tickClock(): void {
  useClockStore.setState({ nowMs: getNowMs() });
}
