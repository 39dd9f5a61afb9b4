import { getActionFromState, type LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './routes';

/** For example `bora://station/AM` and `bora://trip?from=AP&to=RO`. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ['bora://'],
  // With no action, a link to a pushed screen resets the stack: over an open sheet, iOS would
  // present it as a modal.
  getActionFromState: (state, config) =>
    state.routes.length > 1 ? undefined : getActionFromState(state, config),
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
