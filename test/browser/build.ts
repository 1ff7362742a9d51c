import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';

export const WEB_BUILD = path.resolve(process.env.WEB_BUILD_DIR ?? 'build/web');

/** Builds the dev entry in production mode. `minify` doubles the time of a cold build. */
export default function buildForBrowser({ minify = false } = {}): void {
  // The CLI ignores a project directory that directly follows a boolean flag.
  const args = ['export', ...(minify ? [] : ['--no-minify']), '--platform', 'web'];
  args.push('--max-workers', String(availableParallelism()), '--output-dir', WEB_BUILD);
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args, 'dev'], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
