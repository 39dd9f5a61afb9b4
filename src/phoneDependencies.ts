import { OfflineManager } from '@maplibre/maplibre-react-native';
import { dismissAllNotificationsAsync } from 'expo-notifications';
import { Appearance } from 'react-native';
import { NativeTimePicker } from '@/components/common/NativeTimePicker';
import { createNativeMapDependencies } from '@/components/map/nativeMapDependencies';
import type { AppDependencies } from '@/contexts/DependenciesContext';
import { deviceLocationSource } from '@/services/location/deviceLocationSource';
import { fileDatasetStorage } from '@/services/streets/fileDatasetStorage';
import { createStreetServices } from '@/services/streets/streetServices';

/** The dependencies that production and development builds share on a phone. */
export const phoneDependencies = {
  locationSource: deviceLocationSource,
  datasetStorage: fileDatasetStorage,
  createStreetServices,
  TimePicker: NativeTimePicker,
  ...createNativeMapDependencies(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  nativeState: {
    applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    clearData: () =>
      Promise.allSettled([dismissAllNotificationsAsync(), OfflineManager.clearAmbientCache()]),
  },
} satisfies Partial<AppDependencies>;
