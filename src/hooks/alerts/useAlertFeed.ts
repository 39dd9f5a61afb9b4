import type { AlertFeed } from '@bora/core';
import { useSnapshot } from '@/hooks/feed/useSnapshot';

/** The latest snapshots, which may be stale: the alert rules check their age. */
export function useAlertFeed(): AlertFeed {
  return {
    arrivals: useSnapshot('arrivals') ?? { updatedAt: null, arrivals: [] },
    status: useSnapshot('status') ?? { updatedAt: null, lines: [], notices: [] },
  };
}
