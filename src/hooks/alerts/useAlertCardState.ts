import { useFeedState } from '@/hooks/feed/useFeedState';
import { useClockValue } from '@/hooks/useClockValue';
import { getAlertCardState, type AlertCardState } from '@/services/alerts/alertCardState';
import type { StoredAlert } from '@/services/alerts/storedAlert';
import { useAlertFeed } from './useAlertFeed';

export function useAlertCardState(alert: StoredAlert): AlertCardState | null {
  const feed = useAlertFeed();
  const isFeedLive = useFeedState('arrivals') === 'live';
  return useClockValue((nowMs) => getAlertCardState(alert, { feed, isFeedLive, nowMs }));
}
