import type { LineState } from '@bora/core';
import { useSnapshot } from './useSnapshot';

/** The last known state of the line; undefined before the first status. */
export function useLineState(lineId: string): LineState | undefined {
  return useSnapshot('status', ({ lines }) => lines.find((line) => line.id === lineId)?.state);
}
