import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { ServiceAddresses } from '@/constants/addresses';

import { createCwfisClient } from './cwfis/cwfisClient';
import { createLifecycle } from './device/lifecycle';
import { createLinks } from './device/links';
import { createLocationService } from './device/location';
import { createNetwork } from './device/network';
import { createFirmsClient } from './firms/firmsClient';
import { createPhotonClient } from './geocoder/photonClient';
import { createHttp } from './http';
import type { Services } from './services';

export const APP_VERSION = Constants.expoConfig?.version ?? '';

interface Setup extends Pick<Services, 'builtInMapKey' | 'sharing'> {
  addresses: ServiceAddresses;
  /** Sent to the geocoder, which refuses stock ones. */
  userAgent?: string;
  /** Sent with every request. A browser must set none. */
  headers?: Record<string, string>;
}

export function createServices({ addresses, userAgent, headers, ...handedIn }: Setup): Services {
  const clock = () => Date.now();
  const http = createHttp((url, init) =>
    // A cookie would let a service tie one search or area to the next.
    fetch(url, { ...init, headers: { ...headers, ...init.headers }, credentials: 'omit' }),
  );
  const locales = getLocales();
  return {
    ...handedIn,
    clock,
    newId: randomUUID,
    version: APP_VERSION,
    locale: {
      languageTags: locales.map(({ languageTag }) => languageTag),
      region: locales[0].regionCode,
    },
    firms: createFirmsClient({ http, origin: addresses.firmsOrigin, clock }),
    canada: createCwfisClient({
      http,
      url: addresses.cwfisUrl,
      hotspotsLayer: addresses.cwfisHotspotsLayer,
      perimetersLayer: addresses.cwfisPerimetersLayer,
    }),
    createGeocoder: (language) =>
      createPhotonClient({ http, origin: addresses.photonOrigin, language, userAgent }),
    sql: { openDatabaseAsync, deleteDatabaseAsync },
    keyValue: AsyncStorage,
    location: createLocationService(),
    network: createNetwork(),
    lifecycle: createLifecycle(),
    links: createLinks(),
  };
}
