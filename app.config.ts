// Lets this file import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import english from './assets/locales/en.json';
import { description, version } from './package.json';
import { PALETTES } from './src/constants/theme';
import { LANGUAGES } from './src/models/language';

const APP_ID = 'org.emberglass.app';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY?.trim();
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY?.trim();

/** Made by scripts/identity/generate.ts. */
const picture = (name: string) => `./assets/identity/${name}.png`;

/** Apple's required-reason APIs that React Native, SQLite and the other native modules call. */
const REASON_BY_API = {
  DiskSpace: 'E174.1', // To check for room before writing.
  FileTimestamp: 'C617.1', // Of the app's own files.
  SystemBootTime: '35F9.1', // To time events within the app.
  UserDefaults: 'CA92.1', // The app's own settings.
};

const config: ExpoConfig = {
  name: 'Emberglass',
  slug: 'emberglass',
  description,
  version,
  icon: picture('icon'),
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: PALETTES.light.accent,
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`]),
  ),
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REASON_BY_API).map(([api, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: picture('adaptive-foreground'),
      monochromeImage: picture('adaptive-monochrome'),
      backgroundColor: PALETTES.dark.accentTint,
    },
    // Saved places tell where someone lives or camps.
    allowBackup: false,
    // Expo's template and expo-file-system add these, and the app needs none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. The module links Core Motion, and Apple refuses such a build without a text.
        motionUsagePermission: 'Emberglass never asks for or reads your motion activity.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: picture('splash-light'),
        imageWidth: 144,
        backgroundColor: PALETTES.light.background,
        dark: { image: picture('splash-dark'), backgroundColor: PALETTES.dark.background },
      },
    ],
  ],
  extra: {
    googleMaps: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
};

export default config;
