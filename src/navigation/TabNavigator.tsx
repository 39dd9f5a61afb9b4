import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { TranslucentPanel } from '@/components/common/TranslucentPanel';
import { useAppTheme } from '@/contexts/ThemeContext';
import { MapScreen } from '@/screens/MapScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { StationsScreen } from '@/screens/StationsScreen';
import { StatusScreen } from '@/screens/StatusScreen';
import { TripScreen } from '@/screens/TripScreen';
import type { TabParams } from './routes';
import { renderScreenLayout } from './screenLayout';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_ICONS = {
  Stations: 'subway',
  Map: 'map',
  Trip: 'navigate',
  Status: 'pulse',
  Settings: 'settings',
} as const;

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: styles.bar,
        tabBarBackground: () => <TranslucentPanel style={styles.background} />,
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            color={focused ? 'accent' : 'secondaryText'}
            size={25}
          />
        ),
      })}
    >
      <Tab.Screen name="Stations" component={StationsScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Trip" component={TripScreen} />
      <Tab.Screen name="Status" component={StatusScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', elevation: 0 },
  background: { flex: 1, borderWidth: 0 },
  label: {
    flexShrink: 0,
    fontFamily: 'System',
    fontSize: 10,
    lineHeight: 13,
  },
});
