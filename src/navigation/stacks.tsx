import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapRoutes, PlacesRoutes, SettingsRoutes } from '@/models/routes';
import { MapScreen } from '@/screens/map/MapScreen';
import { PlacesScreen } from '@/screens/places/PlacesScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { CountryScreen } from '@/screens/settings/CountryScreen';
import { LanguageScreen } from '@/screens/settings/LanguageScreen';
import { MapKeyScreen } from '@/screens/settings/MapKeyScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { PrivacyScreen, SourcesScreen } from '@/screens/settings/TextScreens';

const Stack = createNativeStackNavigator<MapRoutes & PlacesRoutes & SettingsRoutes>();

function useSliding() {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'slide_from_right',
  } as const;
}

export function MapStack() {
  return (
    // The search field stands in one place on both screens, so a slide would only pull it apart.
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: 'fade', animationDuration: 150 }}
    >
      <Stack.Screen name="MapHome" component={MapScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
    </Stack.Navigator>
  );
}

export function PlacesStack() {
  return (
    <Stack.Navigator screenOptions={useSliding()}>
      <Stack.Screen name="PlacesHome" component={PlacesScreen} />
    </Stack.Navigator>
  );
}

export function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={useSliding()}>
      <Stack.Screen name="SettingsHome" component={SettingsScreen} />
      <Stack.Screen name="Country" component={CountryScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="MapKey" component={MapKeyScreen} />
      <Stack.Screen name="Sources" component={SourcesScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
