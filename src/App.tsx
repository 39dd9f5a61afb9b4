import Ionicons from '@expo/vector-icons/Ionicons';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorFallback } from '@/components/common/ErrorFallback';
import type { Theme } from '@/constants/theme';
import { DependenciesProvider, type AppDependencies } from '@/contexts/DependenciesContext';
import { ThemeContextProvider, useAppTheme } from '@/contexts/ThemeContext';
import { useAlertLifecycle } from '@/hooks/alerts/useAlertLifecycle';
import { useClockTicker } from '@/hooks/lifecycle/useClockTicker';
import { useDeviceLanguage } from '@/hooks/lifecycle/useDeviceLanguage';
import { useDeviceMonitor } from '@/hooks/lifecycle/useDeviceMonitor';
import { useLocationWatch } from '@/hooks/lifecycle/useLocationWatch';
import { useStreetsLoader } from '@/hooks/lifecycle/useStreetsLoader';
import { linking } from '@/navigation/linking';
import { RootNavigator } from '@/navigation/RootNavigator';
import { loadLocalData } from '@/stores/localData';

// The splash screen stays until the first frame has its icons, theme and cached data.
void SplashScreen.preventAutoHideAsync();

export function App({ dependencies }: { dependencies: AppDependencies }) {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void Promise.allSettled([loadLocalData(), Ionicons.loadFont()]).then(() => setIsLoaded(true));
  }, []);

  if (!isLoaded) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DependenciesProvider dependencies={dependencies}>
          <ThemeContextProvider>
            <ErrorBoundary FallbackComponent={ErrorFallback} onError={SplashScreen.hide}>
              <ThemedNavigation />
            </ErrorBoundary>
          </ThemeContextProvider>
        </DependenciesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function buildNavigationTheme({ scheme, colors }: Theme) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.page, border: colors.border },
  };
}

function ThemedNavigation() {
  const theme = useAppTheme();
  return (
    <NavigationContainer
      theme={buildNavigationTheme(theme)}
      linking={linking}
      onReady={SplashScreen.hide}
    >
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <RootNavigator />
      <AppLifecycle />
    </NavigationContainer>
  );
}

/** App-wide effects, in a leaf so that their state changes re-render no screen. */
function AppLifecycle() {
  useDeviceMonitor();
  useDeviceLanguage();
  useClockTicker();
  useLocationWatch();
  useStreetsLoader();
  useAlertLifecycle();
  return null;
}
