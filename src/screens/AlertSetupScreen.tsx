import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertConfirmation } from '@/components/alerts/AlertConfirmation';
import { AlertForm } from '@/components/alerts/AlertForm';
import { ModalSheet } from '@/components/common/ModalSheet';
import { useRouteAlert } from '@/hooks/alerts/useRouteAlert';
import { useTrainAlert } from '@/hooks/alerts/useTrainAlert';
import { useSnapshotPolling } from '@/hooks/feed/useSnapshot';
import type { ScreenProps } from '@/navigation/routes';

export function AlertSetupScreen({ route: { params } }: ScreenProps<'AlertSetup'>) {
  const { t } = useTranslation();
  const { stationId, directionId, departure, routeId } = params;
  const trainAlert = useTrainAlert(departure && { stationId, directionId, ...departure });
  const routeAlert = useRouteAlert(routeId);
  const [alert, setAlert] = useState(trainAlert ?? routeAlert);
  useSnapshotPolling('arrivals');
  useSnapshotPolling('status');

  return (
    <ModalSheet title={t('alerts.title')}>
      {alert ? (
        <AlertConfirmation initialAlert={alert} />
      ) : (
        <AlertForm params={params} onCreated={setAlert} />
      )}
    </ModalSheet>
  );
}
