import { setStringAsync } from 'expo-clipboard';
import { openSettings, openURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';

import { mapLink } from '@/models/coordinates/format';
import type { Position } from '@/models/geo/position';

/** Ways out of the app. Each rejects when it failed. */
export interface Links {
  copy(text: string): Promise<void>;
  open(url: string): Promise<void>;
  /** Drops a pin in the device's maps app or, without one, on a web map. */
  openInMaps(position: Position, label: string): Promise<void>;
  /** This app's page in the system's settings. */
  openSettings(): Promise<void>;
}

function mapsAppLink({ lat, lon }: Position, label: string): string | undefined {
  const point = `${lat.toFixed(5)},${lon.toFixed(5)}`;
  // Brackets enclose the label of a geo: link, and encodeURIComponent lets them through.
  const name = encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
  return Platform.select({
    ios: `https://maps.apple.com/?ll=${point}&q=${name}`,
    android: `geo:${point}?q=${point}(${name})`,
  });
}

// On a phone expo-linking makes this same call, but in a browser it would replace the app's page.
async function open(url: string): Promise<void> {
  await Linking.openURL(url);
}

export function createLinks(): Links {
  return {
    async copy(text) {
      if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text.');
    },
    open,
    async openInMaps(position, label) {
      const link = mapsAppLink(position, label);
      const openWebMap = () => open(mapLink(position));
      await (link ? openURL(link).catch(openWebMap) : openWebMap());
    },
    openSettings,
  };
}
