import { useState } from 'react';
import type { AlertSetupParams } from '@/navigation/routes';
import { useAlertsStore } from '@/stores/alertsStore';
import { useRouteAlert } from './useRouteAlert';
import { useFiredTrainAlert, useTrainAlert } from './useTrainAlert';

/** The alert that Alert setup opened on or created, followed by id even if its train changes. */
export function useShownAlert({ stationId, directionId, departure, routeId }: AlertSetupParams) {
  const stop = departure && { stationId, directionId, ...departure };
  const trainAlert = useTrainAlert(stop);
  const firedAlert = useFiredTrainAlert(stop);
  const routeAlert = useRouteAlert(routeId);
  const [initialAlert, showAlert] = useState(trainAlert ?? routeAlert ?? firedAlert);
  const storedAlert = useAlertsStore(({ alerts }) =>
    alerts.find(({ id }) => id === initialAlert?.id),
  );
  // A cancelled alert leaves the store, but stays on screen while the sheet closes.
  return { alert: storedAlert ?? initialAlert, showAlert };
}
