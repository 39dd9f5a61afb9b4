import { useNavigation } from '@react-navigation/native';
import { getTrainStop, type StoredAlert } from '@/services/alerts/storedAlert';

/** The screens that an alert's card and row lead to. */
export function useAlertNavigation(alert: StoredAlert) {
  const navigation = useNavigation();
  const { stationId, directionId, ...departure } = getTrainStop(alert);
  const routeId = alert.routeId ?? undefined;
  const setupParams = { stationId, directionId, routeId, walkOrigin: alert.walkOrigin };

  return {
    openAlert: () => navigation.navigate('AlertSetup', { ...setupParams, departure }),
    openNextTrain: () => navigation.navigate('AlertSetup', setupParams),
    openJourney: () =>
      routeId
        ? navigation.navigate('RouteDetail', { routeId })
        : navigation.navigate('StationDetail', { stationId, firstDirectionId: directionId }),
  };
}
