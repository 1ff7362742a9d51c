import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const WEB_BUILD = path.resolve(process.env.WEB_BUILD_DIR ?? 'build/web');

/** Builds the dev entry in production mode. */
export default function buildForBrowser(): void {
  const cli = require.resolve('expo/bin/cli');
  execFileSync(process.execPath, [cli, 'export', '-p', 'web', '--output-dir', WEB_BUILD, 'dev'], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
