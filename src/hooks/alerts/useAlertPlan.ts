import { useIsOriginCurrent, useOrigin } from '@/hooks/origin/useOrigin';
import { useStationWalk } from '@/hooks/origin/useWalks';
import { useClockValue } from '@/hooks/useClockValue';
import type { AlertSetupParams } from '@/navigation/routes';
import { planAlert, type AlertPlan, type AlertPlanQuery } from '@/services/alerts/alertPlan';
import { getTrainStop } from '@/services/alerts/storedAlert';
import type { TrainChoice } from '@/services/alerts/trainChoice';
import { useAlertsStore } from '@/stores/alertsStore';
import { useLocationStore } from '@/stores/locationStore';
import { useAlertFeed } from './useAlertFeed';

function useAlertWalk({ stationId, walkOrigin }: AlertSetupParams): AlertPlanQuery['walk'] {
  const riderOrigin = useOrigin();
  const isOriginCurrent = useIsOriginCurrent();
  const isLocating = useLocationStore(({ status }) => !isOriginCurrent && status === 'locating');
  const origin = walkOrigin ?? (isOriginCurrent ? riderOrigin : null);
  const { walk, isPending } = useStationWalk(origin, stationId);

  if (!origin) return isLocating ? 'locating' : 'noOrigin';
  return walk ?? (isPending ? 'locating' : 'tooFarToWalk');
}

/** Follows the live train, the rider's position and the clock. */
export function useAlertPlan(
  params: AlertSetupParams,
  choice: TrainChoice,
  bufferSeconds: number,
): AlertPlan {
  const { stationId, directionId } = params;
  const walk = useAlertWalk(params);
  const feed = useAlertFeed();
  const excludedStops = useAlertsStore(({ alerts }) => alerts).map(getTrainStop);
  return useClockValue((nowMs) =>
    planAlert({ stationId, directionId, choice, walk, bufferSeconds, feed, excludedStops, nowMs }),
  );
}
