import { useState } from 'react';
import type { AlertSetupParams } from '@/navigation/routes';
import { useAlertsStore } from '@/stores/alertsStore';
import { useRouteAlert } from './useRouteAlert';
import { useTrainAlert } from './useTrainAlert';

/** The alert that Alert setup opened on or created, followed by id even if its train changes. */
export function useShownAlert({ stationId, directionId, departure, routeId }: AlertSetupParams) {
  const trainAlert = useTrainAlert(departure && { stationId, directionId, ...departure });
  const routeAlert = useRouteAlert(routeId);
  const [initialAlert, showAlert] = useState(trainAlert ?? routeAlert);
  const storedAlert = useAlertsStore(({ alerts }) =>
    alerts.find(({ id }) => id === initialAlert?.id),
  );
  // A cancelled alert leaves the store, but stays on screen while the sheet closes.
  return { alert: storedAlert ?? initialAlert, showAlert };
}
