import type { Language } from '@/models/language';

import type { CanadaSource } from './cwfis/canadaSource';
import type { Lifecycle } from './device/lifecycle';
import type { Links } from './device/links';
import type { LocationService } from './device/location';
import type { Network } from './device/network';
import type { Sharing } from './device/sharing';
import type { FireSource } from './firms/fireSource';
import type { Geocoder } from './geocoder/geocoder';
import type { SqlEngine } from './local/database';
import type { KeyValueStore } from './local/settingsFile';

/** Everything outside the app. An entry point builds it and hands it in. */
export interface Services {
  clock: () => number;
  newId: () => string;
  version: string;
  /** The FIRMS key of this build, if it has one. */
  builtInMapKey: string | null;
  /** The device's language tags, most wanted first, and its region as alpha-2. */
  locale: { languageTags: string[]; region: string | null };
  firms: FireSource;
  canada: CanadaSource;
  createGeocoder(language: () => Language): Geocoder;
  sql: SqlEngine;
  keyValue: KeyValueStore;
  location: LocationService;
  network: Network;
  lifecycle: Lifecycle;
  links: Links;
  sharing: Sharing;
}
