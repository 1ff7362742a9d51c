import { existsSync, readFileSync } from 'node:fs';

import type { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from './expo';
import { dependencies } from '../../package.json';

interface IntrospectedConfig {
  locales: Record<string, string>;
  _internal: {
    autolinkedModules: string[];
    modResults: {
      ios: { infoPlist: Record<string, unknown> };
      android: { manifest: AndroidConfig.Manifest.AndroidManifest };
    };
  };
}

const IOS_LOCATION = ['NSLocationWhenInUseUsageDescription'];
/** The App Store demands this text of any app that holds expo-location. The app never asks. */
const IOS_UNASKED = ['NSMotionUsageDescription'];
const ANDROID_LOCATION = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'];
/** Android grants these without asking. */
const ANDROID_NETWORK = ['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE'];

function expectExactly(subject: string, found: string[], wanted: string[]): void {
  const list = (items: string[]) => [...new Set(items)].sort().join(', ') || 'none';
  if (list(found) === list(wanted)) {
    console.log(`${subject}: ${list(found)}`);
  } else {
    console.error(`${subject}: expected ${list(wanted)}, but found ${list(found)}`);
    process.exitCode = 1;
  }
}

const usageKeys = (plist: object) =>
  Object.keys(plist).filter((key) => /UsageDescription/.test(key));

/** Gradle merges each module's own manifest at build time, which introspection does not show. */
function permissionsOfModule(name: string): string[] {
  const file = `node_modules/${name}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(file)) return [];
  const tags = readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g);
  return [...tags].map(([, permission]) => permission!);
}

const { locales, _internal }: IntrospectedConfig = JSON.parse(
  runExpo('config', '--type', 'introspect', '--json'),
);

const { infoPlist } = _internal.modResults.ios;
expectExactly('iOS purpose texts', usageKeys(infoPlist), [...IOS_LOCATION, ...IOS_UNASKED]);
expectExactly('iOS background modes', (infoPlist.UIBackgroundModes ?? []) as string[], []);
for (const [language, file] of Object.entries(locales)) {
  const { ios }: { ios: object } = JSON.parse(readFileSync(file, 'utf8'));
  expectExactly(`iOS permission texts (${language})`, usageKeys(ios), IOS_LOCATION);
}

const { manifest } = _internal.modResults.android.manifest;
const declared = (manifest['uses-permission'] ?? []).map((tag) => tag.$);
const blocked = declared
  .filter((tag) => tag['tools:node'] === 'remove')
  .map((tag) => tag['android:name']);
const modules = [...Object.keys(dependencies), ..._internal.autolinkedModules];
const asked = [
  ...declared.map((tag) => tag['android:name']),
  ...modules.flatMap(permissionsOfModule),
]
  .filter((permission) => !blocked.includes(permission))
  .map((permission) => permission.replace('android.permission.', ''))
  .filter((permission) => !ANDROID_NETWORK.includes(permission));
expectExactly('Android permissions', asked, ANDROID_LOCATION);

const allowBackup = manifest.application?.[0]?.$['android:allowBackup'] ?? 'true';
expectExactly('Android allowBackup', [allowBackup], ['false']);
