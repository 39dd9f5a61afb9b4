import { NativeTimePicker } from '@/components/common/NativeTimePicker';
import { createNativeMapDependencies } from '@/components/map/nativeMapDependencies';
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
};
