import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { AppProviders } from '@/components/AppProviders';
import type { MapCanvas } from '@/components/map/MapCanvas';
import { Toasts } from '@/components/Toasts';
import { ICON_FONT } from '@/components/ui/Icon';
import { Navigation } from '@/navigation/Navigation';
import { MapCanvasContext } from '@/screens/map/canvas/MapCanvasContext';
import { RecoveryScreen } from '@/screens/RecoveryScreen';
import type { Services } from '@/services/services';
import { openStores, type Stores } from '@/state/stores';

const FONT_FILES = {
  Montserrat_500Medium,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  ...ICON_FONT,
};

interface Props {
  services: Services;
  /** Null when this build cannot show a map. The list of fires and the reports still work. */
  mapCanvas: MapCanvas | null;
  /** Drawn over the app, in its theme. */
  children?: ReactNode;
}

/** The one composition root, shared by both entry points and the tests. */
export function App({ services, mapCanvas, children }: Props) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [stores, setStores] = useState<Stores | null>(null);
  const map = useMemo(() => mapCanvas && { Canvas: mapCanvas }, [mapCanvas]);
  const isReady = stores !== null && (fontsLoaded || fontError !== null);

  useEffect(() => {
    const opening = openStores(services);
    void opening.then(setStores);
    return () => void opening.then((opened) => opened.close());
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders stores={stores}>
      <StatusBar style="auto" />
      <ErrorBoundary FallbackComponent={RecoveryScreen} onReset={stores.returnToStart}>
        <MapCanvasContext value={map}>
          <Navigation />
        </MapCanvasContext>
        <Toasts />
      </ErrorBoundary>
      {children}
    </AppProviders>
  );
}
