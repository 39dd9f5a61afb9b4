import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AddressSearchScreen } from '@/screens/AddressSearchScreen';
import { AlertOriginScreen } from '@/screens/AlertOriginScreen';
import { AlertSetupScreen } from '@/screens/AlertSetupScreen';
import { DeleteDataScreen } from '@/screens/DeleteDataScreen';
import { LicencesScreen } from '@/screens/LicencesScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { RouteDetailScreen } from '@/screens/RouteDetailScreen';
import { StationDetailScreen } from '@/screens/StationDetailScreen';
import { StationWalkScreen } from '@/screens/StationWalkScreen';
import { TrainListScreen } from '@/screens/TrainListScreen';
import { TripPlaceSearchScreen } from '@/screens/TripPlaceSearchScreen';
import { WalkingPaceScreen } from '@/screens/WalkingPaceScreen';
import { useSettingsStore } from '@/stores/settingsStore';
import type { StackParams } from './routes';
import { renderScreenLayout } from './screenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

/** `ModalSheet` draws its own backdrop and animation over the previous screen. */
const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'none' } as const;
/** The full-screen back swipe of iOS 26 would compete with panning the map. */
const MAP_OPTIONS = { fullScreenGestureEnabled: false };

export function RootNavigator() {
  const isOnboarded = useSettingsStore((settings) => settings.isOnboarded);

  return (
    <Stack.Navigator
      // Opens a link that arrived during onboarding.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="StationDetail" component={StationDetailScreen} />
          <Stack.Screen name="StationWalk" component={StationWalkScreen} options={MAP_OPTIONS} />
          <Stack.Screen name="TrainList" component={TrainListScreen} />
          <Stack.Screen name="RouteDetail" component={RouteDetailScreen} options={MAP_OPTIONS} />
          <Stack.Screen name="TripPlaceSearch" component={TripPlaceSearchScreen} />
          <Stack.Screen name="Licences" component={LicencesScreen} />
          <Stack.Screen
            name="AlertOrigin"
            component={AlertOriginScreen}
            options={{ presentation: 'fullScreenModal' }}
          />
          <Stack.Group screenOptions={SHEET_OPTIONS}>
            <Stack.Screen name="AlertSetup" component={AlertSetupScreen} />
            <Stack.Screen name="WalkingPace" component={WalkingPaceScreen} />
            <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen
        name="AddressSearch"
        component={AddressSearchScreen}
        navigationKey={isOnboarded ? 'tabs' : 'onboarding'}
      />
    </Stack.Navigator>
  );
}
