import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { themes, type Theme } from '@/constants/theme';
import { useSettingsStore } from '@/stores/settingsStore';
import { useDependencies } from './DependenciesContext';

const ThemeContext = createContext(themes.light);

export function ThemeContextProvider({ children }: PropsWithChildren) {
  const { nativeState } = useDependencies();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = useSettingsStore((settings) => settings.theme);
  const theme = themes[preference === 'system' ? systemScheme : preference];

  useEffect(() => {
    nativeState?.applyTheme(preference);
  }, [nativeState, preference]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useAppTheme(): Theme {
  return useContext(ThemeContext);
}
