import {
  calculateDistanceMeters,
  formatClockTime,
  getLeaveAdvice,
  summarizeRoute,
  type Origin,
} from '@bora/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/common/PillButton';
import { useFiredRouteAlert, useRouteAlert } from '@/hooks/alerts/useRouteAlert';
import { useOrigin } from '@/hooks/origin/useOrigin';
import { useClockValue } from '@/hooks/useClockValue';
import type { ScreenProps } from '@/navigation/routes';
import type { Place } from '@/services/places/place';
import { findNextTrainRoute } from '@/services/trip/routeUpdates';
import type { TripFeed } from '@/services/trip/tripQuery';
import { storeRoute, updateStoredRoute, type StoredRoute } from '@/stores/routesStore';
import { updateTrip } from '@/stores/tripStore';

const START_RADIUS_METERS = 100;

interface RouteActionProps {
  storedRoute: StoredRoute;
  feed: TripFeed;
}

function hasLeftStart(start: Place, origin: Origin | null): boolean {
  if (!start.isDevicePosition || !origin) return false;
  return calculateDistanceMeters(start, origin) > START_RADIUS_METERS;
}

/** Route detail's one button, which depends on whether the route can still be taken. */
export function RouteAction({ storedRoute, feed }: RouteActionProps) {
  const { id: routeId, route, from, to, isInterrupted } = storedRoute;
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'RouteDetail'>['navigation']>();
  const alert = useRouteAlert(routeId);
  const firedAlert = useFiredRouteAlert(routeId);
  const origin = useOrigin();
  const { firstRide, leadTime } = summarizeRoute(route);
  const isUnreachable = useClockValue(
    (nowMs) => getLeaveAdvice(firstRide.startMs, leadTime, nowMs).kind === 'unreachable',
  );

  function replanTrip() {
    updateTrip({ from: from.isDevicePosition ? 'origin' : from, to, time: { mode: 'now' } });
    navigation.popTo('Tabs', { screen: 'Trip' });
  }

  function showNextTrain() {
    const nextRoute = hasLeftStart(from, origin) ? null : findNextTrainRoute(route, feed);
    if (nextRoute) navigation.setParams({ routeId: storeRoute({ route: nextRoute, from, to }) });
    else replanTrip();
  }

  function openAlertSetup() {
    updateStoredRoute(routeId, { isPinned: true });
    navigation.navigate('AlertSetup', {
      routeId,
      stationId: firstRide.fromId,
      directionId: firstRide.directionId,
      departure: { trainId: firstRide.trainId, arrivalMs: firstRide.startMs },
      // A route that starts on a platform has no walk, so the alert uses the rider's origin.
      walkOrigin: leadTime.walkSeconds > 0 && !from.isDevicePosition ? from : undefined,
    });
  }

  if (isInterrupted) return <PillButton label={t('trip.detail.replan')} onPress={replanTrip} />;
  if (alert) {
    const label = t('trip.detail.alertSet', { time: formatClockTime(Date.parse(alert.leaveAt)) });
    return (
      <PillButton
        variant="secondary"
        icon="checkmark-circle"
        label={label}
        onPress={openAlertSetup}
      />
    );
  }
  if (isUnreachable) {
    return (
      <PillButton
        variant="secondary"
        icon="play-forward"
        label={t('trip.detail.nextTrain')}
        onPress={showNextTrain}
      />
    );
  }
  if (firedAlert)
    return <PillButton disabled icon="checkmark" label={t('trip.detail.alertSent')} />;
  return (
    <PillButton icon="notifications" label={t('trip.detail.setAlert')} onPress={openAlertSetup} />
  );
}
