import type { PushPayload } from '@bora/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDependencies } from '@/contexts/DependenciesContext';
import { findStoredAlert } from '@/stores/alertsStore';
import { useSettingsStore } from '@/stores/settingsStore';

/** Opens the stored route of a pressed notification, or else its station. */
export function useNotificationNavigation(): void {
  const { notificationSource } = useDependencies();
  const navigation = useNavigation();

  useEffect(() => {
    function openTarget({ alertId, stationId, directionId }: PushPayload) {
      if (!useSettingsStore.getState().isOnboarded) return;

      // On iOS, a screen that is pushed over an open sheet is presented as another modal.
      navigation.dispatch(StackActions.popTo('Tabs'));
      const routeId = findStoredAlert(alertId)?.routeId;
      if (routeId) navigation.navigate('RouteDetail', { routeId });
      else navigation.navigate('StationDetail', { stationId, firstDirectionId: directionId });
    }

    return notificationSource.watchPresses(openTarget);
  }, [navigation, notificationSource]);
}
