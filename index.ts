import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { lacksMapKey } from '@/components/map/mapKeys';
import { NativeMap } from '@/components/map/NativeMap';
import { DEFAULT_ADDRESSES as DEFAULTS } from '@/constants/addresses';
import { APP_VERSION, createServices } from '@/services/createServices';
import { createSharing } from '@/services/device/sharing';

void preventAutoHideAsync();

// Expo fills these in at build time, and only where each is written out in full.
const services = createServices({
  builtInMapKey: process.env.EXPO_PUBLIC_FIRMS_MAP_KEY?.trim() || null,
  addresses: {
    firmsOrigin: process.env.EXPO_PUBLIC_FIRMS_ORIGIN || DEFAULTS.firmsOrigin,
    cwfisUrl: process.env.EXPO_PUBLIC_CWFIS_URL || DEFAULTS.cwfisUrl,
    cwfisHotspotsLayer: process.env.EXPO_PUBLIC_CWFIS_HOTSPOTS_LAYER || DEFAULTS.cwfisHotspotsLayer,
    cwfisPerimetersLayer:
      process.env.EXPO_PUBLIC_CWFIS_PERIMETERS_LAYER || DEFAULTS.cwfisPerimetersLayer,
    photonOrigin: process.env.EXPO_PUBLIC_PHOTON_ORIGIN || DEFAULTS.photonOrigin,
  },
  userAgent: `Emberglass/${APP_VERSION}`,
  // The phone's HTTP cache would pass an old reply off as new, and keep searches and the key on disk.
  headers: { 'Cache-Control': 'no-cache, no-store' },
  sharing: createSharing(),
});

const mapCanvas = lacksMapKey() ? null : NativeMap;

registerRootComponent(() => createElement(App, { services, mapCanvas }));
