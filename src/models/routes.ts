export type MapRoutes = { MapHome: undefined; Search: undefined };

export type PlacesRoutes = { PlacesHome: undefined };

export type SettingsRoutes = Record<
  'SettingsHome' | 'Country' | 'Language' | 'MapKey' | 'Sources' | 'Privacy',
  undefined
>;

type Within<Routes> = { screen: keyof Routes; initial?: boolean; pop?: boolean } | undefined;

export type TabRoutes = {
  Map: Within<MapRoutes>;
  Places: Within<PlacesRoutes>;
  Settings: Within<SettingsRoutes>;
};

export type Routes = TabRoutes & MapRoutes & PlacesRoutes & SettingsRoutes;
