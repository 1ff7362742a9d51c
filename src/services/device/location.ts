import * as Location from 'expo-location';

import { SECOND } from '@/constants/time';
import type { Position } from '@/models/geo/position';

export interface Fix extends Position {
  accuracyM: number | null;
  takenAt: number;
}

export type LocationAccess = 'precise' | 'approximate' | 'denied' | 'servicesOff';

/** The device's position, under the when-in-use permission only. */
export interface LocationService {
  /** Only `ask` can bring up the system's question. Not yet asked reads as denied. */
  access(options: { ask: boolean }): Promise<LocationAccess>;
  /** However old it is. */
  lastKnown(): Promise<Fix | null>;
  /** Follows the user until the returned function is called. The first fix may be an old one. */
  watch(onFix: (fix: Fix) => void, onError: () => void): () => void;
}

const WATCH_OPTIONS: Location.LocationOptions = {
  // Anything lower leaves Android's GPS off, and the backcountry has no Wi-Fi or masts to go by.
  accuracy: Location.Accuracy.High,
  // With a distance filter, the fix of someone standing still would only grow older.
  distanceInterval: 0,
  timeInterval: 5 * SECOND,
  // Declining Android's offer of network positioning would fail a watch that GPS alone can serve.
  mayShowUserSettingsDialog: false,
};

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  // For an unknown accuracy, Android gives zero and iOS a negative number.
  const accuracyM = coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null;
  return { lat: coords.latitude, lon: coords.longitude, accuracyM, takenAt: timestamp };
}

export function createLocationService(): LocationService {
  return {
    async access({ ask }) {
      // This comes first because iOS reports every app as denied while services are off.
      if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
      const held = await Location.getForegroundPermissionsAsync();
      // Asked again, Android presses someone who chose an approximate position for a precise one.
      const { status, ios, android } =
        ask && !held.granted ? await Location.requestForegroundPermissionsAsync() : held;
      if (status !== Location.PermissionStatus.GRANTED) return 'denied';
      const approximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
      return approximate ? 'approximate' : 'precise';
    },

    async lastKnown() {
      const location = await Location.getLastKnownPositionAsync().catch(() => null);
      return location ? toFix(location) : null;
    },

    watch(onFix, onError) {
      let subscription: Location.LocationSubscription | undefined;
      let stopped = false;
      const report = (location: Location.LocationObject) => {
        if (!stopped) onFix(toFix(location));
      };
      const fail = () => {
        if (!stopped) onError();
      };
      Location.watchPositionAsync(WATCH_OPTIONS, report, fail).then((started) => {
        if (stopped) started.remove();
        else subscription = started;
      }, fail);
      return () => {
        stopped = true;
        subscription?.remove();
      };
    },
  };
}
