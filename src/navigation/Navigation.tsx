import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { useColors, useScheme } from '@/hooks/useTheme';
import type { TabRoutes } from '@/models/routes';

import { MapStack, PlacesStack, SettingsStack } from './stacks';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function Navigation() {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background } }),
    [base, background],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Map" component={MapStack} />
        <Tabs.Screen name="Places" component={PlacesStack} />
        <Tabs.Screen name="Settings" component={SettingsStack} />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
