import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './routes';

/** For example `bora://station/AM` and `bora://trip?from=AP&to=RO`. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ['bora://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Stations: '', Map: 'map', Trip: 'trip', Status: 'lines', Settings: 'settings' },
      },
      StationDetail: 'station/:stationId',
      TrainList: 'trains',
    },
  },
};
