import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { PanelOf } from '@/models/panels';
import { DEFAULT_RADIUS_KM } from '@/models/places/ring';
import { isSameSpot } from '@/models/places/savedPlace';
import type { Routes } from '@/models/routes';
import type { Place } from '@/models/search/place';

import { useStores } from './useStores';

/** The ways between screens, by what the user means to do. */
export function useAppNavigation() {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const { panels, places, history, search } = useStores();

  return useMemo(() => {
    const showMap = () => navigation.navigate('Map', { screen: 'MapHome', pop: true });
    const resumeSearch = () => navigation.navigate('Map', { screen: 'Search', initial: false });
    return {
      navigate: navigation.navigate,
      goBack: navigation.goBack,
      showMap,
      resumeSearch,
      startSearch(): void {
        search.clear();
        resumeSearch();
      },
      editMapKey: () => navigation.navigate('Settings', { screen: 'MapKey', initial: false }),
      showPlace(place: Place, from: PanelOf<'place'>['from']): void {
        const saved = places.getState().saved.find((other) => isSameSpot(other, place));
        // A saved place always answers from live data.
        if (saved) history.leave();
        const radiusKm = saved?.radiusKm ?? DEFAULT_RADIUS_KM;
        panels.record({ type: 'opened', panel: { kind: 'place', place, radiusKm, from } });
        showMap();
      },
    };
  }, [navigation, panels, places, history, search]);
}
