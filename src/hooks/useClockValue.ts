import { useShallow } from 'zustand/react/shallow';
import { useClockStore } from '@/stores/clockStore';

/**
 * Derives a value from the shared one-second tick on the relay's clock.
 * The component re-renders only when the result changes by shallow comparison.
 */
export function useClockValue<Value>(selectValue: (nowMs: number) => Value): Value {
  return useClockStore(useShallow(({ nowMs }) => selectValue(nowMs)));
}
